import type { FileService } from '../../src/services';
import type { Faults } from './faults';

/** Resolves once public/storage-worker.js serves this page's /storage/ requests. */
export async function startStorageWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve, { once: true }),
  );
  await serviceWorker.register('/storage-worker.js');
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

async function openParentDirectory(
  path: string,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const directoryNames = path.split('/');
  const name = directoryNames.pop() ?? '';
  let directory = await navigator.storage.getDirectory();
  for (const directoryName of directoryNames) {
    directory = await directory.getDirectoryHandle(directoryName, { create: true });
  }
  return { directory, name };
}

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

async function deleteEntry(path: string): Promise<void> {
  const { directory, name } = await openParentDirectory(path);
  await directory.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
}

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Reading ${uri} failed with status ${response.status}`);
  return response.blob();
}

/** Lists the files below `directoryPath`, relative to it. */
export async function listStoredFiles(directoryPath: string): Promise<string[]> {
  const { directory } = await openParentDirectory(`${directoryPath}/`);
  const paths: string[] = [];
  for await (const { kind, name } of directory.values()) {
    if (kind === 'file') paths.push(name);
    else
      for (const path of await listStoredFiles(`${directoryPath}/${name}`))
        paths.push(`${name}/${path}`);
  }
  return paths.sort();
}

/** Stores files in the origin private file system. Temporary files are object URLs. */
export function createFileService(storageName: string, faults: Faults): FileService {
  return {
    getUri: (path) => `${window.location.origin}/storage/${storageName}/${path}`,
    async hasFile(path) {
      const { directory, name } = await openParentDirectory(`${storageName}/${path}`);
      return (await directory.getFileHandle(name).catch(ignoreNotFound)) !== undefined;
    },
    async writeFile(path, bytes) {
      if (faults.remainingWrites === 0)
        throw new DOMException(`Cannot write ${path}`, 'QuotaExceededError');
      faults.remainingWrites -= 1;
      const { directory, name } = await openParentDirectory(`${storageName}/${path}`);
      const handle = await directory.getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(bytes.slice());
      await stream.close();
    },
    deleteFile: (path) => deleteEntry(`${storageName}/${path}`),
    deleteAllFiles: () => deleteEntry(storageName),
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    async inspectFile(uri, headerLength) {
      const blob = await readBlob(uri);
      return {
        byteSize: blob.size,
        header: new Uint8Array(await blob.slice(0, headerLength).arrayBuffer()),
      };
    },
    writeTemporaryFile: async (_fileName, bytes) => URL.createObjectURL(new Blob([bytes.slice()])),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  };
}
