import type { Device } from "@/lib/device";
import type { CryptoProvider } from "@/lib/device/crypto";
import type { KeyValueStorage } from "@/lib/device/storage";
import { createZipArchiver } from "./archiver";
import { DateTimePicker } from "./DateTimePicker";
import { createBrowserFileSystem } from "./files";
import { createBrowserImageProcessor } from "./images";
import { PdfViewer } from "./PdfViewer";
import { browserPickers } from "./pickers";
import { browserPrinter } from "./printer";
import { createBrowserMailer, createBrowserSharing, type ComposedMail } from "./sharing";
import { browserSpeech } from "./speech";
import { createBrowserSystem } from "./system";
import { createViewCapture } from "./view-capture";

/** The dev panel takes the place of the other apps that a phone would open. */
interface ExternalApps {
  showMail(mail: ComposedMail): void;
  showSettings(): void;
}

const browserCrypto: CryptoProvider = {
  computeSha256: async (bytes) =>
    new Uint8Array(await crypto.subtle.digest("SHA-256", bytes as Uint8Array<ArrayBuffer>)),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  createUuid: () => crypto.randomUUID(),
};

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
  };
}

export async function createBrowserDevice({
  showMail,
  showSettings,
}: ExternalApps): Promise<Device> {
  const files = await createBrowserFileSystem();
  return {
    files,
    flags: createLocalStorage("flags."),
    secrets: createLocalStorage("secrets."),
    crypto: browserCrypto,
    pickers: browserPickers,
    images: createBrowserImageProcessor(files),
    printer: browserPrinter,
    archiver: createZipArchiver(files),
    mailer: createBrowserMailer(files, showMail),
    sharing: createBrowserSharing(files),
    speech: browserSpeech,
    system: createBrowserSystem(showSettings),
    views: { DateTimePicker, PdfViewer, captureView: createViewCapture(files) },
  };
}
