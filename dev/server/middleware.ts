import type { IncomingMessage, ServerResponse } from "node:http";
import path from "node:path";
import { json as readJsonBody } from "node:stream/consumers";
import type { Browser } from "@playwright/test";
import sirv from "sirv";
import { z } from "zod";
import { createChromiumPrinter, launchChromium } from "../print/chromium";
import { PDFJS_ENDPOINT, PRINT_ENDPOINT } from "./endpoints";

const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const printRequestSchema = z.object({
  html: z.string(),
  pageSize: z.object({ width: z.number().positive(), height: z.number().positive() }),
});

const servePdfjs = sirv(path.dirname(require.resolve("pdfjs-dist/package.json")), { dev: true });

let browser: Browser | undefined;

export async function closePrintBrowser(): Promise<void> {
  await browser?.close();
}

function isSameOriginPost({ method, headers }: IncomingMessage): boolean {
  const host = headers.host ?? "";
  return (
    method === "POST" && LOOPBACK_HOST_PATTERN.test(host) && headers.origin === `http://${host}`
  );
}

async function handlePrintRequest(request: IncomingMessage, response: ServerResponse) {
  if (!isSameOriginPost(request)) {
    response.writeHead(403).end("Only same-origin POST requests can print.");
    return;
  }
  try {
    const { html, pageSize } = printRequestSchema.parse(await readJsonBody(request));
    if (!browser?.isConnected()) browser = await launchChromium();
    const pdf = await createChromiumPrinter(browser).printToPdf(html, pageSize);
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } catch (error) {
    response.writeHead(500, { "Content-Type": "text/plain" }).end(String(error));
  }
}

/** Serves what the browser device needs from this machine: printing and the PDF viewer's code. */
export function handlePreviewRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.url === PRINT_ENDPOINT) {
    void handlePrintRequest(request, response);
  } else if (request.url?.startsWith(`${PDFJS_ENDPOINT}/`)) {
    request.url = request.url.slice(PDFJS_ENDPOINT.length);
    servePdfjs(request, response);
  } else {
    next();
  }
}
