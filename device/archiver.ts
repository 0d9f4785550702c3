import { BEST_SPEED, listContents, unzip, zip } from "react-native-zip-archive";
import type { Archiver } from "@/lib/device/archiver";
import { resolveAbsolutePath } from "./paths";

export const archiver: Archiver = {
  async zipDirectory(sourceDirectory, archivePath) {
    // Most of the bytes are JPEG and PDF, which a higher level would not shrink.
    await zip(resolveAbsolutePath(sourceDirectory), resolveAbsolutePath(archivePath), BEST_SPEED);
  },

  async listEntries(archivePath) {
    const entries = await listContents(resolveAbsolutePath(archivePath));
    return entries.map(({ path, size, isDirectory }) => ({ path, sizeBytes: size, isDirectory }));
  },

  async unzipArchive(archivePath, targetDirectory) {
    await unzip(resolveAbsolutePath(archivePath), resolveAbsolutePath(targetDirectory));
  },
};
