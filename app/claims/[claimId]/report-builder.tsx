import { createClaimRoute } from "@/components/claims/claim-route";
import { ReportBuilderScreen } from "@/components/report/ReportBuilderScreen";

export default createClaimRoute(ReportBuilderScreen);
