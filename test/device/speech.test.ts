import { EventEmitter } from "node:events";
import { setImmediate as flushPromises } from "node:timers/promises";
import { getLocales, type Locale } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";
import { speech } from "@/device/speech";
import { DENIED_PERMISSION, GRANTED_PERMISSION, UNDETERMINED_PERMISSION } from "./native-fixtures";

const mockEvents = new EventEmitter();

jest.mock("expo-localization");
jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      mockEvents.on(eventName, listener);
      return { remove: () => mockEvents.off(eventName, listener) };
    },
  },
}));

const recognizer = jest.mocked(ExpoSpeechRecognitionModule);
const platformVersion = jest.spyOn(Platform, "Version", "get");

function mockLocales(languageTag: string, installedLocales: string[]): void {
  const { language, region } = new Intl.Locale(languageTag);
  const locale = { languageTag, languageCode: language, regionCode: region ?? null };
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  recognizer.getSupportedLocales.mockResolvedValue({ locales: [languageTag], installedLocales });
}

function createListener() {
  return { onResult: jest.fn(), onEnd: jest.fn() };
}

async function startSession() {
  const listener = createListener();
  const session = speech.startSession(listener);
  await flushPromises();
  return { session, ...listener };
}

beforeEach(() => {
  jest.clearAllMocks();
  platformVersion.mockReturnValue(Platform.OS === "android" ? 33 : "18.0");
  mockLocales("en-US", ["en-US"]);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.getMicrophonePermissionsAsync.mockResolvedValue(UNDETERMINED_PERMISSION);
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue(GRANTED_PERMISSION);
});

afterEach(() => {
  mockEvents.emit("end");
});

describe("getAvailability", () => {
  test("is available before the permission was requested, without prompting", async () => {
    expect(await speech.getAvailability()).toBe("available");
    expect(recognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  test("is denied when the permission cannot be requested again", async () => {
    recognizer.getMicrophonePermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    expect(await speech.getAvailability()).toBe("denied");
  });

  test("is unavailable without on-device recognition", async () => {
    recognizer.supportsOnDeviceRecognition.mockReturnValue(false);
    expect(await speech.getAvailability()).toBe("unavailable");
  });

  test("is unavailable when the user's language is supported but not installed", async () => {
    mockLocales("de-DE", ["en-US"]);
    expect(await speech.getAvailability()).toBe("unavailable");
  });

  test("is unavailable when the locales cannot be listed", async () => {
    recognizer.getSupportedLocales.mockRejectedValue(new Error("error_14"));
    expect(await speech.getAvailability()).toBe("unavailable");
  });

  if (Platform.OS === "android") {
    test("is unavailable below Android 13", async () => {
      platformVersion.mockReturnValue(32);
      expect(await speech.getAvailability()).toBe("unavailable");
    });
  }
});

describe("startSession", () => {
  test("requires on-device recognition", async () => {
    await startSession();
    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ requiresOnDeviceRecognition: true }),
    );
  });

  test.each([
    ["en-GB", "en-GB"],
    ["en-DE", "en-US"],
    ["de-LU", "de-DE"],
    ["zh-Hant-TW", "zh-TW"],
    ["sv", "sv-SE"],
  ])("recognizes the device locale %s as %s", async (languageTag, lang) => {
    mockLocales(languageTag, ["de-AT", "de-DE", "en-GB", "en-US", "sv-SE", "zh-CN", "zh-TW"]);
    await startSession();
    expect(recognizer.start).toHaveBeenCalledWith(expect.objectContaining({ lang }));
  });

  test("ends as denied without recording", async () => {
    recognizer.requestMicrophonePermissionsAsync.mockResolvedValue(DENIED_PERMISSION);
    const { onEnd } = await startSession();
    expect(onEnd.mock.calls).toEqual([["denied"]]);
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test("ends as unavailable without prompting", async () => {
    mockLocales("de-DE", []);
    const { onEnd } = await startSession();
    expect(onEnd.mock.calls).toEqual([["unavailable"]]);
    expect(recognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  });

  test("ends as failed when the permission request rejects", async () => {
    recognizer.requestMicrophonePermissionsAsync.mockRejectedValue(new Error("No activity"));
    const { onEnd } = await startSession();
    expect(onEnd.mock.calls).toEqual([["failed"]]);
  });

  test("forwards trimmed interim and final transcripts", async () => {
    const { onResult } = await startSession();
    mockEvents.emit("result", { isFinal: false, results: [{ transcript: " The" }] });
    mockEvents.emit("result", { isFinal: true, results: [{ transcript: " The pipe" }] });
    expect(onResult.mock.calls).toEqual([
      ["The", false],
      ["The pipe", true],
    ]);
  });

  test("drops a final without a transcript", async () => {
    const { onResult } = await startSession();
    mockEvents.emit("result", { isFinal: true, results: [] });
    expect(onResult).not.toHaveBeenCalled();
  });

  test.each([
    ["not-allowed", "denied"],
    ["service-not-allowed", "unavailable"],
    ["language-not-supported", "unavailable"],
    ["no-speech", "finished"],
    ["speech-timeout", "finished"],
    ["aborted", "finished"],
    ["client", "failed"],
    ["audio-capture", "failed"],
  ])("ends once after the error %s, as %s", async (error, expectedReason) => {
    const { onEnd } = await startSession();
    mockEvents.emit("error", { error });
    mockEvents.emit("end");
    expect(onEnd.mock.calls).toEqual([[expectedReason]]);
  });

  test("removes its native listeners at the end", async () => {
    await startSession();
    mockEvents.emit("end");
    expect(mockEvents.eventNames()).toEqual([]);
  });
});

describe("stop", () => {
  test("stops the recognizer and still forwards its last result", async () => {
    const { session, onResult } = await startSession();
    session.stop();
    mockEvents.emit("result", { isFinal: true, results: [{ transcript: "Done" }] });
    expect(recognizer.stop).toHaveBeenCalledTimes(1);
    expect(onResult).toHaveBeenCalledWith("Done", true);
  });

  test("treats a subsequent client error as finished", async () => {
    const { session, onEnd } = await startSession();
    session.stop();
    mockEvents.emit("error", { error: "client" });
    expect(onEnd.mock.calls).toEqual([["finished"]]);
  });

  test("finishes a session that has not started recording", async () => {
    const listener = createListener();
    speech.startSession(listener).stop();
    await flushPromises();
    expect(recognizer.start).not.toHaveBeenCalled();
    expect(listener.onEnd.mock.calls).toEqual([["finished"]]);
  });
});

describe("abort", () => {
  test("aborts the recognizer without calling onEnd", async () => {
    const { session, onEnd } = await startSession();
    session.abort();
    mockEvents.emit("end");
    expect(recognizer.abort).toHaveBeenCalledTimes(1);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test("prevents a pending session from recording", async () => {
    speech.startSession(createListener()).abort();
    await flushPromises();
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test("keeps the aborted session's end event from the next session", async () => {
    const { session } = await startSession();
    session.abort();
    const { onEnd } = await startSession();
    mockEvents.emit("end");
    await flushPromises();
    expect(recognizer.start).toHaveBeenCalledTimes(2);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test("does nothing after the session has ended", async () => {
    const { session } = await startSession();
    mockEvents.emit("end");
    session.abort();
    expect(recognizer.abort).not.toHaveBeenCalled();
  });
});
