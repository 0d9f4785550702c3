import { Directory, File } from "expo-file-system";
// The class API lists and deletes on the JavaScript thread, and counts Android's reserved blocks
// as free space. These functions do neither.
import {
  copyAsync,
  deleteAsync,
  getFreeDiskStorageAsync,
  readDirectoryAsync,
} from "expo-file-system/legacy";
import type { FilePath, FileSystem } from "@/lib/device/files";
import { resolveUri } from "./paths";

function getFile(path: FilePath): File {
  return new File(resolveUri(path));
}

function getDirectory(path: FilePath): Directory {
  return new Directory(resolveUri(path));
}

export const files: FileSystem = {
  async createDirectory(path) {
    getDirectory(path).create({ intermediates: true, idempotent: true });
  },

  async listDirectory(path) {
    return getDirectory(path).exists ? readDirectoryAsync(resolveUri(path)) : [];
  },

  async getFileSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  readBytes: (path) => getFile(path).bytes(),
  readText: (path) => getFile(path).text(),
  readBase64: (path) => getFile(path).base64(),

  async writeBytes(path, bytes) {
    const file = getFile(path);
    file.write(bytes);
    // Android ignores the count that its write returns, so a full disk can truncate silently.
    if (file.size !== bytes.length) {
      throw new Error(`Incomplete write to ${path}: ${file.size} of ${bytes.length} bytes.`);
    }
  },

  copyFile: (sourcePath, targetPath) => getFile(sourcePath).copy(getFile(targetPath)),

  // `File.copy` trusts a content provider's size, which is 0 when the provider streams the file.
  copyPickedFile: (uri, targetPath) =>
    uri.startsWith("content://")
      ? copyAsync({ from: uri, to: resolveUri(targetPath) })
      : new File(uri).copy(getFile(targetPath)),

  async moveEntry(sourcePath, targetPath) {
    const sourceDirectory = getDirectory(sourcePath);
    if (!sourceDirectory.exists) return getFile(sourcePath).move(getFile(targetPath));

    const targetDirectory = getDirectory(targetPath);
    // `Directory.move` would nest the source inside an existing target.
    if (targetDirectory.exists) throw new Error(`targetPath already exists: ${targetPath}`);
    return sourceDirectory.move(targetDirectory);
  },

  deleteEntry: (path) => deleteAsync(resolveUri(path), { idempotent: true }),
  getFreeBytes: getFreeDiskStorageAsync,
  getDisplayUri: resolveUri,
};
