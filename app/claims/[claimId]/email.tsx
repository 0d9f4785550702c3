import { createClaimRoute } from "@/components/claims/claim-route";
import { EmailScreen } from "@/components/mail/EmailScreen";

export default createClaimRoute(EmailScreen);
