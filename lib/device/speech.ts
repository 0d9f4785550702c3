/** "available" includes a microphone permission that has not been requested yet. */
export type SpeechAvailability = "available" | "denied" | "unavailable";
export type SpeechEndReason = "finished" | "denied" | "unavailable" | "failed";

export interface SpeechListener {
  /** An interim `transcript` supersedes the previous one. A session may emit several finals. */
  onResult(transcript: string, isFinal: boolean): void;
  /** Called exactly once, unless the session is aborted. */
  onEnd(reason: SpeechEndReason): void;
}

export interface SpeechSession {
  /** Stops recording; pending results and `onEnd` still arrive. */
  stop(): void;
  /** Stops recording and detaches the listener. */
  abort(): void;
}

/** Recognition is on-device only. Where that cannot be guaranteed, it is "unavailable". */
export interface SpeechRecognizer {
  getAvailability(): Promise<SpeechAvailability>;
  /** Requests microphone permission if needed. Only one session may be active at a time. */
  startSession(listener: SpeechListener): SpeechSession;
}
