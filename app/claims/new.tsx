import { ClaimEditorScreen } from "@/components/claims/ClaimEditorScreen";

export default function NewClaimRoute() {
  return <ClaimEditorScreen />;
}
