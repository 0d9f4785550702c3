import { createClaimRoute } from "@/components/claims/claim-route";
import { PartyEditorScreen } from "@/components/parties/PartyEditorScreen";

export default createClaimRoute(PartyEditorScreen);
