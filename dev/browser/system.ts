import type { Locale, System } from "@/lib/device/system";
import packageJson from "@/package.json";

// A browser does not report a currency. Other regions get the app's fallback.
const REGION_CURRENCIES: Record<string, string> = {
  US: "USD",
  GB: "GBP",
  CA: "CAD",
  AU: "AUD",
  CH: "CHF",
  IN: "INR",
  JP: "JPY",
};

function getLocale(): Locale {
  const regionCode = new Intl.Locale(navigator.language).maximize().region ?? null;
  const numberParts = new Intl.NumberFormat(navigator.language).formatToParts(1_000_000);
  return {
    regionCode,
    currencyCode: REGION_CURRENCIES[regionCode ?? ""] ?? null,
    groupingSeparator: numberParts.find((part) => part.type === "group")?.value ?? null,
  };
}

function acquireWakeLock(): () => void {
  // A hidden or headless page is refused the lock.
  const request = navigator.wakeLock.request().catch(() => null);
  return () => void request.then((sentinel) => sentinel?.release());
}

export function createBrowserSystem(showSettings: () => void): System {
  return {
    appVersion: packageJson.version,
    getLocale,
    acquireWakeLock,
    openAppSettings: async () => showSettings(),
    playHaptic: () => undefined,
  };
}
