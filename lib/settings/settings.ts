import type { KeyValueStorage } from "@/lib/device/storage";
import { parseUserInput } from "@/lib/errors";
import { detectFullDisk } from "@/lib/files/disk-space";
import type { Services } from "@/lib/services";
import { timestampSchema } from "@/shared/fields";
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@/shared/settings";

export async function readSettings(flags: KeyValueStorage): Promise<Settings> {
  const [reporterName, defaultEmailMessage, disclaimerAccepted, lastBackupAt] = await Promise.all([
    flags.getItem("reporterName"),
    flags.getItem("defaultEmailMessage"),
    flags.getItem("disclaimerAccepted"),
    flags.getItem("lastBackupAt"),
  ]);
  return {
    reporterName: reporterName ?? DEFAULT_SETTINGS.reporterName,
    defaultEmailMessage: defaultEmailMessage ?? DEFAULT_SETTINGS.defaultEmailMessage,
    disclaimerAccepted: disclaimerAccepted === "true",
    lastBackupAt: timestampSchema.safeParse(lastBackupAt).data ?? null,
  };
}

export async function updateSettings(
  { flags, files }: Services<"flags" | "files">,
  changes: Partial<Settings>,
): Promise<void> {
  const validChanges = parseUserInput(settingsSchema.partial(), changes);
  for (const [key, value] of Object.entries(validChanges)) {
    await detectFullDisk(files, () => flags.setItem(key, String(value)));
  }
}

export async function resetSettings(flags: KeyValueStorage): Promise<void> {
  for (const key of Object.keys(DEFAULT_SETTINGS)) await flags.removeItem(key);
}
