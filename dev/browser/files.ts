import { base64 } from "@scure/base";
import type { FilePath, FileSystem } from "@/lib/device/files";
import {
  FILE_URL_PREFIX,
  getChildRange,
  getDescendantRange,
  getEntryKey,
  openFileDatabase,
  startFileWorker,
  type Stores,
} from "./file-database";
import { getSimulation } from "./simulation";

function getParentPath(path: string): string {
  return getEntryKey(path)[0].slice(0, -1);
}

async function isDirectory({ entries }: Stores, path: string): Promise<boolean> {
  return path === "" || (await entries.get(getEntryKey(path))) === null;
}

async function requireFreePath(stores: Stores, path: string): Promise<void> {
  if (!(await isDirectory(stores, getParentPath(path))))
    throw new Error(`the parent directory of ${path} does not exist`);
  if (await stores.entries.getKey(getEntryKey(path))) throw new Error(`${path} already exists`);
}

async function createDirectory(stores: Stores, path: string): Promise<void> {
  if (await isDirectory(stores, path)) return;
  await createDirectory(stores, getParentPath(path));
  await stores.entries.put(null, getEntryKey(path));
}

async function readFile({ entries, contents }: Stores, path: string): Promise<Uint8Array> {
  const entry = await entries.get(getEntryKey(path));
  const bytes = entry && (await contents.get(entry.contentId));
  if (!bytes) throw new Error(`file ${path} does not exist`);
  return bytes;
}

async function createFile(stores: Stores, path: string, bytes: Uint8Array): Promise<void> {
  if (getSimulation().storage === "full") throw new Error("No space left on device");
  await requireFreePath(stores, path);
  const contentId = await stores.contents.add(bytes);
  await stores.entries.put({ contentId, sizeBytes: bytes.length }, getEntryKey(path));
}

/** Removes the entries at and below `path`, and returns them with their paths. */
async function detachTree({ entries }: Stores, path: string) {
  const entry = await entries.get(getEntryKey(path));
  if (entry === undefined) return [];
  await entries.delete(getEntryKey(path));
  if (entry !== null) return [{ path, entry }];
  const range = getDescendantRange(path);
  const [keys, values] = await Promise.all([
    entries.getAllKeys(range),
    entries.getAll(range),
    entries.delete(range),
  ]);
  return [
    { path, entry },
    ...keys.map((key, index) => ({ path: key.join(""), entry: values[index] ?? null })),
  ];
}

async function deleteTree(stores: Stores, path: string): Promise<void> {
  const tree = await detachTree(stores, path);
  await Promise.all(tree.map(({ entry }) => entry && stores.contents.delete(entry.contentId)));
}

async function moveTree(stores: Stores, sourcePath: string, targetPath: string): Promise<void> {
  await requireFreePath(stores, targetPath);
  const tree = await detachTree(stores, sourcePath);
  if (tree.length === 0) throw new Error(`${sourcePath} does not exist`);
  for (const { path, entry } of tree) {
    await stores.entries.put(entry, getEntryKey(targetPath + path.slice(sourcePath.length)));
  }
}

/** A persistent file system that is as strict as the phone's. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const [runTransaction] = await Promise.all([openFileDatabase(), startFileWorker()]);
  const readBytes = (path: FilePath) => runTransaction((stores) => readFile(stores, path));
  return {
    createDirectory: (path) => runTransaction((stores) => createDirectory(stores, path)),
    async listDirectory(path) {
      const keys = await runTransaction(({ entries }) => entries.getAllKeys(getChildRange(path)));
      return keys.map(([, name]) => name);
    },
    async getFileSize(path) {
      const entry = await runTransaction(({ entries }) => entries.get(getEntryKey(path)));
      return entry?.sizeBytes ?? null;
    },
    readBytes,
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    readBase64: async (path) => base64.encode(await readBytes(path)),
    writeBytes: (path, bytes) =>
      runTransaction(async (stores) => {
        await deleteTree(stores, path);
        await createFile(stores, path, bytes);
      }),
    copyFile: (sourcePath, targetPath) =>
      runTransaction(async (stores) =>
        createFile(stores, targetPath, await readFile(stores, sourcePath)),
      ),
    async copyPickedFile(uri, targetPath) {
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      await runTransaction((stores) => createFile(stores, targetPath, bytes));
    },
    moveEntry: (sourcePath, targetPath) =>
      runTransaction((stores) => moveTree(stores, sourcePath, targetPath)),
    deleteEntry: (path) => runTransaction((stores) => deleteTree(stores, path)),
    async getFreeBytes() {
      if (getSimulation().storage === "full") return 0;
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getDisplayUri: (path) => location.origin + FILE_URL_PREFIX + encodeURI(path),
  };
}
