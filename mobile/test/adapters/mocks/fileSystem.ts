/** An in-memory expo-file-system that throws wherever its Swift and Kotlin implementations do. */
const ROOT_URIS = { container: 'file:///app', document: 'file:///app/Documents', cache: 'file:///app/Caches' };

export const contentByUri = new Map();
const modificationTimeByUri = new Map();
const directoryUris = new Set();

export function resetFileSystem() {
  contentByUri.clear();
  directoryUris.clear();
  Object.values(ROOT_URIS).forEach((uri) => directoryUris.add(uri));
}

function assertExists(entry) {
  if (!entry.exists) {
    throw new Error(`${entry.uri} does not exist`);
  }
}

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }

  list() {
    assertExists(this);
    const entries = [
      ...[...directoryUris].map((uri) => new Directory(uri)),
      ...[...contentByUri.keys()].map((uri) => new File(uri)),
    ];
    return entries.filter(({ parentDirectory }) => parentDirectory.uri === this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && idempotent) {
      return;
    }
    if (this.exists) {
      throw new Error(`${this.uri} already exists`);
    }
    if (intermediates) {
      this.parentDirectory.create({ intermediates, idempotent: true });
    }
    assertExists(this.parentDirectory);
    directoryUris.add(this.uri);
  }

  delete() {
    assertExists(this);
    for (const collection of [contentByUri, directoryUris]) {
      const descendantUris = [...collection.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
      descendantUris.forEach((uri) => collection.delete(uri));
    }
  }
}

export const upload = jest.fn();
export const download = jest.fn();

export class File extends Entry {
  static createDownloadTask(url, destination, options) {
    return { downloadAsync: () => download({ url, destination, ...options }) };
  }

  get exists() {
    return contentByUri.has(this.uri);
  }

  get size() {
    return contentByUri.get(this.uri)?.length ?? null;
  }

  get lastModified() {
    return modificationTimeByUri.get(this.uri) ?? null;
  }

  async bytes() {
    assertExists(this);
    return new Uint8Array(contentByUri.get(this.uri));
  }

  async base64() {
    return Buffer.from(await this.bytes()).toString('base64');
  }

  async text() {
    return Buffer.from(await this.bytes()).toString();
  }

  write(content) {
    assertExists(this.parentDirectory);
    contentByUri.set(this.uri, Buffer.from(content));
    modificationTimeByUri.set(this.uri, Date.now());
  }

  delete() {
    assertExists(this);
    contentByUri.delete(this.uri);
  }

  async move(destination, { overwrite } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    destination.write(await this.bytes());
    this.delete();
    this.uri = destination.uri;
  }

  upload(url, options) {
    return upload({ url, sourceUri: this.uri, ...options });
  }
}

/** Writes a file as a native library does. */
export function createFile(uri, content = 'content') {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(content);
}

export const Paths = { document: new Directory(ROOT_URIS.document), cache: new Directory(ROOT_URIS.cache) };
export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
