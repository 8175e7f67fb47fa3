import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { isFuture } from 'date-fns/isFuture';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportMatches } from '../components/matches/ReportMatches';
import { ReportWitnesses } from '../components/offers/ReportWitnesses';
import { IncidentActions } from '../components/reports/IncidentActions';
import { ReportContent } from '../components/reports/ReportContent';
import { ReportHeading } from '../components/reports/ReportHeading';
import { ReportMenu } from '../components/reports/ReportMenu';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Skeleton } from '../components/ui/Skeleton';
import { useReport } from '../hooks/reports';
import { hasErrorCode } from '../services/apiError';

export function ReportDetailScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const query = useReport(route.params.reportId);
  const report = query.data;

  if (!report || hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen>
        <ScreenHeader title={t('report.title')} />
        <ScrollContent>
          <QueryFallback
            query={query}
            goneTitle={t('report.goneTitle')}
            skeleton={<Skeleton cards={['cover', 'icon']} />}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('report.title')} trailing={<ReportMenu report={report} />} />
      <OfflineBanner />
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <ReportHeading report={report} />
        <ReportContent report={report} />
        <ReportMatches report={report} />
        <ReportWitnesses report={report} />
      </ScrollContent>
      <IncidentActions
        onEdit={isFuture(report.editableUntil) ? () => navigation.navigate('EditReport', route.params) : undefined}
        onExport={() => navigation.navigate('ReportExport', route.params)}
      />
    </Screen>
  );
}
