import { base64 } from "@scure/base";
import pLimit from "p-limit";
import { z } from "zod";
import type { KeyValueStorage } from "@/lib/device/storage";
import { getErrorMessage, UserError } from "@/lib/errors";
import { computeSha256Hex } from "@/lib/files/digest";
import type { Services } from "@/lib/services";
import { createCertificate } from "./certificate";
import { generateSecretKey } from "./ecdsa";

const SECRET_NAME = "sealIdentity";
const FINGERPRINT_DIGIT_COUNT = 24;

// Settings and a report may both ask first; without a queue each would create its own key.
const enqueue = pLimit(1);

const bytesSchema = z.base64().transform((text) => base64.decode(text));
const keyPairSchema = z.object({ secretKey: bytesSchema, certificate: bytesSchema });

interface KeyPair {
  secretKey: Uint8Array;
  /** DER-encoded. */
  certificate: Uint8Array;
}

export interface SealIdentity extends KeyPair {
  /** The start of the certificate's SHA-256, such as "1A2B 3C4D …". */
  fingerprint: string;
}

export function createSealError(cause: unknown): UserError {
  return new UserError(`The digital seal could not be made: ${getErrorMessage(cause)}`, { cause });
}

async function readKeyPair(secrets: KeyValueStorage): Promise<KeyPair | null> {
  const json = await secrets.getItem(SECRET_NAME);
  if (json === null) return null;
  try {
    return keyPairSchema.parse(JSON.parse(json));
  } catch {
    // A corrupt entry is a lost key. Earlier reports embed their certificate and stay valid.
    return null;
  }
}

async function createKeyPair({
  secrets,
  crypto,
}: Services<"secrets" | "crypto">): Promise<KeyPair> {
  const secretKey = generateSecretKey(crypto);
  const certificate = createCertificate(crypto, secretKey);
  await secrets.setItem(
    SECRET_NAME,
    JSON.stringify({
      secretKey: base64.encode(secretKey),
      certificate: base64.encode(certificate),
    }),
  );
  return { secretKey, certificate };
}

/** Returns this device's key and certificate, and creates them if they are absent. */
export function getSealIdentity(services: Services<"secrets" | "crypto">): Promise<SealIdentity> {
  return enqueue(async () => {
    try {
      const keyPair = (await readKeyPair(services.secrets)) ?? (await createKeyPair(services));
      const digest = await computeSha256Hex(services.crypto, keyPair.certificate);
      const digits = digest.slice(0, FINGERPRINT_DIGIT_COUNT).toUpperCase();
      return { ...keyPair, fingerprint: digits.replace(/.{4}(?!$)/g, "$& ") };
    } catch (error) {
      throw createSealError(error);
    }
  });
}

export function deleteSealIdentity(secrets: KeyValueStorage): Promise<void> {
  return enqueue(() => secrets.removeItem(SECRET_NAME));
}
