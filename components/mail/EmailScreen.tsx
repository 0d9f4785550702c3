import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import {
  getClaimScreenHref,
  type ClaimFileProps,
  type ClaimScreenProps,
} from "@/components/claims/claim-route";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import { useShareFiles } from "@/hooks/export";
import { useComposeMail } from "@/hooks/mail";
import { useDiscardGuard } from "@/hooks/navigation";
import { useIsReportOutdated } from "@/hooks/report";
import { useSettings } from "@/hooks/settings";
import { sumSizeBytes } from "@/lib/files/disk-space";
import {
  getDefaultSelectedIds,
  getSelectedFiles,
  isTooLargeForMail,
  MAX_MAIL_MEGABYTES,
} from "@/lib/mail/mail-attachments";
import { mailFormSchema, type MailFormValues } from "@/lib/mail/mail-form";
import { getReportTitle } from "@/lib/report/report-title";
import { formatCount, formatFileSize } from "@/lib/text/quantities";
import type { Report } from "@/shared/report";
import { AttachmentsSection } from "./AttachmentsSection";
import { MessageSection } from "./MessageSection";

const SIZE_WARNING =
  `The attachments exceed ${MAX_MAIL_MEGABYTES} MB, which many mailboxes refuse. ` +
  "Try leaving out the originals.";

function ReportOffer({ claimFile, report }: ClaimFileProps & { report: Report | undefined }) {
  const isOutdated = useIsReportOutdated(claimFile);
  if (report && !isOutdated(report)) return null;
  const message = report
    ? `Report ${report.reportNumber} is outdated: the claim has changed since it was signed.`
    : "This claim has no report yet.";
  return (
    <Notice severity="warning" message={message}>
      <Button
        variant="secondary"
        label="Create Report"
        onPress={() => router.replace(getClaimScreenHref(claimFile.claim.id, "report-builder"))}
      />
    </Notice>
  );
}

/** Attaches the report `itemId`, or the latest one. */
export function EmailScreen({ claimFile, itemId }: ClaimScreenProps) {
  const { claim, attachments, parties, reports } = claimFile;
  const report = reports.find(({ id }) => id === itemId) ?? reports[0];
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: {
      recipients: "",
      subject: getReportTitle(claim),
      body: useSettings().defaultEmailMessage,
    },
    resolver: zodResolver(mailFormSchema, undefined, { raw: true }),
  });
  const [selectedIds, setSelectedIds] = useState(() => getDefaultSelectedIds(attachments, report));
  const composeMail = useComposeMail();
  const shareFiles = useShareFiles(`Claim file ${claim.claimNumber}`);
  useDiscardGuard(formState.isDirty);

  const exportFiles = getSelectedFiles(claimFile, report, selectedIds);
  const totalBytes = sumSizeBytes(exportFiles);

  function submitForm(values: MailFormValues) {
    // The phone does not tell whether the mail was sent, so the sheet stays open for another try.
    composeMail.mutate(
      { values, exportFiles },
      { onSuccess: (outcome) => outcome === "opened" && reset(values) },
    );
  }

  function shareInstead() {
    composeMail.reset();
    shareFiles.mutate(exportFiles);
  }

  return (
    <Screen title="Send by Email" subtitle={claim.title}>
      <ScrollContent>
        <ReportOffer claimFile={claimFile} report={report} />
        <MessageSection control={control} parties={parties} />
        <AttachmentsSection
          attachments={attachments}
          report={report}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
      </ScrollContent>
      <ScreenFooter>
        {isTooLargeForMail(totalBytes) && <Notice severity="warning" message={SIZE_WARNING} />}
        <Text variant="meta" color="secondary" className="text-center">
          {formatCount(exportFiles.length, "attachment")} · {formatFileSize(totalBytes)}
        </Text>
        <Button
          icon="mail-outline"
          label="Open mail app"
          isBusy={composeMail.isPending || shareFiles.isPending}
          onPress={handleSubmit(submitForm)}
        />
      </ScreenFooter>
      {composeMail.data === "unavailable" && (
        <Dialog
          title="No mail account"
          message="No mail account is set up on this device. You can share the attachments with another app instead."
          onClose={composeMail.reset}
          buttons={
            <>
              <Button
                variant="secondary"
                className="grow"
                label="Cancel"
                onPress={composeMail.reset}
              />
              <Button
                className="grow"
                label="Share instead"
                disabled={exportFiles.length === 0}
                onPress={shareInstead}
              />
            </>
          }
        />
      )}
    </Screen>
  );
}
