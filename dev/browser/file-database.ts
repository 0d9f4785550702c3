import { openDB, type DBSchema, type IDBPObjectStore } from "idb";

/** The parent directory with a trailing slash, and the entry's name. */
type EntryKey = [parent: string, name: string];

// Contents are stored apart from entries, so that renaming or measuring a file does not read it.
interface FileDatabase extends DBSchema {
  /** A directory's value is null. */
  entries: { key: EntryKey; value: { contentId: number; sizeBytes: number } | null };
  contents: { key: number; value: Uint8Array };
}

type StoreName = "entries" | "contents";
export type Stores = {
  [Name in StoreName]: IDBPObjectStore<FileDatabase, StoreName[], Name, "readwrite">;
};

export const FILE_URL_PREFIX = "/__files/";

/** Returns a function that runs an operation as one transaction. */
export async function openFileDatabase() {
  const database = await openDB<FileDatabase>("claimfolio", 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore("entries");
      newDatabase.createObjectStore("contents", { autoIncrement: true });
    },
  });
  return async function runTransaction<Result>(operation: (stores: Stores) => Promise<Result>) {
    const transaction = database.transaction(["entries", "contents"], "readwrite", {
      durability: "relaxed",
    });
    const stores = {
      entries: transaction.objectStore("entries"),
      contents: transaction.objectStore("contents"),
    };
    const [result] = await Promise.all([operation(stores), transaction.done]);
    return result;
  };
}

export function getEntryKey(path: string): EntryKey {
  const nameIndex = path.lastIndexOf("/") + 1;
  return [path.slice(0, nameIndex), path.slice(nameIndex)];
}

export function getChildRange(directory: string): IDBKeyRange {
  // An array sorts after every string.
  return IDBKeyRange.bound([`${directory}/`], [`${directory}/`, []]);
}

export function getDescendantRange(directory: string): IDBKeyRange {
  return IDBKeyRange.bound([`${directory}/`], [`${directory}/\uffff`]);
}

/** Resolves once the service worker that answers `FILE_URL_PREFIX` controls this page. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register("/file-worker.js");
  const { active } = await serviceWorker.ready;
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    active?.postMessage("claim");
  });
}
