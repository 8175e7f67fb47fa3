import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath, FileStore } from '../storage';

function resolvePath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'document' ? Paths.document : Paths.cache, ...segments];
}

export function getFile(path: FilePath): File {
  return new File(...resolvePath(path));
}

/** Returns the file at `path`, after creating its parent directories. */
export function prepareDestination(path: FilePath): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const files: FileStore = {
  getUri: (path) => getFile(path).uri,
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareDestination(path), { overwrite: true }),
  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  readBytes: (path) => getFile(path).bytes(),
  readBase64: (path) => getFile(path).base64(),
  readText: (path) => getFile(path).text(),
  writeFile: async (path, content) => prepareDestination(path).write(content),
  deleteFile: async (path) => deleteIfExists(getFile(path)),
  deleteDirectory: async (path) => deleteIfExists(new Directory(...resolvePath(path))),
};
