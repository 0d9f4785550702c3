import type { FilePath, FileSystem } from "@/lib/device/files";
import type { Mailer, MailMessage, Sharing } from "@/lib/device/sharing";
import { getBaseName } from "@/lib/files/paths";
import { getSimulation } from "./simulation";

export interface ComposedMail extends Omit<MailMessage, "attachmentPaths"> {
  attachments: File[];
}

async function readFile(files: FileSystem, path: FilePath): Promise<File> {
  return new File([(await files.readBytes(path)).slice()], getBaseName(path));
}

export function downloadFile(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

export function createBrowserSharing(files: FileSystem): Sharing {
  return {
    shareFile: async (path) => downloadFile(await readFile(files, path)),
    async saveToDirectory(path) {
      downloadFile(await readFile(files, path));
      return "saved";
    },
  };
}

export function createBrowserMailer(
  files: FileSystem,
  showMail: (mail: ComposedMail) => void,
): Mailer {
  return {
    async composeMail({ attachmentPaths, ...message }) {
      if (getSimulation().mailAccount === "missing") return "unavailable";
      const attachments = await Promise.all(attachmentPaths.map((path) => readFile(files, path)));
      showMail({ ...message, attachments });
      return "opened";
    },
  };
}
