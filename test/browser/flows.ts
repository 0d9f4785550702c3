import { expect } from "@playwright/test";
import { readPdf } from "../support/pdf-reader";

export async function openNewSketch(app) {
  await app.openAddMenu();
  await app.tapButton("New sketch");
}

export async function drawArrowAndLabel(app) {
  await app.tapRadio("Arrow");
  await app.drawStroke("Sketch canvas", [
    [0.2, 0.3],
    [0.4, 0.4],
    [0.7, 0.6],
  ]);
  await app.tapRadio("Text label");
  await app.drawStroke("Sketch canvas", [[0.3, 0.2]]);
  await app.fillFields({ Text: "Leak here" });
  await app.tapButton("Add label");
}

export function getSketchPaths(app) {
  return app.getImage("Sketch canvas").locator("path");
}

export async function expectImageLoaded(app, label) {
  await expect
    .poll(() => app.getImage(label).evaluate((image) => image.naturalWidth))
    .toBeGreaterThan(0);
}

/** Starts on Claim Detail and ends on the report preview. */
export async function createReport(app) {
  await app.signReport();
  await app.generatePdf();
}

export async function readSharedPdf(app) {
  return readPdf((await app.downloadFile("Share")).buffer);
}

export function getComposedMail(app) {
  return app.page.getByRole("region", { name: "Composed mail" });
}

/** Returns the text of every file in the browser device whose path matches `pattern`. */
export function readStoredFiles({ page }, pattern) {
  return page.evaluate(async (pathPattern) => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await awaitRequest(indexedDB.open("claimfolio")))
      .transaction(["entries", "contents"])
      .objectStore("entries");
    const [keys, entries] = await Promise.all(
      [store.getAllKeys(), store.getAll()].map(awaitRequest),
    );
    const files = {};
    for (const [index, key] of keys.entries()) {
      if (!entries[index] || !pathPattern.test(key.join(""))) continue;
      const request = store.transaction.objectStore("contents").get(entries[index].contentId);
      files[key.join("")] = new TextDecoder().decode(await awaitRequest(request));
    }
    return files;
  }, pattern);
}

/** Truncates claims.json in the newest `generationCount` generations. */
export async function corruptClaimsTable(app, generationCount) {
  const paths = Object.keys(await readStoredFiles(app, /^data\/generations\/\d\/claims\.json$/));
  await app.page.evaluate(async (corruptPaths) => {
    const request = indexedDB.open("claimfolio");
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction(["entries", "contents"], "readwrite");
    for (const path of corruptPaths) {
      const lookup = transaction
        .objectStore("entries")
        .get([path.replace("claims.json", ""), "claims.json"]);
      lookup.onsuccess = () =>
        transaction.objectStore("contents").put(new Uint8Array(), lookup.result.contentId);
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, paths.slice(-generationCount));
}
