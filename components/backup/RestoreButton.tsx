import { Button } from "@/components/ui/Button";
import { MessageDialog } from "@/components/ui/MessageDialog";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { useDevice } from "@/context/DeviceContext";
import { useOpenBackup, useRestoreBackup } from "@/hooks/backup";
import { useTables } from "@/hooks/store";
import { closeBackup, type OpenedBackup } from "@/lib/backup/open-backup";
import type { RestoreMode } from "@/lib/backup/restore-backup";
import { RestoreModeDialog, RestoreSummaryDialog } from "./RestoreDialogs";

export function RestoreButton() {
  const { files } = useDevice();
  const { claims } = useTables();
  const { data: openedBackup, errorMessage, ...openBackup } = useOpenBackup();
  const restoreBackup = useRestoreBackup();

  function startRestore(backup: OpenedBackup, mode: RestoreMode) {
    openBackup.reset();
    restoreBackup.mutate({ backup, mode });
  }

  function cancelRestore(backup: OpenedBackup) {
    openBackup.reset();
    void closeBackup(files, backup);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="refresh-outline"
        label="Restore a backup"
        onPress={() => openBackup.mutate()}
      />
      <ProgressDialog
        title="Checking the backup"
        progress={openBackup.progress}
        onCancel={openBackup.cancel}
      />
      {errorMessage !== null && (
        <MessageDialog
          title="Nothing was restored"
          message={errorMessage}
          onClose={openBackup.reset}
        />
      )}
      {openedBackup && (
        <RestoreModeDialog
          manifest={openedBackup.manifest}
          currentClaimCount={claims.length}
          onChoose={(mode) => startRestore(openedBackup, mode)}
          onClose={() => cancelRestore(openedBackup)}
        />
      )}
      <ProgressDialog title="Restoring" progress={restoreBackup.progress} />
      {restoreBackup.data && (
        <RestoreSummaryDialog outcomes={restoreBackup.data} onClose={restoreBackup.reset} />
      )}
    </>
  );
}
