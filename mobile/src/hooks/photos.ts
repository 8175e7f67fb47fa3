import { usePreventRemove } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';
import { usePermission } from './usePermission';
import { useAdapters } from './useServices';
import { useSessionState } from './useSessionState';
import { useToast } from './useToast';
import type { PickedImage } from '../adapters/photos';
import { type PhotoSource, pickImages, recoverPickedImages } from '../services/photoPicker';
import { importPhoto } from '../services/photos';
import type { PhotoSize } from '../types/api';
import type { AnyPhoto, LocalPhoto } from '../types/photo';
import { type PhotoMetadata, readPhotoMetadata } from '../utils/exif';

const IMPORT_MUTATION_KEY = ['photoImport'];

export function usePhotoSource(photo: AnyPhoto, size: PhotoSize): ImageSource {
  const { configuration, files } = useAdapters();
  const { token } = useSessionState();
  const path = 'path' in photo ? photo.path : null;
  const url = `${configuration.apiUrl}/photos/${photo.id}?size=${size}`;
  return useMemo(
    () => (path ? { uri: files.getUri(path) } : { uri: url, headers: { Authorization: `Bearer ${token}` } }),
    [files, path, token, url],
  );
}

/** True while picked photos are being re-encoded. A form that is saved meanwhile would lack them. */
export function useIsImportingPhotos(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}

export interface PhotoPickerOptions {
  /** Identifies the form across restarts of the app. */
  formId: string;
  remainingCount: number;
  /** Called once for each photo, whose file lasts until the app restarts unless it is passed to `persistPhoto`. */
  onAdd(photo: LocalPhoto): Promise<void> | void;
  /** Called for photos from the library only: a camera photo's time and position are the current ones. */
  onMetadata?(metadata: PhotoMetadata[]): void;
}

interface PhotoPicker {
  isDenied: Record<PhotoSource, boolean>;
  isImporting: boolean;
  addPhotos(source: PhotoSource): void;
}

export function usePhotoPicker({ formId, remainingCount, onAdd, onMetadata }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const account = useAccount();
  const { showError, showFailure } = useToast();
  const permissions = { camera: usePermission('camera'), photoLibrary: usePermission('photoLibrary') };
  const isPickerOpen = useRef(false);

  // One at a time, because a decoded photo takes tens of megabytes.
  async function importImages(images: PickedImage[]): Promise<void> {
    for (const { uri } of images.slice(0, remainingCount)) {
      await importPhoto(account, uri)
        .then(onAdd)
        .catch(() => showFailure(t('errors.invalid_image')));
    }
    // Recovered images can exceed the limit, because a restart discards the removals of an unsaved edit.
    if (images.length > remainingCount) {
      showFailure(t('errors.photo_limit_reached'));
    }
  }
  const photoImport = useMutation({ mutationKey: IMPORT_MUTATION_KEY, mutationFn: importImages });
  // A form that closed now would never receive the photos.
  usePreventRemove(photoImport.isPending, () => showFailure(t('photos.stillImporting')));

  async function openPicker(source: PhotoSource): Promise<void> {
    if (await permissions[source].requestPermission()) {
      const images = await pickImages(account, { formId, source, maxCount: remainingCount });
      photoImport.mutate(images);
      if (source === 'photoLibrary' && images.length > 0) {
        onMetadata?.(images.map(({ exif }) => readPhotoMetadata(exif)));
      }
    }
  }

  function addPhotos(source: PhotoSource): void {
    if (!isPickerOpen.current) {
      isPickerOpen.current = true;
      openPicker(source)
        .catch(showError)
        .finally(() => (isPickerOpen.current = false));
    }
  }

  const importRecoveredImages = useEffectEvent(async () => {
    const images = await recoverPickedImages(account, formId);
    if (images.length > 0) {
      photoImport.mutate(images);
    }
  });
  useEffect(() => void importRecoveredImages().catch(showError), [showError]);

  return {
    isDenied: {
      camera: permissions.camera.status === 'denied',
      photoLibrary: permissions.photoLibrary.status === 'denied',
    },
    isImporting: photoImport.isPending,
    addPhotos,
  };
}
