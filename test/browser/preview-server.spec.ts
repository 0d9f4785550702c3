import { expect, test } from "@playwright/test";
import { PRINT_ENDPOINT } from "@/dev/server/endpoints";
import { MAX_ANDROID_HTML_BYTES } from "@/dev/print/chromium";

const pageSize = { width: 200, height: 200 };

test("the print endpoint refuses a request without the preview's origin", async ({ request }) => {
  const response = await request.post(PRINT_ENDPOINT, { data: { html: "x", pageSize } });

  expect(response.status()).toBe(403);
});

test("the print endpoint refuses more HTML than Android accepts", async ({ request, baseURL }) => {
  const html = "x".repeat(MAX_ANDROID_HTML_BYTES + 1);

  const response = await request.post(PRINT_ENDPOINT, {
    data: { html, pageSize },
    headers: { origin: baseURL },
  });

  expect(await response.text()).toContain("Android accepts");
});
