export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStore extends SecureStore {
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * A path relative to the durable document directory or to the evictable cache directory.
 * Persist paths, never URIs: the iOS container's absolute path changes with each app update.
 */
export type FilePath = `${'document' | 'cache'}/${string}`;

/** Every write creates missing parent directories and replaces an existing file. */
export interface FileStore {
  /** Returns a URI that image, audio and sharing APIs can open during this run of the app. */
  getUri(path: FilePath): string;
  /** Moves the temporary file at `sourceUri`, which another adapter produced, to `path`. */
  importFile(sourceUri: string, path: FilePath): Promise<void>;
  /** Returns the size in bytes, or null if no file exists at `path`. */
  getSize(path: FilePath): Promise<number | null>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  readBase64(path: FilePath): Promise<string>;
  readText(path: FilePath): Promise<string>;
  writeFile(path: FilePath, content: Uint8Array | string): Promise<void>;
  /** Does nothing if no file exists at `path`. */
  deleteFile(path: FilePath): Promise<void>;
  /** Deletes recursively. Does nothing if no directory exists at `path`. */
  deleteDirectory(path: FilePath): Promise<void>;
  /** Deletes the temporary files that other adapters produced and that were never imported, even those in use. */
  deleteTemporaryFiles(): Promise<void>;
}
