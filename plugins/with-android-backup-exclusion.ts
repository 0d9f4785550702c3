import path from "node:path";
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
// Android walks each domain separately, so excluding "root" does not cover the others.
const DOMAINS = ["root", "file", "database", "sharedpref", "external"];

async function writeExtractionRules(androidDirectory: string): Promise<void> {
  const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  await XML.writeXMLAsync({
    path: path.join(androidDirectory, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
    xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
  });
}

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. */
const withAndroidBackupExclusion: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    "android",
    async (modConfig) => {
      await writeExtractionRules(modConfig.modRequest.platformProjectRoot);
      return modConfig;
    },
  ]);
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};

export default withAndroidBackupExclusion;
