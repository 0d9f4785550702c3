import type { FilePath } from "./files";

export interface MailMessage {
  recipients: string[];
  subject: string;
  /** Plain text. */
  body: string;
  /** Recipients see each file's name on disk. */
  attachmentPaths: FilePath[];
}

export interface Mailer {
  /** "opened" does not mean sent: Android reports success whatever the user does. */
  composeMail(message: MailMessage): Promise<"opened" | "cancelled" | "unavailable">;
}

export interface Sharing {
  /** Opens the share sheet for one file. Cancelling is indistinguishable from success. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
  /** Copies the file into a directory that the user picks. */
  saveToDirectory(path: FilePath): Promise<"saved" | "cancelled">;
}
