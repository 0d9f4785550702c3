const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

// Prefixes of packages that ship ES modules, Flow or TypeScript, which Jest has to transform.
const TRANSFORMED_PACKAGES = [
  "@noble",
  "@peculiar",
  "@scure",
  "asn1js",
  "p-limit",
  "p-timeout",
  "yocto-queue",
  "@?expo",
  "@?react-native",
  "jest-expo",
  "nativewind",
  "standard-navigation",
  "toastify-react-native",
];
const transformIgnorePatterns = [
  `node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`,
  "node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
  // Transforming this resolver makes Babel transform its own plugins, which fails on a cold cache.
  "node_modules/jest-expo/src/snapshot/",
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/{device,routes}/**/*.test.{ts,tsx}"],
    moduleNameMapper,
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/{lib,config}/**/*.test.ts"],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
