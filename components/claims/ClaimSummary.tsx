import { useState } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { claimStatusLabels, damageTypeLabels } from "@/constants/labels";
import { useSetClaimStatus } from "@/hooks/claims";
import type { LabelledValue } from "@/lib/text/labelled-values";
import { formatDate, formatTime } from "@/lib/time/timestamps";
import type { Claim } from "@/shared/claim";
import { STATUS_OPTIONS } from "./claim-options";
import { StatusBadge } from "./StatusBadge";

function StatusChanger({ claim }: { claim: Claim }) {
  const [isOpen, setIsOpen] = useState(false);
  const setStatus = useSetClaimStatus(claim.id);
  return (
    <>
      <Touchable
        aria-label={`Status: ${claimStatusLabels[claim.status]}`}
        onPress={() => setIsOpen(true)}
        className="flex-row items-center gap-1"
      >
        <StatusBadge status={claim.status} />
        <Icon name="chevron-down" size={16} color="secondary" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title="Status"
          options={STATUS_OPTIONS}
          selectedValue={claim.status}
          onSelect={setStatus.mutate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function SummaryTile({ label, value }: LabelledValue) {
  return (
    <View className="max-w-full grow rounded-tab bg-page px-3 py-2">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
    </View>
  );
}

export function ClaimSummary({ claim }: { claim: Claim }) {
  return (
    <Card className="pt-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" color="secondary" selectable className="shrink">
          {claim.claimNumber}
        </Text>
        <StatusChanger claim={claim} />
      </View>
      <Text role="heading" variant="heading">
        {claim.title}
      </Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <SummaryTile label="Damage type" value={damageTypeLabels[claim.damageType]} />
        <SummaryTile label="Damage date" value={formatDate(claim.damageAt)} />
        <SummaryTile label="Time" value={formatTime(claim.damageAt)} />
      </View>
    </Card>
  );
}
