import { base64 } from "@scure/base";
import type { FilePath, FileSystem } from "@/lib/device/files";
import {
  FILE_URL_PREFIX,
  getChildRange,
  getDescendantRange,
  getEntryKey,
  openFileDatabase,
  startFileWorker,
} from "./file-database";
import { getSimulation } from "./simulation";

function requireFreeSpace(): void {
  if (getSimulation().storage === "full") throw new Error("No space left on device");
}

/** A persistent file system that is as strict as the phone's. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const [database] = await Promise.all([openFileDatabase(), startFileWorker()]);
  const getEntry = (path: string) => database.get("entries", getEntryKey(path));

  async function readBlob(path: FilePath): Promise<Blob> {
    const blob = await getEntry(path);
    if (!blob) throw new Error(`file ${path} does not exist`);
    return blob;
  }

  async function readBytes(path: FilePath): Promise<Uint8Array> {
    return new Uint8Array(await (await readBlob(path)).arrayBuffer());
  }

  async function requireParent(path: FilePath): Promise<void> {
    const parent = getEntryKey(path)[0].slice(0, -1);
    if ((await getEntry(parent)) !== null) throw new Error(`directory ${parent} does not exist`);
  }

  async function requireUnused(path: FilePath): Promise<void> {
    if ((await getEntry(path)) !== undefined) throw new Error(`${path} already exists`);
  }

  async function writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    requireFreeSpace();
    await requireParent(path);
    await database.put("entries", new Blob([bytes as Uint8Array<ArrayBuffer>]), getEntryKey(path));
  }

  async function copyBlob(blob: Blob, targetPath: FilePath): Promise<void> {
    await requireUnused(targetPath);
    await writeBytes(targetPath, new Uint8Array(await blob.arrayBuffer()));
  }

  async function createDirectory(path: string): Promise<void> {
    if (path === "" || (await getEntry(path)) === null) return;
    await createDirectory(getEntryKey(path)[0].slice(0, -1));
    await database.put("entries", null, getEntryKey(path));
  }

  async function moveEntry(sourcePath: FilePath, targetPath: FilePath): Promise<void> {
    await requireUnused(targetPath);
    await requireParent(targetPath);
    const { store, done } = database.transaction("entries", "readwrite");
    const entry = await store.get(getEntryKey(sourcePath));
    if (entry === undefined) throw new Error(`${sourcePath} does not exist`);
    await store.put(entry, getEntryKey(targetPath));
    await store.delete(getEntryKey(sourcePath));
    for (const key of await store.getAllKeys(getDescendantRange(sourcePath))) {
      const movedPath = targetPath + key.join("").slice(sourcePath.length);
      await store.put((await store.get(key)) ?? null, getEntryKey(movedPath));
      await store.delete(key);
    }
    await done;
  }

  return {
    createDirectory,
    writeBytes,
    moveEntry,
    async listDirectory(path) {
      const keys = await database.getAllKeys("entries", getChildRange(path));
      return keys.map(([, name]) => name);
    },
    getFileSize: async (path) => (await getEntry(path))?.size ?? null,
    readBytes,
    readText: async (path) => (await readBlob(path)).text(),
    readBase64: async (path) => base64.encode(await readBytes(path)),
    copyFile: async (sourcePath, targetPath) => copyBlob(await readBlob(sourcePath), targetPath),
    copyPickedFile: async (uri, targetPath) =>
      copyBlob(await (await fetch(uri)).blob(), targetPath),
    async deleteEntry(path) {
      const { store, done } = database.transaction("entries", "readwrite");
      await Promise.all([
        store.delete(getEntryKey(path)),
        store.delete(getDescendantRange(path)),
        done,
      ]);
    },
    async getFreeBytes() {
      if (getSimulation().storage === "full") return 0;
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getDisplayUri: (path) => location.origin + FILE_URL_PREFIX + encodeURI(path),
  };
}
