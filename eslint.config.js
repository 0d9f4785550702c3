const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only the layers after it.
const LAYERS = ["app", "components", "hooks", "context", "lib", "constants", "shared"];

// The web and Node globals that React Native and Expo also provide, less the network APIs.
const PHONE_GLOBALS = new Set([
  "AbortController",
  "AbortSignal",
  "TextEncoder",
  "clearTimeout",
  "require",
  "requestAnimationFrame",
  "setTimeout",
]);
const forbiddenGlobals = Object.keys({
  ...globals.browser,
  ...globals.node,
  __DEV__: false,
}).filter((name) => !PHONE_GLOBALS.has(name));

function restrictImports(files, directories, extraPatterns = []) {
  const patterns = [
    {
      regex: `^(@|(\\.\\./)*\\.\\.)/(${directories.join("|")})(/|$)`,
      message: "This import breaks the layering in docs/architecture.md.",
    },
    { regex: "^\\./(dev|test)/", message: "Code that ships cannot import dev/ or test/." },
    { regex: "^node:", message: "Node modules do not exist on a phone." },
    ...extraPatterns,
  ];
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

const frameworkPattern = {
  regex: "^(react|expo|@expo|@react-native)",
  allowTypeImports: true,
  message: "This layer is independent of React and Expo.",
};

const layerConfigs = LAYERS.map((layer, index) =>
  restrictImports(
    [`${layer}/**/*.{ts,tsx}`],
    [...LAYERS.slice(0, index), "device", "dev", "test"],
    index >= LAYERS.indexOf("lib") ? [frameworkPattern] : [],
  ),
);

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "test-results/", "**/expo-env.d.ts"] },
  expoConfig,
  {
    // Reports default imports such as `dayjs.extend`, which is those libraries' documented use.
    rules: { "import/no-named-as-default-member": "off" },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  ...layerConfigs,
  restrictImports(["device/**/*.{ts,tsx}", "index.ts"], ["app", "dev", "test"]),
  restrictImports(["Root.tsx"], ["device", "dev", "test"]),
  {
    files: [`{${[...LAYERS, "device"].join(",")}}/**`, "index.ts", "Root.tsx"],
    rules: { "no-restricted-globals": ["error", ...forbiddenGlobals] },
  },
]);
