import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IncidentCard } from './IncidentCard';
import { ReportStatusPill } from './ReportStatusPill';
import { useReportPlate } from '../../hooks/reports';
import type { Report } from '../../types/api';
import { ReportPhotos } from '../photos/ReportPhotos';
import { ExpandableText } from '../ui/ExpandableText';
import { Text } from '../ui/Text';
import { ReportVoiceAttachments } from '../voice/ReportVoiceAttachments';

export function ReportContent({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const plate = useReportPlate(report);
  return (
    <IncidentCard incident={report} plate={plate} statusPill={<ReportStatusPill report={report} />}>
      {report.hasPlate && !plate && (
        <Text variant="caption" color="textSecondary">
          {t('report.plateOnAnotherPhone')}
        </Text>
      )}
      <ExpandableText text={report.description} />
      <ReportPhotos report={report} />
      <ReportVoiceAttachments report={report} />
    </IncidentCard>
  );
}
