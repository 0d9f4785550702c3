import type { Archiver } from "./archiver";
import type { CryptoProvider } from "./crypto";
import type { FileSystem } from "./files";
import type { ImageProcessor } from "./images";
import type { Pickers } from "./pickers";
import type { Printer } from "./printer";
import type { Mailer, Sharing } from "./sharing";
import type { SpeechRecognizer } from "./speech";
import type { KeyValueStorage } from "./storage";
import type { System } from "./system";
import type { NativeViews } from "./views";

/** Every platform capability the app uses. Adapters translate; decisions are made in `lib/`. */
export interface Device {
  files: FileSystem;
  flags: KeyValueStorage;
  /** Hardware-backed storage that stays on this device and out of every backup. */
  secrets: KeyValueStorage;
  crypto: CryptoProvider;
  pickers: Pickers;
  images: ImageProcessor;
  printer: Printer;
  archiver: Archiver;
  mailer: Mailer;
  sharing: Sharing;
  speech: SpeechRecognizer;
  system: System;
  views: NativeViews;
}
