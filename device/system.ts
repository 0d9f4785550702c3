import { randomUUID } from "expo-crypto";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { Linking, Platform } from "react-native";
import type { HapticEffect, System } from "@/lib/device/system";
import { version } from "@/package.json";

const IOS_HAPTICS: Record<HapticEffect, () => Promise<void>> = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  action: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
};

// These follow the system's touch feedback setting and need no VIBRATE permission.
const ANDROID_HAPTICS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  success: Haptics.AndroidHaptics.Confirm,
  action: Haptics.AndroidHaptics.Virtual_Key,
  selection: Haptics.AndroidHaptics.Clock_Tick,
};

/** An unsupported haptic or a failed wake lock must not fail the action that it accompanies. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export const system: System = {
  appVersion: version,

  getLocale() {
    const [{ regionCode, currencyCode, digitGroupingSeparator }] = getLocales();
    return { regionCode, currencyCode, groupingSeparator: digitGroupingSeparator };
  },

  openAppSettings: () => Linking.openSettings(),

  acquireWakeLock() {
    // With a shared tag, the first release would end every overlapping lock.
    const tag = randomUUID();
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },

  playHaptic(effect) {
    ignoreRejection(
      Platform.OS === "android"
        ? Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[effect])
        : IOS_HAPTICS[effect](),
    );
  },
};
