import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "@/dev/automation/app-driver";
import { createJpeg } from "../support/images";

export function createUpload(name, buffer) {
  // The app must detect the type from the bytes.
  return { name, buffer, mimeType: "application/octet-stream" };
}

export async function createPhotoUploads(count, width = 800, height = 600) {
  const buffer = await createJpeg(width, height);
  return Array.from({ length: count }, (_, index) => createUpload(`IMG_${index + 1}.jpg`, buffer));
}

export const test = baseTest.extend({
  /** Blocks every request that leaves the preview, and fails the test on one or on a console error. */
  page: async ({ page, context, baseURL }, provide) => {
    const problems = [];
    const { host } = new URL(baseURL);
    const isExternal = (url) => !["blob:", "data:"].includes(url.protocol) && url.host !== host;
    await context.route(isExternal, (route) => {
      problems.push(`request to ${route.request().url()}`);
      return route.abort("internetdisconnected");
    });
    page.on(
      "websocket",
      (socket) => isExternal(new URL(socket.url())) && problems.push(`socket to ${socket.url()}`),
    );
    page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
    page.on("pageerror", (error) => problems.push(error.message));

    await provide(page);

    expect(problems).toEqual([]);
  },

  /** The app on its empty Claim List. */
  app: async ({ page }, provide) => {
    const app = new AppDriver(page);
    await app.launchApp();
    await app.acceptDisclaimer();
    await provide(app);
  },
});

/** Starts each test on Claim Detail of the claim 2025-001, "Kitchen leak". */
export const claimTest = test.extend({
  app: async ({ app }, provide) => {
    await app.createClaim({ "Claim number": "2025-001", Title: "Kitchen leak" });
    await provide(app);
  },
});
