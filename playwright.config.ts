import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./dev/print/chromium";
import type { Engine } from "./dev/print/engines";

const port = process.env.TEST_PORT ?? "8097";
const baseURL = `http://localhost:${port}`;

export default defineConfig<object, { engine: Engine }>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: getChromiumLaunchOptions() },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Requesting the bundle makes Metro build it before the first test's timeout starts.
    url: `${baseURL}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    reuseExistingServer: Boolean(process.env.TEST_PORT),
    timeout: 600_000,
  },
  projects: [
    {
      name: "browser",
      testDir: "test/browser",
      use: {
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: "en-GB",
        timezoneId: "Europe/London",
        actionTimeout: 30_000,
        screenshot: "only-on-failure",
      },
    },
    // Tests tagged @system need the system packages that .ci/run installs.
    { name: "report", testDir: "test/report", grepInvert: /@system/ },
    { name: "system-chromium", testDir: "test/report", grep: /@system/ },
    { name: "system-webkit", testDir: "test/report", use: { engine: "webkit" } },
  ],
});
