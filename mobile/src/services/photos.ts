import type { AccountData } from './account';
import { getAuthOptions } from './accountAuth';
import { ignoreNotFound } from './apiError';
import type { Photo } from '../types/api';
import { deletePhoto } from '../types/api/sdk.gen';
import type { LocalPhoto } from '../types/photo';

/** Large enough to read a plate across a junction. */
const ENCODING_OPTIONS = { maxEdgePx: 2560, quality: 0.85 };

/** Holds the photos of open forms. The cache would not do: it is cleared when a token expires under an open form. */
const STAGING_DIRECTORY = 'stagedPhotos';

/**
 * Re-encodes a picked image into the staging directory, upright and without metadata.
 * The picker's copy still has the metadata, so it is deleted.
 */
export async function importPhoto({ adapters, storage }: AccountData, sourceUri: string): Promise<LocalPhoto> {
  const { cryptography, files, imageEncoder } = adapters;
  const id = cryptography.createUuid();
  try {
    const { uri, width, height } = await imageEncoder.encodeJpeg(sourceUri, ENCODING_OPTIONS);
    const path = storage.getDocumentPath(`${STAGING_DIRECTORY}/${id}.jpg`);
    await files.importFile(uri, path);
    return { id, path, width, height };
  } finally {
    const originalPath = storage.getCachePath(`photos/${id}.original`);
    await files.importFile(sourceUri, originalPath);
    await files.deleteFile(originalPath);
  }
}

/** Deletes the photos that closed forms have left behind. No form may be open. */
export function deleteStagedPhotos({ adapters, storage }: AccountData): Promise<void> {
  return adapters.files.deleteDirectory(storage.getDocumentPath(STAGING_DIRECTORY));
}

/** Moves `photo` out of the staging directory, so that it survives a restart. */
export async function persistPhoto({ adapters, storage }: AccountData, photo: LocalPhoto): Promise<LocalPhoto> {
  const path = storage.getDocumentPath(`photos/${photo.id}.jpg`);
  await adapters.files.importFile(adapters.files.getUri(photo.path), path);
  return { ...photo, path };
}

interface PhotoUploadOptions {
  route: string;
  photo: LocalPhoto;
  onProgress?(fraction: number): void;
}

/** Safe to repeat: the server stores `photo` once. */
export function uploadPhoto(account: AccountData, { route, photo, onProgress }: PhotoUploadOptions): Promise<Photo> {
  return account.transferClient.uploadFile({
    route,
    path: photo.path,
    encoding: 'multipart',
    mimeType: 'image/jpeg',
    idempotencyKey: photo.id,
    onProgress,
  });
}

export async function deleteUploadedPhoto(account: AccountData, photoId: string): Promise<void> {
  await deletePhoto({ path: { id: photoId }, ...getAuthOptions(account) }).catch(ignoreNotFound);
}
