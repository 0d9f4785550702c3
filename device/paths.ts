import { Paths } from "expo-file-system";
import type { FilePath } from "@/lib/device/files";
import { DATA_DIRECTORY_NAME } from "./data-directory";

// A directory's `uri` ends with a slash.
const DATA_URI = `${Paths.document.uri}${DATA_DIRECTORY_NAME}/`;
const CACHE_URI = Paths.cache.uri;

export function resolveUri(path: FilePath): string {
  const [root, ...segments] = path.split("/");
  const rootUri = root === "data" ? DATA_URI : CACHE_URI;
  // `Paths.join` leaves brackets and pipes unencoded, which Android's URI parser rejects.
  return rootUri + segments.map(encodeURIComponent).join("/");
}

/** For libraries that strip "file://" from a URI without decoding the rest. */
export function resolveAbsolutePath(path: FilePath): string {
  return decodeURIComponent(resolveUri(path).replace("file://", ""));
}
