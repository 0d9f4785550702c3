import { filetypemime } from "magic-bytes.js";

const SIGNATURE_BYTE_COUNT = 1024;
const PDF_TRAILER_BYTE_COUNT = 8192;

const IMPORTABLE_MIME_TYPES = [
  "application/pdf",
  "image/jpeg",
  "image/png",
  "image/heic",
  "image/heif",
  "image/avif",
  "image/webp",
  "image/gif",
  "image/bmp",
];

/** Detects the type from the leading bytes. Returns undefined for a type that cannot be imported. */
export function detectImportableMimeType(bytes: Uint8Array): string | undefined {
  const candidates = filetypemime(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return IMPORTABLE_MIME_TYPES.find((mimeType) => candidates.includes(mimeType));
}

/** Detects truncation without parsing, which is slow on Hermes and fails on encrypted files. */
export function hasPdfEndMarker(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(-PDF_TRAILER_BYTE_COUNT)).includes("%%EOF");
}
