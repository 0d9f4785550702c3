import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";
import type { CryptoProvider } from "@/lib/device/crypto";

export const crypto: CryptoProvider = {
  async computeSha256(bytes) {
    // The cast only rules out SharedArrayBuffer, which the app never creates.
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return new Uint8Array(hash);
  },
  // expo-crypto's own `getRandomBytes` can fall back to Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: randomUUID,
};
