import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales, type Locale } from "expo-localization";
import { Platform } from "react-native";
import { system } from "@/device/system";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-localization");

beforeEach(() => {
  jest.mocked(Haptics.notificationAsync).mockResolvedValue();
  jest.mocked(Haptics.performAndroidHapticsAsync).mockResolvedValue();
});

test.each([
  ["DE", "EUR", "."],
  [null, null, null],
])("getLocale reports the region %s", (regionCode, currencyCode, groupingSeparator) => {
  const locale = { regionCode, currencyCode, digitGroupingSeparator: groupingSeparator };
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  expect(system.getLocale()).toEqual({ regionCode, currencyCode, groupingSeparator });
});

test("releasing one wake lock keeps an overlapping one", () => {
  const activeTags = new Set<string | undefined>();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    activeTags.delete(tag);
  });
  const releaseFirstLock = system.acquireWakeLock();
  system.acquireWakeLock();
  releaseFirstLock();
  expect(activeTags.size).toBe(1);
});

if (Platform.OS === "android") {
  test("playHaptic avoids the functions that need the blocked VIBRATE permission", () => {
    system.playHaptic("success");
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith("confirm");
    expect(Haptics.notificationAsync).not.toHaveBeenCalled();
  });
} else {
  test("playHaptic plays success as a notification", () => {
    system.playHaptic("success");
    expect(Haptics.notificationAsync).toHaveBeenCalledWith("success");
  });
}
