import { createClaimRoute } from "@/components/claims/claim-route";
import { ClaimDetailScreen } from "@/components/claims/ClaimDetailScreen";

export default createClaimRoute(ClaimDetailScreen);
