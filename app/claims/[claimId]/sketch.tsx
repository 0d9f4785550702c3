import { createClaimRoute } from "@/components/claims/claim-route";
import { SketchEditorScreen } from "@/components/drawing/SketchEditorScreen";

export default createClaimRoute(SketchEditorScreen);
