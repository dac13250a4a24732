// The part of expo-file-system that src/device uses, on Node's file system. Like the native
// module, it throws when it creates an existing file or deletes a missing one.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

function joinUri(base, ...segments) {
  return pathToFileURL(path.join(fileURLToPath(base.uri ?? base), ...segments)).href;
}

class Entry {
  constructor(...segments) {
    this.path = path.resolve(fileURLToPath(joinUri(...segments)));
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Directory(this, '..');
  }
  info() {
    return { modificationTime: fs.statSync(this.path).mtimeMs };
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class Directory extends Entry {
  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }
  create({ intermediates }) {
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) =>
        entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name),
      );
  }
}

export class File extends Entry {
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get size() {
    return fs.statSync(this.path).size;
  }
  create(options) {
    this.parentDirectory.create(options);
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }
  async move(destination) {
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export function createFileSystemModule(documentDirectory, cacheDirectory) {
  const Paths = {
    document: new Directory(pathToFileURL(documentDirectory).href),
    cache: new Directory(pathToFileURL(cacheDirectory).href),
    join: joinUri,
  };
  return { Directory, File, Paths };
}
