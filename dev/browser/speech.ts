import type { SpeechAvailability, SpeechRecognizer } from "@/lib/device/speech";
import { getSimulation } from "./simulation";

const WORD_INTERVAL_MS = 120;

function getSimulatedAvailability(): SpeechAvailability {
  const { microphone } = getSimulation();
  return microphone === "allowed" ? "available" : microphone;
}

/** Browsers recognise speech in the cloud, so this emits the dev panel's text word by word. */
export const browserSpeech: SpeechRecognizer = {
  getAvailability: async () => getSimulatedAvailability(),
  startSession(listener) {
    const availability = getSimulatedAvailability();
    const words = availability === "available" ? getSimulation().spokenText.split(" ") : [];
    let spokenCount = 0;
    const getTranscript = () => words.slice(0, spokenCount).join(" ");

    function stop() {
      clearInterval(timer);
      if (spokenCount > 0) listener.onResult(getTranscript(), true);
      listener.onEnd(availability === "available" ? "finished" : availability);
    }

    const timer = setInterval(() => {
      if (spokenCount === words.length) return stop();
      spokenCount += 1;
      listener.onResult(getTranscript(), false);
    }, WORD_INTERVAL_MS);

    return { stop, abort: () => clearInterval(timer) };
  },
};
