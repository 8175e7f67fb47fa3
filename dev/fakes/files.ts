import type { FilePath, FileStore } from '@sightline/mobile/src/adapters/storage';

const TEMPORARY_DIRECTORY = 'cache/temporary';

export type FileContent = Uint8Array<ArrayBuffer>;

/** Holds the files of a `FakeFileStore`. */
export interface FileBackend {
  contents: Map<FilePath, FileContent>;
  getUri(path: FilePath): string;
  /** Called after the entry of `contents` at `path` was written or deleted. */
  persistEntry?(path: FilePath): Promise<void>;
}

export interface FakeFileStore extends FileStore {
  contents: Map<FilePath, FileContent>;
  /** Writes a file under `cache/temporary/`, as a native library does, and returns its URI. */
  createTemporaryFile(content: Uint8Array | string, extension: string): string;
  /** Throws if no file exists at `uri`. */
  readUri(uri: string): FileContent;
}

export function createMemoryFileBackend(): FileBackend {
  return { contents: new Map(), getUri: (path) => `file:///${path}` };
}

export function createFakeFileStore(backend: FileBackend): FakeFileStore {
  const { contents } = backend;

  function findPath(uri: string): FilePath {
    const path = [...contents.keys()].find((candidate) => backend.getUri(candidate) === uri);
    if (!path) {
      throw new Error(`No file exists at URI ${uri}`);
    }
    return path;
  }

  function readFile(path: FilePath): FileContent {
    const content = contents.get(path);
    if (!content) {
      throw new Error(`No file exists at path ${path}`);
    }
    return content.slice();
  }

  async function writeFile(path: FilePath, content: Uint8Array | string): Promise<void> {
    contents.set(path, copyBytes(content));
    await backend.persistEntry?.(path);
  }

  async function deleteFile(path: FilePath): Promise<void> {
    contents.delete(path);
    await backend.persistEntry?.(path);
  }

  async function deleteDirectory(path: FilePath): Promise<void> {
    await Promise.all([...contents.keys()].filter((candidate) => candidate.startsWith(`${path}/`)).map(deleteFile));
  }

  return {
    contents,
    writeFile,
    deleteFile,
    deleteDirectory,
    deleteTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY),
    getUri: (path) => backend.getUri(path),
    getSize: async (path) => contents.get(path)?.length ?? null,
    readUri: (uri) => readFile(findPath(uri)),
    readBytes: async (path) => readFile(path),
    readText: async (path) => new TextDecoder().decode(readFile(path)),
    readBase64: async (path) => btoa(Array.from(readFile(path), (byte) => String.fromCharCode(byte)).join('')),
    createTemporaryFile(content, extension) {
      const path: FilePath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.${extension}`;
      contents.set(path, copyBytes(content));
      return backend.getUri(path);
    },
    async importFile(sourceUri, path) {
      const sourcePath = findPath(sourceUri);
      const content = readFile(sourcePath);
      await Promise.all([deleteFile(sourcePath), writeFile(path, content)]);
    },
  };
}

function copyBytes(content: Uint8Array | string): FileContent {
  return new Uint8Array(typeof content === 'string' ? new TextEncoder().encode(content) : content);
}
