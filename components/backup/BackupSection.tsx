import { View } from "react-native";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ProgressDialog } from "@/components/ui/ProgressDialog";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { showToast } from "@/components/ui/Toasts";
import { useExportBackup } from "@/hooks/backup";
import { useSettings } from "@/hooks/settings";
import type { BackupDestination } from "@/lib/backup/create-backup";
import { formatDateTime } from "@/lib/time/timestamps";
import { RestoreButton } from "./RestoreButton";

export function BackupSection() {
  const { lastBackupAt } = useSettings();
  const exportBackup = useExportBackup();

  function startBackup(destination: BackupDestination) {
    exportBackup.mutate(destination, {
      onSuccess: (outcome) =>
        outcome === "saved" && showToast("success", "Backup saved to the folder."),
    });
  }

  return (
    <Section title="Backup & Restore" icon="archive-outline">
      <View className="gap-1">
        <Text variant="strong">
          {lastBackupAt ? `Last backup created ${formatDateTime(lastBackupAt)}` : "No backup yet"}
        </Text>
        <Text color="secondary">
          Your claims are not in any cloud backup. If you lose this device, a backup you made here
          is the only copy. It is not encrypted, so keep it somewhere safe.
        </Text>
      </View>
      <View className="gap-2">
        <ButtonRow>
          <Button
            className="grow"
            icon="share-outline"
            label="Create backup"
            onPress={() => startBackup("shareSheet")}
          />
          <Button
            className="grow"
            variant="secondary"
            icon="folder-outline"
            label="Save to folder"
            onPress={() => startBackup("directory")}
          />
        </ButtonRow>
        <RestoreButton />
      </View>
      <ProgressDialog
        title="Creating the backup"
        progress={exportBackup.progress}
        onCancel={exportBackup.cancel}
      />
    </Section>
  );
}
