import { CodeGenerator, withAppDelegate, type ConfigPlugin } from "expo/config-plugins";

function createSwiftSource(directoryName: string): string {
  return `    do {
      var dataDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${directoryName}", isDirectory: true)
      try FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try dataDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the data directory from backup: %@", error.localizedDescription)
    }`;
}

/**
 * Excludes Documents/`directoryName` from iCloud backup at every launch, before React Native
 * starts. expo-file-system has no API for this attribute.
 */
const withIosBackupExclusion: ConfigPlugin<{ directoryName: string }> = (
  config,
  { directoryName },
) =>
  withAppDelegate(config, (modConfig) => {
    // Throws if a new template lacks the anchor, which fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: "claimfolio-backup-exclusion",
      comment: "//",
      src: modConfig.modResults.contents,
      newSrc: createSwiftSource(directoryName),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return modConfig;
  });

export default withIosBackupExclusion;
