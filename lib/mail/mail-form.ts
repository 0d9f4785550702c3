import { z } from "zod";
import { collapseWhitespace } from "@/lib/text/normalization";
import { isEmailAddress, longTextSchema, shortTextSchema } from "@/shared/fields";

/** Splits at commas, semicolons and spaces. Also accepts a pasted `"Doe, Jane" <jane@x.org>`. */
export function parseRecipients(text: string): string[] {
  const entries = text.replace(/"[^"]*"\s*</g, " <").split(/[,;，；、]/);
  const recipients = entries.flatMap((entry) => {
    const words = entry
      .replace(/mailto:/gi, "")
      .split(/[\s<>]+/)
      .filter(Boolean);
    const hasDisplayName = /<[^<>]*@[^<>]*>/.test(entry);
    return hasDisplayName ? words.filter((word) => word.includes("@")) : words;
  });
  return recipients.filter(
    (recipient, index) => !hasAddress(recipients.slice(0, index), recipient),
  );
}

export function hasAddress(recipients: string[], address: string): boolean {
  return recipients.some((recipient) => recipient.toLowerCase() === address.toLowerCase());
}

/** Returns the recipients field's new text after `address` is added or removed. */
export function toggleRecipient(text: string, address: string): string {
  const recipients = parseRecipients(text);
  const others = recipients.filter((recipient) => !hasAddress([recipient], address));
  return (hasAddress(recipients, address) ? others : [...others, address]).join(", ");
}

export const mailFormSchema = z.object({
  recipients: shortTextSchema.transform(parseRecipients).superRefine((recipients, context) => {
    const invalid = recipients.find((recipient) => !isEmailAddress(recipient));
    if (invalid) context.addIssue(`"${invalid}" is not a valid email address.`);
  }),
  // A line break in the subject could start a new mail header.
  subject: shortTextSchema.transform(collapseWhitespace),
  body: longTextSchema,
});

export type MailFormValues = z.input<typeof mailFormSchema>;
