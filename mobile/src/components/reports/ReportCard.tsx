import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportStatusPill } from './ReportStatusPill';
import { ReportSummaryCard } from './ReportSummaryCard';
import { useReportPlate } from '../../hooks/reports';
import type { Report } from '../../types/api';
import { PendingMediaPill } from '../drafts/PendingMediaPill';
import { PhotoImage } from '../photos/PhotoImage';
import { Pill } from '../ui/Pill';

export function ReportCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plate = useReportPlate(report);
  const [photo] = report.photos;
  return (
    <ReportSummaryCard
      title={report.caseNumber}
      occurredAt={report.occurredAt}
      description={report.description}
      plate={plate}
      vehicleType={report.vehicleType}
      thumbnail={photo && <PhotoImage photo={photo} size="thumbnail" style={StyleSheet.absoluteFill} />}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    >
      {report.matchCount > 0 && (
        <Pill tone="primary" icon="link" label={t('home.matchCount', { count: report.matchCount })} />
      )}
      {report.offerCount > 0 && (
        <Pill tone="success" icon="eye" label={t('home.witnessCount', { count: report.offerCount })} />
      )}
      <ReportStatusPill report={report} />
      <PendingMediaPill reportId={report.id} />
    </ReportSummaryCard>
  );
}
