// Serves the origin private file system under /storage/, so that a stored file has a stable URI,
// as it has on a phone.
const URL_PREFIX = `${self.location.origin}/storage/`;

async function readStoredFile(path) {
  const directoryNames = path.split('/');
  const fileName = directoryNames.pop();
  try {
    let directory = await navigator.storage.getDirectory();
    for (const name of directoryNames) directory = await directory.getDirectoryHandle(name);
    const handle = await directory.getFileHandle(fileName);
    return new Response(await handle.getFile());
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { url } = event.request;
  if (url.startsWith(URL_PREFIX)) event.respondWith(readStoredFile(url.slice(URL_PREFIX.length)));
});
