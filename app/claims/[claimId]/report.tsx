import { createClaimRoute } from "@/components/claims/claim-route";
import { ReportPreviewScreen } from "@/components/report/ReportPreviewScreen";

export default createClaimRoute(ReportPreviewScreen);
