import { collapseWhitespace, truncateText } from "@/lib/text/normalization";

/** At four bytes a character, the name stays within the file systems' 255-byte limit. */
const MAX_STEM_LENGTH = 60;

/** Keeps letters and digits of any script. Android throws on brackets and pipes in a path. */
export function createSafeFileName(title: string, extension: string): string {
  const allowedText = title
    .normalize("NFC")
    .replace(/\.{2,}[/\\]?/g, " ")
    .replace(/[/\\:]/g, "-")
    .replace(/['’\ufe0f]/g, "")
    .replace(/[^\p{L}\p{M}\p{N}_.()-]/gu, " ");
  const stem = truncateText(collapseWhitespace(allowedText), MAX_STEM_LENGTH);
  return `${stem.replace(/[ .-]+$/, "")}.${extension}`;
}
