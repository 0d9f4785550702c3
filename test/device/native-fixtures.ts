import { File, Paths } from "expo-file-system";
import { PermissionStatus, type PermissionResponse } from "expo";

// jest-expo backs expo-file-system with the in-memory mock that the library ships.
export const DATA_URI = `${Paths.document.uri}claimfolio/`;
export const CACHE_URI = Paths.cache.uri;

export const GRANTED_PERMISSION: PermissionResponse = {
  status: PermissionStatus.GRANTED,
  granted: true,
  canAskAgain: true,
  expires: "never",
};
export const UNDETERMINED_PERMISSION: PermissionResponse = {
  ...GRANTED_PERMISSION,
  status: PermissionStatus.UNDETERMINED,
  granted: false,
};
export const DENIED_PERMISSION: PermissionResponse = {
  ...UNDETERMINED_PERMISSION,
  status: PermissionStatus.DENIED,
  canAskAgain: false,
};

export function createNativeError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

export function createFile(uri: string, text = "content"): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

export function resetFileSystem(): void {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}
