import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { PhotoSuggestion } from './PhotoSuggestion';
import { useExistingMedia, useReportFormContext, userInputOptions } from '../../hooks/reportForm';
import { useAccount } from '../../hooks/useAccount';
import { persistPhoto } from '../../services/photos';
import type { Report } from '../../types/api';
import type { AnyPhoto, LocalPhoto } from '../../types/photo';
import type { PhotoMetadata } from '../../utils/exif';
import { MAX_PHOTOS_PER_REPORT } from '../../utils/reportValidation';
import { PhotoField } from '../photos/PhotoField';

interface ReportPhotoFieldProps {
  formId: string;
  report?: Report;
}

export function ReportPhotoField({ formId, report }: ReportPhotoFieldProps): ReactNode {
  const account = useAccount();
  const { control, getValues, setValue } = useReportFormContext();
  const { photos: uploadedPhotos, uploads, removeMedia } = useExistingMedia(report);
  const addedPhotos = useWatch({ control, name: 'photos' });
  const isAdded = (photoId: string): boolean => addedPhotos.some(({ id }) => id === photoId);
  // Saving queues the added photos just before the form closes.
  const queuedPhotos = uploads.flatMap((upload) =>
    upload.kind === 'photo' && !isAdded(upload.id) ? [upload.photo] : [],
  );
  const [metadata, setMetadata] = useState<PhotoMetadata[]>([]);

  async function addPhoto(stagedPhoto: LocalPhoto): Promise<void> {
    // A draft outlives the app's process. An edit persists its photos only when it is saved.
    const photo = report ? stagedPhoto : await persistPhoto(account, stagedPhoto);
    setValue('photos', [...getValues('photos'), photo], userInputOptions);
  }

  function removePhoto({ id }: AnyPhoto): void {
    setMetadata([]);
    if (isAdded(id)) {
      setValue(
        'photos',
        addedPhotos.filter((photo) => photo.id !== id),
        userInputOptions,
      );
    } else {
      removeMedia(id);
    }
  }

  return (
    <>
      <PhotoField
        formId={formId}
        photos={[...uploadedPhotos, ...queuedPhotos, ...addedPhotos]}
        maxCount={MAX_PHOTOS_PER_REPORT}
        onAdd={addPhoto}
        onRemove={removePhoto}
        onMetadata={setMetadata}
      />
      <PhotoSuggestion metadata={metadata} onClose={() => setMetadata([])} />
    </>
  );
}
