import { openDB, type DBSchema } from "idb";

/** The parent directory with a trailing slash, and the entry's name. */
export type EntryKey = [parent: string, name: string];

interface FileDatabase extends DBSchema {
  /** A directory's value is null. */
  entries: { key: EntryKey; value: Blob | null };
}

export const FILE_URL_PREFIX = "/__files/";

export function openFileDatabase() {
  return openDB<FileDatabase>("claimfolio", 1, {
    upgrade: (database) => database.createObjectStore("entries"),
  });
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
