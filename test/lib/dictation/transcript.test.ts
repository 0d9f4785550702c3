import { applySpeechResult, getFieldText, startTranscript } from "@/lib/dictation/transcript";

/** "|" marks the cursor in `fieldText`. Each result is [transcript, isFinal]. */
function dictateInto(fieldText, results) {
  let transcript = startTranscript(fieldText.replace("|", ""), fieldText.indexOf("|"));
  for (const [text, isFinal] of results) transcript = applySpeechResult(transcript, text, isFinal);
  return getFieldText(transcript);
}

test.each([
  ["|", "wet", "wet"],
  ["The floor is|", "wet", "The floor is wet"],
  ["The |floor", "wet", "The wet floor"],
  ["It is |.", "wet", "It is wet."],
  ["厨房|", "漏水", "厨房漏水"],
])("dictating into %p the text %p gives %p", (fieldText, spokenText, expected) => {
  expect(dictateInto(fieldText, [[spokenText, true]])).toBe(expected);
});

test("an interim result replaces the previous interim result", () => {
  expect(
    dictateInto("|", [
      ["what", false],
      ["water leak", false],
    ]),
  ).toBe("water leak");
});

test("several final results are joined", () => {
  expect(
    dictateInto("|", [
      ["One.", true],
      [" Two.", true],
    ]),
  ).toBe("One. Two.");
});

test("an empty final result keeps the interim text", () => {
  expect(
    dictateInto("|", [
      ["water", false],
      ["", true],
    ]),
  ).toBe("water");
});

test("silence leaves the text unchanged", () => {
  expect(dictateInto("wa|ter", [["", true]])).toBe("water");
});
