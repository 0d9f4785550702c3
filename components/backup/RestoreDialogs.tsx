import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { MessageDialog } from "@/components/ui/MessageDialog";
import { Text } from "@/components/ui/Text";
import type { BackupManifest } from "@/lib/backup/manifest";
import type { ClaimOutcome } from "@/lib/backup/merge-tables";
import type { RestoreMode } from "@/lib/backup/restore-backup";
import { formatCount } from "@/lib/text/quantities";
import { formatDateTime } from "@/lib/time/timestamps";

interface RestoreModeDialogProps {
  manifest: BackupManifest;
  currentClaimCount: number;
  onChoose(mode: RestoreMode): void;
  onClose(): void;
}

export function RestoreModeDialog({
  manifest,
  currentClaimCount,
  onChoose,
  onClose,
}: RestoreModeDialogProps) {
  const dialogProps = {
    title: "Restore this backup?",
    message: `It holds ${formatCount(manifest.claimCount, "claim")} and was made on ${formatDateTime(manifest.createdAt)}.`,
    onClose,
  };
  const cancelButton = (
    <Button variant="secondary" className="grow" label="Cancel" onPress={onClose} />
  );

  if (currentClaimCount === 0) {
    const restoreButton = (
      <Button className="grow" label="Restore" onPress={() => onChoose("replace")} />
    );
    return (
      <Dialog
        {...dialogProps}
        buttons={
          <>
            {cancelButton}
            {restoreButton}
          </>
        }
      >
        <Text>Its reporter name and default message replace those on this device.</Text>
      </Dialog>
    );
  }
  return (
    <Dialog
      {...dialogProps}
      buttons={
        <>
          <Button className="w-full" label="Merge" onPress={() => onChoose("merge")} />
          {cancelButton}
          <Button
            variant="dangerOutline"
            className="grow"
            label="Replace"
            onPress={() => onChoose("replace")}
          />
        </>
      }
    >
      <Text>Merge keeps what is on this device and adds the claims that are missing.</Text>
      <Text>
        Replace deletes the {formatCount(currentClaimCount, "claim")} on this device, and also
        restores your name and default message.
      </Text>
    </Dialog>
  );
}

const OUTCOME_GROUPS = [
  { status: "added", title: "Added" },
  { status: "renamed", title: "Renamed, because the number was taken" },
  { status: "skipped", title: "Skipped, already on this device" },
];

function formatOutcome(outcome: ClaimOutcome): string {
  return outcome.status === "renamed"
    ? `${outcome.claimNumber} is now ${outcome.newClaimNumber}`
    : outcome.claimNumber;
}

export function RestoreSummaryDialog({
  outcomes,
  onClose,
}: {
  outcomes: ClaimOutcome[];
  onClose(): void;
}) {
  return (
    <MessageDialog title="Backup restored" onClose={onClose}>
      {OUTCOME_GROUPS.map(({ status, title }) => {
        const matching = outcomes.filter((outcome) => outcome.status === status);
        if (matching.length === 0) return null;
        return (
          <View key={status}>
            <Text variant="strong">
              {title} ({matching.length})
            </Text>
            <Text color="secondary">{matching.map(formatOutcome).join(", ")}</Text>
          </View>
        );
      })}
    </MessageDialog>
  );
}
