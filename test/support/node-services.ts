import Database from 'libsql';
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join, relative } from 'node:path';
import sharp from 'sharp';
import type { StoreServices } from '../../src/data/store';
import type { FileService, ImageService, SqlConnection } from '../../src/services';

function prepareQuery(database, sql: string) {
  const statement = database.prepare(sql);
  if (statement.columns().length > 0) return (parameters) => statement.raw(true).all(parameters);
  return (parameters) => {
    statement.run(parameters);
    return [];
  };
}

function openNodeConnection(path: string): SqlConnection {
  const database = new Database(path);
  // Matches expo-sqlite, where foreign keys are off until the app turns them on.
  database.exec('pragma foreign_keys = off');
  const queriesBySql = new Map();
  return {
    execute: async (sql) => void database.exec(sql),
    async query(sql, parameters) {
      // Many pragmas take effect when they are prepared, so they cannot be reused.
      if (sql.startsWith('pragma') || !queriesBySql.has(sql)) {
        queriesBySql.set(sql, prepareQuery(database, sql));
      }
      return queriesBySql.get(sql)(parameters);
    },
    async close() {
      queriesBySql.clear();
      database.close();
    },
  };
}

export function listFiles(directory: string) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

/** A URI is an absolute file path here. */
function createFileService(rootDirectory: string): FileService {
  const getUri = (path: string) => join(rootDirectory, 'storage', path);

  async function writeTemporaryFile(fileName: string, bytes: Uint8Array) {
    const uri = join(rootDirectory, 'temporary', `${randomUUID()}-${fileName}`);
    fs.mkdirSync(dirname(uri), { recursive: true });
    fs.writeFileSync(uri, bytes);
    return uri;
  }

  return {
    getUri,
    writeTemporaryFile,
    hasFile: async (path) => fs.existsSync(getUri(path)),
    async writeFile(path, bytes) {
      fs.mkdirSync(dirname(getUri(path)), { recursive: true });
      fs.renameSync(await writeTemporaryFile('partial', bytes), getUri(path));
    },
    deleteFile: async (path) => fs.rmSync(getUri(path), { force: true }),
    async deleteAllFiles() {
      for (const name of ['storage', 'temporary']) {
        fs.rmSync(join(rootDirectory, name), { recursive: true, force: true });
      }
    },
    readBytes: async (uri) => fs.readFileSync(uri),
    inspectFile: async (uri, headerLength) => ({
      byteSize: fs.statSync(uri).size,
      header: fs.readFileSync(uri).subarray(0, headerLength),
    }),
    deleteTemporaryFile: async (uri) => fs.rmSync(uri, { force: true }),
  };
}

function createImageService(files: FileService): ImageService {
  return {
    async openImage(uri) {
      const decodePixels = (image) => image.raw().toBuffer({ resolveWithObject: true });
      let pixels = await decodePixels(sharp(fs.readFileSync(uri)).autoOrient());
      const pendingSteps = [];
      const openPixels = () =>
        sharp(pixels.data, { raw: { ...pixels.info, premultiplied: false } });
      return {
        originalSize: { width: pixels.info.width, height: pixels.info.height },
        rotate: (degrees) => pendingSteps.push((image) => image.rotate(degrees)),
        resize: (size) => pendingSteps.push((image) => image.resize({ ...size, fit: 'fill' })),
        async encode(format, quality) {
          for (const applyStep of pendingSteps.splice(0))
            pixels = await decodePixels(applyStep(openPixels()));
          const output =
            format === 'png' ? openPixels().png() : openPixels().jpeg({ quality: quality * 100 });
          return files.writeTemporaryFile(`image.${format}`, await output.toBuffer());
        },
        release() {},
      };
    },
    readAlphaChannel: (image) => sharp(image).ensureAlpha().extractChannel(3).raw().toBuffer(),
    async clearCaches() {},
  };
}

/** Real SQLite, real files and real image codecs, all below `rootDirectory`. */
export function createNodeServices(rootDirectory: string): StoreServices {
  const files = createFileService(rootDirectory);
  let currentTime = Date.parse('2027-01-08T12:00:00Z');
  return {
    openDatabase: async () => openNodeConnection(join(rootDirectory, 'collection.db')),
    files,
    images: createImageService(files),
    // Each reading is one second later, so that creation order is deterministic.
    clock: { getCurrentTime: () => new Date((currentTime += 1000)) },
  };
}
