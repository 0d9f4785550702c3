import { filetypemime, register } from "magic-bytes.js";

const SIGNATURE_BYTE_COUNT = 1024;
const PDF_TRAILER_BYTE_COUNT = 8192;

const IMPORTABLE_MIME_TYPES = [
  "application/pdf",
  "image/jpeg",
  "image/png",
  "image/heif",
  "image/avif",
  "image/webp",
  "image/gif",
  "image/bmp",
];

// The library lacks the brand "heix", which phones write for 10-bit HEIC photos.
const HEIX_SIGNATURE = ["0x66", "0x74", "0x79", "0x70", "0x68", "0x65", "0x69", "0x78"];
register("heif", HEIX_SIGNATURE, { mime: "image/heif" }, 4);

/** Detects the type from the leading bytes. Returns undefined for a type that cannot be imported. */
export function detectImportableMimeType(bytes: Uint8Array): string | undefined {
  const candidates = filetypemime(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return IMPORTABLE_MIME_TYPES.find((mimeType) => candidates.includes(mimeType));
}

/** Detects truncation without parsing, which is slow on Hermes and fails on encrypted files. */
export function hasPdfEndMarker(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(-PDF_TRAILER_BYTE_COUNT)).includes("%%EOF");
}
