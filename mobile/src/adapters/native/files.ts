import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath, FileStore } from '../storage';

/** Where the Expo modules write inside the cache directory. The rest of that directory holds loaded fonts. */
const LIBRARY_DIRECTORY_NAMES = ['Audio', 'ExpoAudio', 'ImageManipulator', 'ImagePicker', 'Print', 'uploads'];
/** The output of the speech recognizer and of the compressor, which use no subdirectory. */
const AUDIO_FILE_PATTERN = /\.(wav|pcm|mp3|m4a)$/;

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

export function listFiles(directory: Directory, namePattern: RegExp): File[] {
  const entries = directory.exists ? directory.list() : [];
  return entries.filter((entry) => entry instanceof File).filter(({ name }) => namePattern.test(name));
}

function listTemporaryEntries(): (File | Directory)[] {
  const iosTemporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  return [
    ...LIBRARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    ...listFiles(Paths.cache, AUDIO_FILE_PATTERN),
    ...listFiles(iosTemporaryDirectory, AUDIO_FILE_PATTERN),
  ];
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
  deleteTemporaryFiles: async () => listTemporaryEntries().forEach(deleteIfExists),
};
