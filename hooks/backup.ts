import { useServices } from "@/context/ServicesContext";
import { exportBackup, type BackupDestination } from "@/lib/backup/create-backup";
import { pickAndOpenBackup, type OpenedBackup } from "@/lib/backup/open-backup";
import { restoreBackup, type RestoreMode } from "@/lib/backup/restore-backup";
import { useReloadSettings } from "./settings";
import { useTask } from "./tasks";

export function useExportBackup() {
  const services = useServices();
  return useTask(
    (destination: BackupDestination, options) => exportBackup(services, destination, options),
    {
      onSettled: useReloadSettings(),
    },
  );
}

export function useOpenBackup() {
  const services = useServices();
  return useTask((_: void, options) => pickAndOpenBackup(services, options), {
    meta: { showsErrorInline: true },
  });
}

export function useRestoreBackup() {
  const services = useServices();
  return useTask(
    ({ backup, mode }: { backup: OpenedBackup; mode: RestoreMode }, options) =>
      restoreBackup(services, backup, mode, options),
    { onSettled: useReloadSettings() },
  );
}
