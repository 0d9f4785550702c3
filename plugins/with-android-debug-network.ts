import path from "node:path";
import { AndroidConfig, withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET_PERMISSION = "android.permission.INTERNET";

async function addInternetPermission(manifestPath: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (manifest["uses-permission"] ?? []).filter(
    (permission) => permission.$["android:name"] !== INTERNET_PERMISSION,
  );
  manifest["uses-permission"] = [
    ...otherPermissions,
    // A build type's manifest outranks the main one, so "replace" overrides its "remove" marker.
    { $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}

/** Lets debug builds reach Metro. The main manifest blocks INTERNET for every other build type. */
const withAndroidDebugNetwork: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

export default withAndroidDebugNetwork;
