import type { FileTransfer, TransferRequest } from '@sightline/mobile/src/adapters/network';
import type { FileStore } from '@sightline/mobile/src/adapters/storage';
import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';

export function createXhrFileTransfer(files: FileStore): FileTransfer {
  return {
    async uploadFile(request) {
      const file = new Blob([(await files.readBytes(request.path)).slice()], { type: request.mimeType });
      const config = buildRequestConfig(request, 'text');
      const response =
        request.encoding === 'multipart'
          ? await axios.postForm<string>(request.url, { file }, config)
          : await axios.post<string>(request.url, file, {
              ...config,
              headers: { 'Content-Type': request.mimeType, ...request.headers },
            });
      return { status: response.status, body: response.data };
    },
    async downloadFile(request) {
      const { status, data } = await axios.get<ArrayBuffer>(request.url, buildRequestConfig(request, 'arraybuffer'));
      if (status >= 200 && status < 300) {
        await files.writeFile(request.path, new Uint8Array(data));
      }
      return { status };
    },
  };
}

function buildRequestConfig(request: TransferRequest, responseType: 'text' | 'arraybuffer'): AxiosRequestConfig {
  const reportProgress = ({ progress = 0 }: AxiosProgressEvent): void => request.onProgress(progress);
  return {
    headers: request.headers,
    signal: request.signal,
    responseType,
    validateStatus: null,
    onUploadProgress: reportProgress,
    onDownloadProgress: reportProgress,
  };
}
