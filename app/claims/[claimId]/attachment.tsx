import { createClaimRoute } from "@/components/claims/claim-route";
import { AttachmentViewerScreen } from "@/components/media/AttachmentViewerScreen";

export default createClaimRoute(AttachmentViewerScreen);
