import { Tabs, type TabOption } from "@/components/ui/Tabs";
import { claimStatusLabels } from "@/constants/labels";
import { statusTones } from "@/constants/theme";
import { CLAIM_STATUSES, type Claim, type ClaimStatus } from "@/shared/claim";

export type StatusFilterValue = ClaimStatus | "all";

export function filterByStatus(claims: Claim[], value: StatusFilterValue): Claim[] {
  return value === "all" ? claims : claims.filter((claim) => claim.status === value);
}

interface StatusFilterProps {
  claims: Claim[];
  value: StatusFilterValue;
  onChange(value: StatusFilterValue): void;
}

export function StatusFilter({ claims, value, onChange }: StatusFilterProps) {
  const options: TabOption<StatusFilterValue>[] = [
    { value: "all", label: "All", count: claims.length },
    ...CLAIM_STATUSES.map((status) => ({
      value: status,
      label: claimStatusLabels[status],
      color: statusTones[status],
      count: filterByStatus(claims, status).length,
    })),
  ];
  return (
    <Tabs isStacked label="Status filter" options={options} value={value} onChange={onChange} />
  );
}
