import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardUploads, useRetryUploads } from '../../hooks/mediaUploads';
import { statusAppearances } from '../../hooks/uploadStatus';
import type { MediaUpload } from '../../stores/mediaUploads';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';

interface FailedUploadsNoticeProps {
  title: string;
  /** Failed uploads of one kind. Nothing is rendered without any. */
  uploads: readonly MediaUpload[];
}

export function FailedUploadsNotice({ title, uploads }: FailedUploadsNoticeProps): ReactNode {
  const { t } = useTranslation();
  const retryUploads = useRetryUploads();
  const discardUploads = useDiscardUploads();
  const [isConfirming, setIsConfirming] = useState(false);
  const [firstUpload] = uploads;
  if (!firstUpload) {
    return null;
  }
  const reason = t([`errors.${firstUpload.errorCode ?? 'unexpected'}`, 'errors.unexpected']);
  return (
    <Notice {...statusAppearances.failed} title={title} message={reason}>
      <Button
        isCompact
        variant="surface"
        icon="refresh"
        label={t('drafts.retry')}
        onPress={() => retryUploads(uploads)}
      />
      <Button isCompact variant="surface" label={t('drafts.remove')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('drafts.removeTitle')}
          message={firstUpload.kind === 'photo' ? t('photos.removeMessage') : t('drafts.removeVoiceMessage')}
          confirmLabel={t('drafts.confirmRemove')}
          onConfirm={() => discardUploads(uploads)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}
