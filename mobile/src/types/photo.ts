import type { ReceivedPhoto } from './api';
import type { ImageSize } from '../adapters/photos';
import type { FilePath } from '../adapters/storage';

/** An upright JPEG without metadata that is not on the server yet. */
export interface LocalPhoto extends ImageSize {
  /** Also the idempotency key of its upload. */
  id: string;
  path: FilePath;
}

export type AnyPhoto = LocalPhoto | ReceivedPhoto;
