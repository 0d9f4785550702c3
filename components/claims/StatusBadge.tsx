import { Badge } from "@/components/ui/Badge";
import { claimStatusLabels } from "@/constants/labels";
import { statusTones } from "@/constants/theme";
import type { ClaimStatus } from "@/shared/claim";

export function StatusBadge({ status }: { status: ClaimStatus }) {
  return <Badge label={claimStatusLabels[status]} tone={statusTones[status]} />;
}
