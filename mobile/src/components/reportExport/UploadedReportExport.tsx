import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportForm } from './ExportForm';
import { useReportMedia } from '../../hooks/mediaUploads';
import { useReport, useReportPlate } from '../../hooks/reports';
import { useVoiceNotes } from '../../hooks/voiceNotes';
import { hasErrorCode } from '../../services/apiError';
import type { Report } from '../../types/api';
import { createReportSource } from '../../utils/exportSource';
import { QueryFallback } from '../ui/QueryFallback';
import { ScrollContent } from '../ui/ScrollContent';
import { Skeleton } from '../ui/Skeleton';

export function UploadedReportExport({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useReport(reportId);
  if (query.data && !hasErrorCode(query.error, 'not_found')) {
    return <LoadedReportExport report={query.data} />;
  }
  return (
    <ScrollContent>
      <QueryFallback
        query={query}
        skeleton={<Skeleton cards={['thumbnail', 'icon', 'icon']} />}
        goneTitle={t('report.goneTitle')}
      />
    </ScrollContent>
  );
}

function LoadedReportExport({ report }: { report: Report }): ReactNode {
  const plate = useReportPlate(report);
  const { uploads, ...media } = useReportMedia(report);
  const voiceNotes = useVoiceNotes();
  return <ExportForm source={createReportSource({ ...report, ...media }, { plate, uploads, voiceNotes })} />;
}
