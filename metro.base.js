const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The Metro configuration that the phone app and the browser preview share. */
exports.createMetroConfig = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // With `inlineRequires`, the PDF and cryptography libraries load on first use and not at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, "global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    disableTypeScriptGeneration: true,
    // The default on phones is 14. At 16, one Tailwind spacing unit is 4 points.
    inlineRem: 16,
  });
};
