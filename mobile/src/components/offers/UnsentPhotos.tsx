import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementPhotos } from '../../hooks/useStatementPhotos';
import { getErrorMessage } from '../../services/apiError';
import { PhotoGallery } from '../photos/PhotoGallery';
import { TileProgressBar } from '../ui/TileProgressBar';
import { TitledCard } from '../ui/TitledCard';

/** The photos of a sent statement that are still uploading, or have failed. */
export function UnsentPhotos({ photos }: { photos: StatementPhotos }): ReactNode {
  const { t } = useTranslation();
  const { isUploading, unsentPhotos, uploadError, uploadProgress } = photos;
  const count = unsentPhotos.length;
  if (count === 0) {
    return null;
  }
  if (!isUploading) {
    return (
      <TitledCard
        icon="alert-circle"
        tone="warning"
        title={t('offers.photos.failed', { count })}
        subtitle={uploadError ? getErrorMessage(uploadError, t) : undefined}
      >
        <PhotoGallery photos={unsentPhotos} />
      </TitledCard>
    );
  }
  return (
    <TitledCard icon="cloud-upload" title={t('offers.photos.sending', { count })}>
      <PhotoGallery
        photos={unsentPhotos}
        renderOverlay={({ id }) => <TileProgressBar fraction={uploadProgress[id] ?? 0} />}
      />
    </TitledCard>
  );
}
