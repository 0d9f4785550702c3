import { createClaimRoute } from "@/components/claims/claim-route";
import { SignaturePadScreen } from "@/components/report/SignaturePadScreen";

export default createClaimRoute(SignaturePadScreen);
