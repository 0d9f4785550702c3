const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

// These packages ship only ES modules, which Jest has to transform.
const ES_MODULE_PACKAGES = ["@noble", "@peculiar", "@scure", "p-limit", "p-timeout", "yocto-queue"];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "lib",
      testEnvironment: "node",
      testMatch: ["<rootDir>/test/lib/**/*.test.ts"],
      moduleNameMapper,
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
    },
  ],
};
