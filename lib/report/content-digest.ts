import type { CryptoProvider } from "@/lib/device/crypto";
import { computeSha256Hex } from "@/lib/files/digest";
import { encodeJson } from "@/lib/files/json";
import type { ReportContent } from "./content";

/**
 * Hashes what a report can print, except the status. Stored reports are compared with this digest,
 * so changing the fields or their order marks every existing report as outdated.
 */
export function computeContentDigest(
  crypto: CryptoProvider,
  { claim, attachments, parties, notes }: ReportContent,
): Promise<string> {
  const values = [
    [claim.claimNumber, claim.title, claim.damageType, claim.objectCategory, claim.damageAt],
    [claim.location, claim.description, claim.cause],
    [
      claim.insurerName,
      claim.policyNumber,
      claim.insurerClaimRef,
      claim.deductible,
      claim.currency,
    ],
    attachments.map((row) => [row.sha256, row.kind, row.caption, row.capturedAt]),
    parties.map((row) => [
      [row.role, row.name, row.company],
      [row.phone, row.email, row.address, row.reference, row.notes],
    ]),
    notes.map((row) => [row.text, row.createdAt]),
  ];
  return computeSha256Hex(crypto, encodeJson(values));
}
