import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpeechModel } from '../../hooks/useSpeechModel';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/**
 * Offers the speech model while it is missing. Do not show it during a recording: Android's download dialog takes the
 * app out of the foreground.
 */
export function SpeechModelNotice(): ReactNode {
  const { t } = useTranslation();
  const { availability, isDownloading, isDownloadRequested, downloadModel } = useSpeechModel();
  if (availability !== 'model_missing') {
    return null;
  }
  return (
    <Notice
      icon="language"
      title={t('dictate.modelMissingTitle')}
      message={t(isDownloadRequested ? 'dictate.downloadRequested' : 'dictate.modelMissingMessage')}
    >
      <Button
        isCompact
        variant="surface"
        icon="download-outline"
        label={t('dictate.downloadModel')}
        isLoading={isDownloading}
        onPress={downloadModel}
      />
    </Notice>
  );
}
