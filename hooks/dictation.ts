import { useQuery } from "@tanstack/react-query";
import { useCallback, useEffect, useRef, useState } from "react";
import { useDevice } from "@/context/DeviceContext";
import type { SpeechEndReason, SpeechSession } from "@/lib/device/speech";
import { applySpeechResult, getFieldText, startTranscript } from "@/lib/dictation/transcript";
import { useForegroundListener } from "./app-state";

/** `onDictated` receives the field's whole new text, and the index just after the dictated part. */
export function useDictation(onDictated: (text: string, cursorIndex: number) => void) {
  const { speech } = useDevice();
  const session = useRef<SpeechSession>(null);
  const [status, setStatus] = useState<"listening" | SpeechEndReason>("finished");
  const { data: availability, refetch } = useQuery({
    queryKey: ["speechAvailability"],
    queryFn: () => speech.getAvailability(),
  });

  // The user may have granted the permission in the system settings.
  const recheckAvailability = useCallback(async () => {
    await refetch();
    setStatus((current) => (current === "listening" ? current : "finished"));
  }, [refetch]);
  useForegroundListener(recheckAvailability);

  useEffect(() => () => session.current?.abort(), []);

  function startListening(text: string, cursorIndex: number) {
    let transcript = startTranscript(text, cursorIndex);
    session.current?.abort();
    setStatus("listening");
    session.current = speech.startSession({
      onResult(result, isFinal) {
        transcript = applySpeechResult(transcript, result, isFinal);
        const fieldText = getFieldText(transcript);
        if (fieldText !== text)
          onDictated(fieldText, fieldText.length - transcript.textAfterCursor.length);
      },
      onEnd: setStatus,
    });
  }

  /** Keeps the text so far and ignores later results, which would overwrite what the user types. */
  function abortListening() {
    if (status !== "listening") return;
    session.current?.abort();
    setStatus("finished");
  }

  return {
    status,
    availability: status === "denied" || status === "unavailable" ? status : availability,
    startListening,
    abortListening,
    stopListening: () => session.current?.stop(),
  };
}
