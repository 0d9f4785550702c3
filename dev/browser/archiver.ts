import { unzipSync, zipSync, type Zippable } from "fflate";
import type { ArchiveEntry, Archiver } from "@/lib/device/archiver";
import type { FilePath, FileSystem } from "@/lib/device/files";
import { joinPath } from "@/lib/files/paths";

async function readTree(files: FileSystem, directory: FilePath): Promise<Zippable> {
  const tree: Zippable = {};
  for (const name of await files.listDirectory(directory)) {
    const path = joinPath(directory, name);
    const isDirectory = (await files.getFileSize(path)) === null;
    tree[name] = await (isDirectory ? readTree(files, path) : files.readBytes(path));
  }
  return tree;
}

/** Reads and writes real zips on any `FileSystem`. Unlike the phone's, it works in memory. */
export function createZipArchiver(files: FileSystem): Archiver {
  return {
    async zipDirectory(sourceDirectory, archivePath) {
      await files.writeBytes(
        archivePath,
        zipSync(await readTree(files, sourceDirectory), { level: 1 }),
      );
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isDirectory: name.endsWith("/") });
          return false;
        },
      });
      return entries;
    },
    async unzipArchive(archivePath, targetDirectory) {
      for (const [name, bytes] of Object.entries(unzipSync(await files.readBytes(archivePath)))) {
        const segments = name.split("/");
        if (segments.includes("..")) throw new Error(`entry ${name} is outside targetDirectory`);
        await files.createDirectory(segments.slice(0, -1).reduce(joinPath, targetDirectory));
        if (!name.endsWith("/")) await files.writeBytes(joinPath(targetDirectory, name), bytes);
      }
    },
  };
}
