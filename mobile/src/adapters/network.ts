import type { FilePath } from './storage';
import type { Unsubscribe } from '../types/unsubscribe';

export interface NetworkMonitor {
  /** Calls `listener` with the current state, and again on each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: FilePath;
  signal: AbortSignal;
  /** Called whenever bytes move. `fraction` is from 0 to 1, and 0 while the total size is unknown. */
  onProgress(fraction: number): void;
}

export interface UploadRequest extends TransferRequest {
  /** `multipart` sends the file as the part `file`; `binary` sends it as the whole body. */
  encoding: 'multipart' | 'binary';
  mimeType: string;
}

/** Streams files to and from the server. Both methods resolve for any HTTP status, and reject when no response arrives. */
export interface FileTransfer {
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Leaves a file at `request.path` only for a 2xx status. */
  downloadFile(request: TransferRequest): Promise<{ status: number }>;
}
