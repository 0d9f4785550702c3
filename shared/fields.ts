import { z } from "zod";
import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from "./limits";

export const MEDIA_DIRECTORY_NAME = "media";

export const idSchema = z.guid();

/** ISO 8601 with the UTC offset that applied where and when the event happened. */
export const timestampSchema = z.iso.datetime({ offset: true, error: "Enter a date and time." });

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** Relative to the data directory, because iOS moves that directory on app updates. */
export const fileUriSchema = z
  .string()
  .regex(new RegExp(`^${MEDIA_DIRECTORY_NAME}/[\\w-]+\\.(jpg|png|pdf)$`));

/** Counts code points, so that an emoji or a rare Han character is one character. */
function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= 2 * maxLength && Array.from(text).length <= maxLength;
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), {
      error: `Use at most ${maxLength.toLocaleString("en-US")} characters.`,
      abort: true,
    });
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);
export const longTextSchema = createTextSchema(MAX_LONG_TEXT_LENGTH);

// Zod's default pattern rejects non-ASCII addresses such as "info@müller.de".
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}!#$%&'*+/=^_`{|}~-]+(\.[\p{L}\p{M}\p{N}!#$%&'*+/=^_`{|}~-]+)*@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}
