import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import type { SpeechRecognizer } from "@/lib/device/speech";
import { findOnDeviceLocale } from "./locale";
import { startSession } from "./session";

export const speech: SpeechRecognizer = {
  async getAvailability() {
    if ((await findOnDeviceLocale()) === null) return "unavailable";
    const permission = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
    return permission.granted || permission.canAskAgain ? "available" : "denied";
  },
  startSession,
};
