import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import type { SpeechEndReason, SpeechListener, SpeechSession } from "@/lib/device/speech";
import { findOnDeviceLocale } from "./locale";

const END_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechEndReason>> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
  "no-speech": "finished",
  "speech-timeout": "finished",
};

// Native events are global. A session waits for this, or it would receive an aborted one's "end".
let pendingAbort = Promise.resolve();

function abortRecognizer(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = ExpoSpeechRecognitionModule.addListener("end", () => {
      subscription.remove();
      resolve();
    });
    ExpoSpeechRecognitionModule.abort();
  });
}

export function startSession(listener: SpeechListener): SpeechSession {
  let state: "preparing" | "recording" | "stopping" | "closed" = "preparing";
  let subscriptions: { remove(): void }[] = [];

  function closeSession(): void {
    state = "closed";
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
  }

  function endSession(reason: SpeechEndReason): void {
    if (state === "closed") return;
    closeSession();
    listener.onEnd(reason);
  }

  function startRecording(locale: string): void {
    state = "recording";
    subscriptions = [
      ExpoSpeechRecognitionModule.addListener("result", ({ results: [result], isFinal }) => {
        // iOS emits empty finals, and prefixes a space to every result after the first final.
        const transcript = result?.transcript.trim();
        if (transcript) listener.onResult(transcript, isFinal);
      }),
      // iOS emits no "end" after failing to create the recognizer, so an error ends the session.
      ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
        if (error === "aborted") return;
        // Android can answer `stop` with a "client" error in place of the last final result.
        if (error === "client" && state === "stopping") return endSession("finished");
        endSession(END_REASONS[error] ?? "failed");
      }),
      ExpoSpeechRecognitionModule.addListener("end", () => endSession("finished")),
    ];
    ExpoSpeechRecognitionModule.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  }

  async function prepareRecording(): Promise<void> {
    const locale = await findOnDeviceLocale();
    if (locale === null) return endSession("unavailable");
    // `requestPermissionsAsync` would also ask to send speech to Apple.
    const permission = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
    if (!permission.granted) return endSession("denied");
    await pendingAbort;
    if (state === "preparing") startRecording(locale);
  }

  prepareRecording().catch(() => endSession("failed"));

  return {
    stop() {
      if (state === "preparing") return endSession("finished");
      if (state !== "recording") return;
      state = "stopping";
      ExpoSpeechRecognitionModule.stop();
    },
    abort() {
      const isRecognizerActive = state === "recording" || state === "stopping";
      closeSession();
      if (isRecognizerActive) pendingAbort = abortRecognizer();
    },
  };
}
