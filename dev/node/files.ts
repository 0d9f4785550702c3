import { constants, existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import type { FilePath, FileSystem } from "@/lib/device/files";

/** A `FileSystem` under `rootDirectory`. The `uri` of a picked file is a path on this machine. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (filePath: FilePath) => path.join(rootDirectory, filePath);
  const hasEntry = (filePath: FilePath) => existsSync(resolvePath(filePath));
  return {
    async createDirectory(filePath) {
      await fs.mkdir(resolvePath(filePath), { recursive: true });
    },
    listDirectory: async (filePath) =>
      hasEntry(filePath) ? fs.readdir(resolvePath(filePath)) : [],
    async getFileSize(filePath) {
      const stats = hasEntry(filePath) ? await fs.stat(resolvePath(filePath)) : null;
      return stats?.isFile() ? stats.size : null;
    },
    async readBytes(filePath) {
      const { buffer, byteOffset, byteLength } = await fs.readFile(resolvePath(filePath));
      return new Uint8Array(buffer, byteOffset, byteLength);
    },
    readText: (filePath) => fs.readFile(resolvePath(filePath), "utf8"),
    readBase64: (filePath) => fs.readFile(resolvePath(filePath), "base64"),
    writeBytes: (filePath, bytes) => fs.writeFile(resolvePath(filePath), bytes),
    copyFile: (sourcePath, targetPath) =>
      fs.copyFile(resolvePath(sourcePath), resolvePath(targetPath), constants.COPYFILE_EXCL),
    copyPickedFile: (uri, targetPath) =>
      fs.copyFile(uri, resolvePath(targetPath), constants.COPYFILE_EXCL),
    async moveEntry(sourcePath, targetPath) {
      if (hasEntry(targetPath)) throw new Error(`targetPath ${targetPath} already exists`);
      await fs.rename(resolvePath(sourcePath), resolvePath(targetPath));
    },
    deleteEntry: (filePath) => fs.rm(resolvePath(filePath), { recursive: true, force: true }),
    async getFreeBytes() {
      const { bavail, bsize } = await fs.statfs(rootDirectory);
      return bavail * bsize;
    },
    getDisplayUri: (filePath) => pathToFileURL(resolvePath(filePath)).href,
  };
}
