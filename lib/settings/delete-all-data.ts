import { joinPath } from "@/lib/files/paths";
import { deleteIgnoringErrors } from "@/lib/files/temporary";
import { deleteSealIdentity } from "@/lib/seal/identity";
import type { Services } from "@/lib/services";
import { resetSettings } from "./settings";

/** The settings go last, so that the disclaimer returns only once everything else is deleted. */
export async function deleteAllData({
  repository,
  files,
  secrets,
  flags,
}: Services<"repository" | "files" | "secrets" | "flags">): Promise<void> {
  await repository.deleteAll();
  // Pickers, the image manipulator and printing also write here. The OS protects some entries.
  for (const name of await files.listDirectory("cache")) {
    await deleteIgnoringErrors(files, joinPath("cache", name));
  }
  await deleteSealIdentity(secrets);
  await resetSettings(flags);
}
