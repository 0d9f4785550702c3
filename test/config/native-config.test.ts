import { existsSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { AndroidConfig, XML } from "expo/config-plugins";
import { DATA_DIRECTORY_NAME } from "@/device/data-directory";
import {
  generateNativeProjects,
  introspectInfoPlist,
  listAndroidLibraryDirectories,
} from "./prebuild";

const INTERNET = "android.permission.INTERNET";

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = generateNativeProjects();
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

describe("Android", () => {
  function getManifestPath(sourceSet: string): string {
    return path.join(outputDirectory, "android/app/src", sourceSet, "AndroidManifest.xml");
  }

  async function readPermissions(manifestPath: string) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return (manifest["uses-permission"] ?? []).map(({ $: attributes }) => ({
      name: attributes["android:name"],
      mergeRule: attributes["tools:node"],
    }));
  }

  async function readApplicationAttributes() {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getManifestPath("main"));
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  }

  test("the main manifest removes INTERNET", async () => {
    const permissions = await readPermissions(getManifestPath("main"));
    expect(permissions.filter(({ name }) => name === INTERNET)).toEqual([
      { name: INTERNET, mergeRule: "remove" },
    ]);
  });

  test("no release manifest overrides the main manifest", () => {
    expect(existsSync(getManifestPath("release"))).toBe(false);
  });

  test.each(["debug", "debugOptimized"])("the %s manifest restores INTERNET", async (buildType) => {
    const permissions = await readPermissions(getManifestPath(buildType));
    expect(permissions).toContainEqual({ name: INTERNET, mergeRule: "replace" });
  });

  test("only permissions in use remain from the app and its autolinked libraries", async () => {
    const libraryManifestPaths = listAndroidLibraryDirectories()
      .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
      .filter((manifestPath) => existsSync(manifestPath))
      // The manifest reader rejects the empty <manifest> element that many libraries have.
      .filter((manifestPath) => readFileSync(manifestPath, "utf8").includes("uses-permission"));
    const manifestPaths = [getManifestPath("main"), ...libraryManifestPaths];
    const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();

    const remainingNames = new Set(permissions.map(({ name }) => name));
    for (const { name, mergeRule } of permissions) {
      if (mergeRule === "remove") remainingNames.delete(name);
    }

    expect([...remainingNames].sort()).toEqual([
      "android.permission.CAMERA",
      "android.permission.RECORD_AUDIO",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("system backup is off", async () => {
    expect(await readApplicationAttributes()).toMatchObject({ "android:allowBackup": "false" });
  });

  test("the application references the data extraction rules", async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test.each(["cloud-backup", "device-transfer"])(
    "%s excludes the app's storage",
    async (section) => {
      const rules = await XML.readXMLAsync({
        path: path.join(outputDirectory, "android/app/src/main/res/xml/data_extraction_rules.xml"),
      });
      const domains = ["root", "file", "database", "sharedpref", "external"];
      expect(rules).toHaveProperty(
        ["data-extraction-rules", section],
        [{ exclude: domains.map((domain) => ({ $: { domain, path: "." } })) }],
      );
    },
  );
});

describe("iOS", () => {
  let infoPlist: Record<string, unknown>;

  beforeAll(() => {
    infoPlist = introspectInfoPlist();
  });

  test("the default configuration has no transport security exception", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("the development variant allows only local networking", () => {
    expect(introspectInfoPlist("development").NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("the app delegate excludes the data directory from backup at launch", () => {
    const appDelegate = readFileSync(
      path.join(outputDirectory, "ios/Claimfolio/AppDelegate.swift"),
      "utf8",
    );
    const launchMethod = /didFinishLaunchingWithOptions.*?return super/s.exec(appDelegate)?.[0];
    expect(launchMethod).toContain(`.appendingPathComponent("${DATA_DIRECTORY_NAME}"`);
    expect(launchMethod).toContain("isExcludedFromBackup = true");
  });

  test("async-storage keeps its default exclusion from backup", () => {
    expect(infoPlist).not.toHaveProperty("RCTAsyncStorageExcludeFromBackup");
  });

  test("the documents directory is not shared with the Files app", () => {
    expect(infoPlist).not.toHaveProperty("UIFileSharingEnabled");
  });

  test("only the capabilities in use have a usage text, and none is a library default", () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );
    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Claimfolio .*damage/),
      NSMicrophoneUsageDescription: expect.stringMatching(/^Claimfolio .*dictate/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Claimfolio .*photos/),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(/^Claimfolio .*on this device/),
    });
  });

  test("portrait and landscape are both allowed, for the signature pad", () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual(
      expect.arrayContaining([
        "UIInterfaceOrientationPortrait",
        "UIInterfaceOrientationLandscapeRight",
      ]),
    );
  });
});
