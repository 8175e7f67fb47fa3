import type { ReactNode } from 'react';

import { FailedUploadsNotice } from './FailedUploadsNotice';
import { useUploadStatus } from '../../hooks/uploadStatus';
import type { MediaUpload } from '../../stores/mediaUploads';
import { Pill } from '../ui/Pill';
import { WrapRow } from '../ui/WrapRow';

/** The progress of a queued file, or its failure with Retry and Remove. */
export function UploadStatus({ upload }: { upload: MediaUpload }): ReactNode {
  const status = useUploadStatus(upload);
  if (upload.status === 'failed') {
    return <FailedUploadsNotice title={status.label} uploads={[upload]} />;
  }
  return (
    <WrapRow>
      <Pill {...status} />
    </WrapRow>
  );
}
