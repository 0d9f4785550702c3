import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import type { Mailer } from "@/lib/device/sharing";
import { resolveUri } from "./paths";

export const mailer: Mailer = {
  async composeMail({ recipients, subject, body, attachmentPaths }) {
    // False without a Mail account on iOS or a mail app on Android, where composing would throw.
    if (!(await isAvailableAsync())) return "unavailable";
    const { status } = await composeAsync({
      recipients,
      subject,
      body,
      isHtml: false,
      attachments: attachmentPaths.map(resolveUri),
    });
    return status === MailComposerStatus.CANCELLED ? "cancelled" : "opened";
  },
};
