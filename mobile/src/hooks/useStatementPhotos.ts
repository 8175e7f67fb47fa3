import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from './useAccount';
import { uploadPhoto } from '../services/photos';
import { invalidateQueries } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { LocalPhoto } from '../types/photo';

export interface StatementPhotos {
  /** A photo leaves this list as soon as the server has it. */
  unsentPhotos: LocalPhoto[];
  isUploading: boolean;
  /** From 0 to 1, by photo id. */
  uploadProgress: Record<string, number>;
  uploadError: Error | null;
  addPhoto(photo: LocalPhoto): void;
  removePhoto(photo: LocalPhoto): void;
  uploadPhotos(offerId: string): void;
}

export function useStatementPhotos(): StatementPhotos {
  const account = useAccount();
  const [unsentPhotos, setUnsentPhotos] = useState<LocalPhoto[]>([]);
  const [uploadProgress, setUploadProgress] = useState<Record<string, number>>({});

  function removePhoto(photo: LocalPhoto): void {
    setUnsentPhotos((photos) => photos.filter(({ id }) => id !== photo.id));
  }

  async function sendPhoto(offerId: string, photo: LocalPhoto): Promise<void> {
    const onProgress = (fraction: number): void => setUploadProgress((all) => ({ ...all, [photo.id]: fraction }));
    onProgress(0);
    await uploadPhoto(account, { route: `/offers/${offerId}/photos`, photo, onProgress });
    removePhoto(photo);
  }

  const upload = useMutation({
    async mutationFn(offerId: string) {
      const uploads = unsentPhotos.map((photo) => sendPhoto(offerId, photo));
      // A failure is reported only after the other uploads have ended, so that a retry never overlaps them.
      await Promise.allSettled(uploads);
      await Promise.all(uploads);
    },
    onSettled: () => void invalidateQueries(account.queryClient, [queryKeys.offers]),
  });

  return {
    unsentPhotos,
    isUploading: upload.isPending,
    uploadProgress,
    uploadError: upload.error,
    addPhoto: (photo) => setUnsentPhotos((photos) => [...photos, photo]),
    removePhoto,
    uploadPhotos: upload.mutate,
  };
}
