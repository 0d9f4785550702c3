import { View } from "react-native";
import { openClaimScreen, type ClaimFileProps } from "@/components/claims/claim-route";
import { Badge } from "@/components/ui/Badge";
import { LinkRow } from "@/components/ui/LinkRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useIsReportOutdated } from "@/hooks/report";
import { formatCount, formatFileSize } from "@/lib/text/quantities";
import { formatDateTime } from "@/lib/time/timestamps";
import type { Report } from "@/shared/report";

export function formatReportExtent({ pageCount, sizeBytes }: Report): string {
  return `${formatCount(pageCount, "page")} · ${formatFileSize(sizeBytes)}`;
}

export function ReportList({ claimFile }: ClaimFileProps) {
  const { claim, reports } = claimFile;
  const isOutdated = useIsReportOutdated(claimFile);
  if (reports.length === 0) return null;
  return (
    <Section hasRows title="Reports" icon="document-text-outline">
      {reports.map((report) => (
        <LinkRow key={report.id} onPress={() => openClaimScreen(claim.id, "report", report.id)}>
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="strong">Report {report.reportNumber}</Text>
            {isOutdated(report) && <Badge label="Outdated" tone="amber" />}
          </View>
          <Text variant="meta" color="secondary">
            {formatDateTime(report.signedAt)} · {formatReportExtent(report)}
          </Text>
        </LinkRow>
      ))}
    </Section>
  );
}
