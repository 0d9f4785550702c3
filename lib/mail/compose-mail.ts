import type { FilePath } from "@/lib/device/files";
import { parseUserInput } from "@/lib/errors";
import { copyExportFile, type ExportFile } from "@/lib/export/export-files";
import { createTemporaryDirectory, deleteIgnoringErrors } from "@/lib/files/temporary";
import type { Services } from "@/lib/services";
import { mailFormSchema, type MailFormValues } from "./mail-form";

export interface MailRequest {
  values: MailFormValues;
  exportFiles: ExportFile[];
}

export async function composeMail(
  services: Services<"files" | "crypto" | "mailer">,
  { values, exportFiles }: MailRequest,
) {
  const message = parseUserInput(mailFormSchema, values);
  const directory = await createTemporaryDirectory(services);
  const attachmentPaths: FilePath[] = [];
  for (const file of exportFiles)
    attachmentPaths.push(await copyExportFile(services, file, directory));

  const outcome = await services.mailer.composeMail({ ...message, attachmentPaths });
  // An Android mail app reads its attachments only when sending, so they stay until the next launch.
  if (outcome !== "opened") await deleteIgnoringErrors(services.files, directory);
  return outcome;
}
