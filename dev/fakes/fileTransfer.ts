import type { FileTransfer, TransferRequest, UploadRequest } from '@sightline/mobile/src/adapters/network';
import type { FileStore } from '@sightline/mobile/src/adapters/storage';

import type { FakeNetworkMonitor } from './network';

interface FakeUpload extends UploadRequest {
  content: Uint8Array;
}

/** Simulates the server. It throws for a request that gets no response. */
type Handler<Request, Response> = (request: Request) => Response | Promise<Response>;

export interface FakeFileTransfer extends FileTransfer {
  handleUpload: Handler<FakeUpload, { status: number; body: string }>;
  handleDownload: Handler<TransferRequest, { status: number; content: Uint8Array | string }>;
  /** Every upload that reached `handleUpload`. */
  uploads: FakeUpload[];
}

export function createFakeFileTransfer(files: FileStore, network: FakeNetworkMonitor): FakeFileTransfer {
  function sendRequest<Response>(request: TransferRequest, getResponse: () => Promise<Response>): Promise<Response> {
    return new Promise((resolve, reject) => {
      const abortError = new Error(`The request to ${request.url} was aborted`);
      if (request.signal.aborted) {
        throw abortError;
      }
      if (!network.isConnected()) {
        throw new Error(`The request to ${request.url} failed: no connection`);
      }
      request.signal.addEventListener('abort', () => reject(abortError));
      getResponse().then(resolve, reject);
    });
  }

  const fileTransfer: FakeFileTransfer = {
    handleUpload: rejectUnhandledRequest,
    handleDownload: rejectUnhandledRequest,
    uploads: [],
    async uploadFile(request) {
      const upload = { ...request, content: await files.readBytes(request.path) };
      const response = await sendRequest(request, async () => {
        fileTransfer.uploads.push(upload);
        return fileTransfer.handleUpload(upload);
      });
      request.onProgress(1);
      return response;
    },
    async downloadFile(request) {
      const { status, content } = await sendRequest(request, async () => fileTransfer.handleDownload(request));
      request.onProgress(1);
      if (status >= 200 && status < 300) {
        await files.writeFile(request.path, content);
      }
      return { status };
    },
  };
  return fileTransfer;
}

function rejectUnhandledRequest(request: TransferRequest): never {
  throw new Error(`No handler for ${request.url}: set fileTransfer.handleUpload or fileTransfer.handleDownload`);
}
