// Serves the browser device's files from IndexedDB, so that each has a synchronous URI, as on a
// phone. The database layout is defined in dev/browser/file-database.ts.
const URL_PREFIX = "/__files/";

function awaitRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function serveFile(path) {
  const separatorIndex = path.lastIndexOf("/");
  const key = [path.slice(0, separatorIndex + 1), path.slice(separatorIndex + 1)];
  const database = await awaitRequest(indexedDB.open("claimfolio"));
  const transaction = database.transaction(["entries", "contents"]);
  const entry = await awaitRequest(transaction.objectStore("entries").get(key));
  const bytes =
    entry && (await awaitRequest(transaction.objectStore("contents").get(entry.contentId)));
  database.close();
  return new Response(bytes, { status: bytes ? 200 : 404 });
}

self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("message", (event) => event.waitUntil(self.clients.claim()));
self.addEventListener("fetch", (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(URL_PREFIX)) {
    event.respondWith(serveFile(decodeURI(pathname.slice(URL_PREFIX.length))));
  }
});
