import { useState } from "react";
import { openClaimScreen, type ClaimScreenProps } from "@/components/claims/claim-route";
import { PdfPreview } from "@/components/media/PdfPreview";
import { NotFoundScreen } from "@/components/shell/NotFoundScreen";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { DeleteButton } from "@/components/ui/DeleteButton";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { useSetClaimStatus } from "@/hooks/claims";
import { useShareFile } from "@/hooks/export";
import { goBack, useLastDefined } from "@/hooks/navigation";
import { useDeleteReport, useIsReportOutdated } from "@/hooks/report";
import { getReportExportFile } from "@/lib/export/export-files";
import type { Claim } from "@/shared/claim";
import { formatReportExtent } from "./ReportList";

function StatusOffer({ claim }: { claim: Claim }) {
  const [isDeclined, setIsDeclined] = useState(false);
  const setStatus = useSetClaimStatus(claim.id);
  if (claim.status !== "open" || isDeclined) return null;
  return (
    <Notice severity="info" message="This claim is still open.">
      <ButtonRow>
        <Button
          variant="secondary"
          className="grow"
          label="Keep open"
          onPress={() => setIsDeclined(true)}
        />
        <Button
          variant="secondary"
          className="grow"
          label="Set to reported"
          onPress={() => setStatus.mutate("reported")}
        />
      </ButtonRow>
    </Notice>
  );
}

export function ReportPreviewScreen({ claimFile, itemId }: ClaimScreenProps) {
  const { claim, reports } = claimFile;
  const report = useLastDefined(reports.find(({ id }) => id === itemId));
  const isOutdated = useIsReportOutdated(claimFile);
  const deleteReport = useDeleteReport();
  const shareFile = useShareFile();
  if (!report) return <NotFoundScreen />;

  return (
    <Screen
      title={`Report ${report.reportNumber}`}
      subtitle={`${formatReportExtent(report)} · ${report.isSealed ? "Sealed" : "Not sealed"}`}
      headerActions={
        <DeleteButton
          itemName="report"
          message="The signed PDF is removed from this device. The claim stays as it is."
          onConfirm={() => deleteReport.mutate(report.id, { onSuccess: goBack })}
        />
      }
    >
      <PdfPreview fileUri={report.fileUri} />
      <ScreenFooter>
        {isOutdated(report) ? (
          <Notice
            severity="warning"
            message="Outdated: the claim has changed since this report was signed."
          />
        ) : (
          <StatusOffer claim={claim} />
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            className="grow"
            icon="share-outline"
            label="Share"
            isBusy={shareFile.isPending}
            onPress={() => shareFile.mutate(getReportExportFile(claim, report))}
          />
          <Button
            className="grow"
            icon="mail-outline"
            label="Email"
            onPress={() => openClaimScreen(claim.id, "email", report.id)}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}
