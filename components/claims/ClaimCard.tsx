import { router } from "expo-router";
import { memo } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { damageTypeIcons, type IconName } from "@/constants/icons";
import { damageTypeLabels } from "@/constants/labels";
import { formatCount } from "@/lib/text/quantities";
import { formatDate } from "@/lib/time/timestamps";
import type { Claim } from "@/shared/claim";
import { getClaimHref } from "./claim-route";
import { StatusBadge } from "./StatusBadge";

function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={15} color="secondary" />
      <Text variant="meta" color="secondary" className="shrink">
        {text}
      </Text>
    </View>
  );
}

interface ClaimCardProps {
  claim: Claim;
  attachmentCount: number;
}

export const ClaimCard = memo(function ClaimCard({ claim, attachmentCount }: ClaimCardProps) {
  return (
    <Card onPress={() => router.navigate(getClaimHref(claim.id))} className="flex-row gap-3">
      <View
        role="img"
        aria-label={damageTypeLabels[claim.damageType]}
        className="h-11 w-11 items-center justify-center rounded-control bg-page"
      >
        <Icon name={damageTypeIcons[claim.damageType]} size={22} />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" color="secondary" className="shrink">
            {claim.claimNumber}
          </Text>
          <StatusBadge status={claim.status} />
        </View>
        <Text variant="title" numberOfLines={2}>
          {claim.title}
        </Text>
        <View className="mt-0.5 flex-row flex-wrap gap-x-4 gap-y-1">
          <IconLine icon="calendar-outline" text={formatDate(claim.damageAt)} />
          <IconLine icon="images-outline" text={formatCount(attachmentCount, "attachment")} />
        </View>
      </View>
    </Card>
  );
});
