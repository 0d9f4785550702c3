import { View } from "react-native";
import { ThumbnailSelector } from "@/components/media/ThumbnailSelector";
import { Checkbox } from "@/components/ui/Checkbox";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { formatReportExtent } from "@/components/report/ReportList";
import { setMembership } from "@/lib/collections/sets";
import { getDefaultSelectedIds, labelAsInReport } from "@/lib/mail/mail-attachments";
import { collectIds } from "@/lib/store/rows";
import type { Attachment } from "@/shared/attachment";
import type { Report } from "@/shared/report";

interface AttachmentsSectionProps {
  attachments: Attachment[];
  report: Report | undefined;
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: Set<string>): void;
}

export function AttachmentsSection({
  attachments,
  report,
  selectedIds,
  onChange,
}: AttachmentsSectionProps) {
  const allIds = collectIds(report ? [report, ...attachments] : attachments);
  if (allIds.size === 0) return null;

  function setSelected(ids: string[], isSelected: boolean) {
    onChange(setMembership(selectedIds, ids, isSelected));
  }

  function setComplete(isComplete: boolean) {
    const defaultIds = getDefaultSelectedIds(attachments, report);
    // If the defaults are the complete file, switching off must still deselect something.
    const partialIds =
      defaultIds.size < allIds.size ? defaultIds : getDefaultSelectedIds([], report);
    onChange(isComplete ? allIds : partialIds);
  }

  return (
    <Section hasRows title="Attach" icon="attach-outline">
      {report && (
        <Checkbox
          label={`Report ${report.reportNumber}`}
          description={formatReportExtent(report)}
          isChecked={selectedIds.has(report.id)}
          onPress={() => setSelected([report.id], !selectedIds.has(report.id))}
        />
      )}
      {attachments.length > 0 && (
        <>
          <SwitchRow
            label="Complete claim file"
            description={report ? "The report and every original" : "Every original"}
            value={selectedIds.size === allIds.size}
            onChange={setComplete}
          />
          <View className="border-t border-inset px-4 pt-3">
            <Text variant="strong">Originals</Text>
          </View>
          <ThumbnailSelector
            groupName="originals"
            items={labelAsInReport(attachments, report)}
            isSelected={(id) => selectedIds.has(id)}
            onChange={setSelected}
          />
        </>
      )}
    </Section>
  );
}
