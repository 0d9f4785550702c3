import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

/** Below Android 13, `requiresOnDeviceRecognition` is only a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/** Returns the recognizer locale for the user's language, or null if none works on-device. */
export async function findOnDeviceLocale(): Promise<string | null> {
  if (Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL) return null;
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;

  // iOS lists every locale as installed; the patched recognizer refuses those without a model.
  // Android rejects if its recognition service cannot list them.
  const installedLocales = await ExpoSpeechRecognitionModule.getSupportedLocales({}).then(
    (result) => result.installedLocales,
    (): string[] => [],
  );

  // A tag such as "en-DE" or "zh-Hans-CN" names no recognizer, so another variant is used.
  const [{ languageTag, languageCode, regionCode }] = getLocales();
  const defaultRegionCode = languageCode === "en" ? "US" : languageCode?.toUpperCase();
  const candidates = [
    languageTag,
    `${languageCode}-${regionCode}`,
    `${languageCode}-${defaultRegionCode}`,
    ...installedLocales.filter((locale) => locale.startsWith(`${languageCode}-`)),
  ];
  return candidates.find((locale) => installedLocales.includes(locale)) ?? null;
}
