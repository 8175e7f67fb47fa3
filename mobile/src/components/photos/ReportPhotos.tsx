import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGallery } from './PhotoGallery';
import { PhotoUploadBadge } from './PhotoUploadBadge';
import { useReportMedia } from '../../hooks/mediaUploads';
import type { Report } from '../../types/api';
import type { AnyPhoto } from '../../types/photo';
import { FailedUploadsNotice } from '../drafts/FailedUploadsNotice';

/** A report's uploaded photos, followed by its queued ones. */
export function ReportPhotos({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const media = useReportMedia(report);
  const uploads = media.uploads.filter((upload) => upload.kind === 'photo');
  const failedUploads = uploads.filter(({ status }) => status === 'failed');

  function renderBadge(photo: AnyPhoto): ReactNode {
    const upload = uploads.find((candidate) => candidate.photo === photo);
    return upload && <PhotoUploadBadge upload={upload} />;
  }

  return (
    <>
      <PhotoGallery photos={[...media.photos, ...uploads.map(({ photo }) => photo)]} renderOverlay={renderBadge} />
      <FailedUploadsNotice title={t('photos.failed', { count: failedUploads.length })} uploads={failedUploads} />
    </>
  );
}
