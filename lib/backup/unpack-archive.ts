import type { ArchiveEntry } from "@/lib/device/archiver";
import type { FilePath } from "@/lib/device/files";
import type { PickedFile } from "@/lib/device/pickers";
import { detectFullDisk, requireFreeSpace, sumSizeBytes } from "@/lib/files/disk-space";
import { getBaseName, joinPath } from "@/lib/files/paths";
import { withTemporaryDirectory } from "@/lib/files/temporary";
import type { Services } from "@/lib/services";
import { createUnreadableError, refuseOnFailure } from "./backup-errors";
import { MANIFEST_FILE_NAME } from "./manifest";

/** Matches an absolute path, a drive letter or a ".." segment, with either kind of slash. */
const ESCAPING_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;
const CORRUPT_ARCHIVE_REASON = "The file is incomplete, damaged or not a zip archive.";

/** Returns the directories around the manifest; zipping a backup again on a computer adds one. */
function findWrappingDirectories(entries: ArchiveEntry[]): string[] {
  const [manifest, ...otherManifests] = entries.filter(
    ({ path }) => getBaseName(path) === MANIFEST_FILE_NAME,
  );
  if (!manifest) throw createUnreadableError("It is not a Claimfolio backup.");
  if (otherManifests.length > 0) throw createUnreadableError("It holds more than one backup.");
  return manifest.path.split("/").slice(0, -1);
}

/** Checks paths and free space, unpacks into `targetDirectory`, and returns the backup's root. */
export function unpackArchive(
  services: Services<"files" | "crypto" | "archiver">,
  pickedFile: PickedFile,
  targetDirectory: FilePath,
): Promise<FilePath> {
  const { files, archiver } = services;
  return withTemporaryDirectory(services, async (directory) => {
    // The zip library cannot read a content URI, so it works on a copy.
    const archivePath = joinPath(directory, "backup.zip");
    await requireFreeSpace(files, pickedFile.sizeBytes ?? 0);
    await refuseOnFailure("The file could not be opened.", () =>
      detectFullDisk(files, () => files.copyPickedFile(pickedFile.uri, archivePath)),
    );
    if ((await files.getFileSize(archivePath)) === 0)
      throw createUnreadableError("The file is empty.");

    const entries = await refuseOnFailure(CORRUPT_ARCHIVE_REASON, () =>
      archiver.listEntries(archivePath),
    );
    if (entries.some((entry) => ESCAPING_PATH_PATTERN.test(entry.path))) {
      throw createUnreadableError("It names a path outside its own folder.");
    }
    const wrappingDirectories = findWrappingDirectories(entries);
    await requireFreeSpace(files, sumSizeBytes(entries));
    await refuseOnFailure(CORRUPT_ARCHIVE_REASON, () =>
      detectFullDisk(files, () => archiver.unzipArchive(archivePath, targetDirectory)),
    );
    return wrappingDirectories.reduce(joinPath, targetDirectory);
  });
}
