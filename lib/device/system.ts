export interface Locale {
  /** ISO 3166 code, such as "DE". */
  regionCode: string | null;
  /** ISO 4217 code, such as "EUR". */
  currencyCode: string | null;
  /** The character that groups thousands. */
  groupingSeparator: string | null;
}

export type HapticEffect = "success" | "action" | "selection";

export interface System {
  appVersion: string;
  getLocale(): Locale;
  openAppSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  playHaptic(effect: HapticEffect): void;
}
