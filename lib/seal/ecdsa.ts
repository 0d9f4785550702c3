import { p256 } from "@noble/curves/nist.js";
import type { CryptoProvider } from "@/lib/device/crypto";

/** 16 bytes more than the key, which removes the modulo bias. */
const SEED_BYTE_COUNT = 48;

/** The seed comes from the device, because Hermes has no `crypto.getRandomValues`. */
export function generateSecretKey(crypto: CryptoProvider): Uint8Array {
  return p256.utils.randomSecretKey(crypto.getRandomBytes(SEED_BYTE_COUNT));
}

export function getPublicKey(secretKey: Uint8Array): ArrayBuffer {
  const isCompressed = false;
  return new Uint8Array(p256.getPublicKey(secretKey, isCompressed)).buffer;
}

/** Returns a DER-encoded ECDSA P-256 signature over the SHA-256 of `message`. */
export function signMessage(message: ArrayBuffer, secretKey: Uint8Array): ArrayBuffer {
  return new Uint8Array(p256.sign(new Uint8Array(message), secretKey, { format: "der" })).buffer;
}
