import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../network';
import { deleteIfExists, getFile, prepareDestination } from './files';

// The default iOS background session waits for a connection instead of failing.
const SESSION_TYPE = 'foreground';

// A download with a non-2xx status rejects, and only the error message holds the status.
const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

function calculateFraction(byteCount: number, totalByteCount: number): number {
  return totalByteCount > 0 ? byteCount / totalByteCount : 0;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The download was aborted')), { once: true });
  });
}

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, path, signal, onProgress, encoding, mimeType }) {
    const bodyOptions =
      encoding === 'multipart'
        ? { uploadType: UploadType.MULTIPART, fieldName: 'file', mimeType, headers }
        : { uploadType: UploadType.BINARY_CONTENT, headers: { ...headers, 'Content-Type': mimeType } };
    const { status, body } = await getFile(path).upload(url, {
      ...bodyOptions,
      sessionType: SESSION_TYPE,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(calculateFraction(bytesSent, totalBytes)),
    });
    return { status, body };
  },

  async downloadFile({ url, headers, path, signal, onProgress }) {
    const destination = prepareDestination(path);
    const task = File.createDownloadTask(url, destination, {
      headers,
      sessionType: SESSION_TYPE,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(calculateFraction(bytesWritten, totalBytes)),
    });
    try {
      // On Android, a download that is aborted between two reads never settles.
      await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
      return { status: 200 };
    } catch (error) {
      // Android writes directly to `destination`, so a failure can leave a partial file.
      deleteIfExists(destination);
      const statusMatch = HTTP_STATUS_PATTERN.exec(String(error));
      if (!statusMatch) {
        throw error;
      }
      return { status: Number(statusMatch[1]) };
    }
  },
};
