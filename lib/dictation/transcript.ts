/** The state of one dictation session in a text field. */
interface Transcript {
  textBeforeCursor: string;
  textAfterCursor: string;
  finalText: string;
  interimText: string;
}

// No space follows an opening bracket, precedes closing punctuation, or separates Han and kana.
const NO_SPACE_AFTER = /[\s([\u3000-\u30ff\u4e00-\u9fff]$/;
const NO_SPACE_BEFORE = /^[\s.,;:!?)\]\u3000-\u30ff\u4e00-\u9fff]/;

function joinWithSpace(left: string, right: string): string {
  const needsSpace =
    left !== "" && right !== "" && !NO_SPACE_AFTER.test(left) && !NO_SPACE_BEFORE.test(right);
  return needsSpace ? `${left} ${right}` : left + right;
}

export function startTranscript(text: string, cursorIndex: number): Transcript {
  return {
    textBeforeCursor: text.slice(0, cursorIndex),
    textAfterCursor: text.slice(cursorIndex),
    finalText: "",
    interimText: "",
  };
}

export function applySpeechResult(
  transcript: Transcript,
  result: string,
  isFinal: boolean,
): Transcript {
  // iOS may emit an empty final result, which must not erase the words already heard.
  const text = result.trim() || transcript.interimText;
  if (!isFinal) return { ...transcript, interimText: text };
  return { ...transcript, finalText: joinWithSpace(transcript.finalText, text), interimText: "" };
}

/** Includes the interim text, so that nothing is lost if the session ends without a final result. */
export function getFieldText({
  textBeforeCursor,
  finalText,
  interimText,
  textAfterCursor,
}: Transcript): string {
  const spokenText = joinWithSpace(finalText, interimText);
  if (spokenText === "") return textBeforeCursor + textAfterCursor;
  return joinWithSpace(joinWithSpace(textBeforeCursor, spokenText), textAfterCursor);
}
