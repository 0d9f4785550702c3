import { createClaimRoute } from "@/components/claims/claim-route";
import { ClaimEditorScreen } from "@/components/claims/ClaimEditorScreen";

export default createClaimRoute(ClaimEditorScreen);
