import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportUploads } from '../../hooks/mediaUploads';
import { statusAppearances } from '../../hooks/uploadStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Pill } from '../ui/Pill';

/** Counts a report's photos and voice notes that are not on the server yet. Renders nothing without any. */
export function PendingMediaPill({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploads = useReportUploads(reportId);
  const failedCount = uploads.filter(({ status }) => status === 'failed').length;
  if (uploads.length === 0) {
    return null;
  }
  if (failedCount > 0) {
    return <Pill {...statusAppearances.failed} label={t('drafts.failedFiles', { count: failedCount })} />;
  }
  const appearance = isOnline ? statusAppearances.uploading : statusAppearances.offline;
  return <Pill {...appearance} label={t('drafts.queuedFiles', { count: uploads.length })} />;
}
