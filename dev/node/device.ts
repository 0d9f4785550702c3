import { createHash, randomBytes, randomUUID } from "node:crypto";
import type { CryptoProvider } from "@/lib/device/crypto";
import type { KeyValueStorage } from "@/lib/device/storage";
import type { System } from "@/lib/device/system";
import { version } from "@/package.json";
import { createNodeFileSystem } from "./files";
import { createNodeImageProcessor } from "./images";

const nodeCrypto: CryptoProvider = {
  computeSha256: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
  getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
  createUuid: () => randomUUID(),
};

/** A command line has no screen, haptics or settings app. The locale is fixed for stable output. */
const nodeSystem: System = {
  appVersion: version,
  getLocale: () => ({ regionCode: "IE", currencyCode: "EUR", groupingSeparator: "," }),
  openAppSettings: async () => undefined,
  acquireWakeLock: () => () => undefined,
  playHaptic: () => undefined,
};

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** The capabilities that need no user interface, with all files under `rootDirectory`. */
export function createNodeDevice(rootDirectory: string) {
  const files = createNodeFileSystem(rootDirectory);
  return {
    files,
    images: createNodeImageProcessor(files),
    crypto: nodeCrypto,
    flags: createMemoryStorage(),
    secrets: createMemoryStorage(),
    system: nodeSystem,
  };
}
