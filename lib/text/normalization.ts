/** Collapses every run of whitespace or control characters, line breaks included, to a space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Cuts between code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}
