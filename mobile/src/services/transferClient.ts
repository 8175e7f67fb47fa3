import { ApiError, createResponseError } from './apiError';
import type { DeviceAdapters } from '../adapters/deviceAdapters';
import type { TransferRequest, UploadRequest } from '../adapters/network';
import type { FilePath } from '../adapters/storage';

/** Measured from the last progress event, so a large file on a slow connection is not cut off. */
const INACTIVITY_TIMEOUT_MS = 60_000;

interface TransferOptions {
  /** The path and query, such as `/photos/123`. */
  route: string;
  path: FilePath;
  onProgress?(fraction: number): void;
}

interface UploadOptions extends TransferOptions, Pick<UploadRequest, 'encoding' | 'mimeType'> {
  idempotencyKey: string;
}

/** Moves files to and from the API without loading them into JavaScript. Both methods reject with `ApiError`. */
export interface TransferClient {
  uploadFile<Result>(options: UploadOptions): Promise<Result>;
  downloadFile(options: TransferOptions): Promise<void>;
}

interface TransferClientOptions {
  adapters: DeviceAdapters;
  getToken(): string | null;
  onUnauthenticated(token: string): void;
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createTransferClient({ adapters, getToken, onUnauthenticated }: TransferClientOptions): TransferClient {
  async function runTransfer(
    { route, path, onProgress }: TransferOptions,
    sendRequest: (request: TransferRequest) => Promise<{ status: number; body?: string }>,
  ): Promise<unknown> {
    const token = getToken();
    if (!token) {
      throw new ApiError('unauthenticated', 401);
    }

    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), INACTIVITY_TIMEOUT_MS);
    }

    restartTimer();
    const { status, body = '' } = await sendRequest({
      url: adapters.configuration.apiUrl + route,
      headers: { Authorization: `Bearer ${token}` },
      path,
      signal: controller.signal,
      onProgress(fraction) {
        restartTimer();
        onProgress?.(fraction);
      },
    })
      .catch(() => Promise.reject(new ApiError(controller.signal.aborted ? 'timeout' : 'network')))
      .finally(() => clearTimeout(timer));

    if (status === 401) {
      onUnauthenticated(token);
    }
    if (status >= 300) {
      throw createResponseError(status, parseBody(body));
    }
    return parseBody(body);
  }

  return {
    async uploadFile<Result>({ encoding, mimeType, idempotencyKey, ...options }: UploadOptions) {
      const body = await runTransfer(options, (request) => {
        const headers = { ...request.headers, 'Idempotency-Key': idempotencyKey };
        return adapters.fileTransfer.uploadFile({ ...request, headers, encoding, mimeType });
      });
      // A 2xx response without JSON comes from something other than the API, so the file is not stored.
      if (body === null) {
        throw new ApiError('network');
      }
      return body as Result;
    },

    async downloadFile(options) {
      await runTransfer(options, (request) => adapters.fileTransfer.downloadFile(request));
    },
  };
}
