// Expo transpiles only this file; tsx loads the TypeScript files that it imports.
import "tsx/cjs";
import type { ExpoConfig } from "expo/config";
import { palettes } from "./constants/theme";
import { DATA_DIRECTORY_NAME } from "./device/data-directory";
import { version } from "./package.json";

const APPLICATION_ID = "com.claimfolio.app";

const CAMERA_USAGE = "Claimfolio uses the camera to photograph damage for your claim.";
const PHOTOS_USAGE = "Claimfolio adds the photos you choose to your claim.";
const MICROPHONE_USAGE =
  "Claimfolio uses the microphone so you can dictate text. Your voice stays on this device.";
const SPEECH_USAGE = "Claimfolio turns your dictation into text on this device.";

const config: ExpoConfig = {
  name: "Claimfolio",
  slug: "claimfolio",
  scheme: "claimfolio",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  // Screens set their own `orientation`, and iOS allows only those that Info.plist lists.
  orientation: "default",
  icon: "./assets/images/icon.png",
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // For Metro. Debug and Release share one Info.plist, so the build type cannot decide.
        NSAllowsLocalNetworking: process.env.APP_VARIANT === "development",
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: palettes.light.ink,
    },
    // The template and libraries declare these. WRITE_EXTERNAL_STORAGE stays, because the image
    // picker refuses to open the camera without it on Android 9 and older.
    blockedPermissions: [
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.INTERNET",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ],
  },
  plugins: [
    "expo-router",
    // The iOS 27 SDK requires the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_USAGE,
        photosPermission: PHOTOS_USAGE,
        // `false` would block RECORD_AUDIO for dictation too.
        microphonePermission: MICROPHONE_USAGE,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    [
      "expo-speech-recognition",
      { microphonePermission: MICROPHONE_USAGE, speechRecognitionPermission: SPEECH_USAGE },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-icon-light.png",
        imageWidth: 160,
        backgroundColor: palettes.light.page,
        dark: {
          image: "./assets/images/splash-icon-dark.png",
          backgroundColor: palettes.dark.page,
        },
      },
    ],
    "./plugins/with-android-backup-exclusion",
    "./plugins/with-android-debug-network",
    ["./plugins/with-ios-backup-exclusion", { directoryName: DATA_DIRECTORY_NAME }],
  ],
};

export default config;
