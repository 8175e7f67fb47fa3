import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRequestsButton } from '../components/contacts/ContactRequestsButton';
import { DraftCard } from '../components/drafts/DraftCard';
import { ReportCard } from '../components/reports/ReportCard';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { FLOATING_ACTIONS_INSET, FloatingActions } from '../components/ui/FloatingActions';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { SectionFallback } from '../components/ui/SectionFallback';
import { Skeleton } from '../components/ui/Skeleton';
import { TabHeader } from '../components/ui/TabHeader';
import { useStartReport } from '../hooks/drafts';
import { useIncidentList } from '../hooks/useIncidentList';
import { useIsOnline } from '../hooks/useIsOnline';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startReport = useStartReport();
  const isOnline = useIsOnline();
  const { incidents, totalCount, query, refreshIncidents } = useIncidentList();
  const isEmpty = query.isSuccess && incidents.length === 0;

  // A change on the account's other phone sends no socket event.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const recordAction = { icon: 'add', label: t('home.recordIncident'), onPress: startReport } as const;
  const dictateAction = {
    icon: 'mic',
    label: t('home.dictate'),
    onPress: () => navigation.navigate('Dictate'),
  } as const;

  return (
    <Screen>
      <TabHeader
        title={t('home.title')}
        subtitle={totalCount > 0 ? t('home.incidentCount', { count: totalCount }) : undefined}
        trailing={<ContactRequestsButton />}
      />
      <OfflineBanner />
      <CardList
        items={incidents}
        query={query}
        onRefresh={refreshIncidents}
        bottomInset={isEmpty ? 0 : FLOATING_ACTIONS_INSET}
        renderItem={(incident) =>
          'caseNumber' in incident ? <ReportCard report={incident} /> : <DraftCard draft={incident} />
        }
        header={isOnline && query.isError && incidents.length > 0 && <SectionFallback query={query} />}
        fallback={
          <QueryFallback query={query} skeleton={<Skeleton cards={['thumbnail', 'thumbnail', 'thumbnail']} />}>
            <EmptyState icon="eye" title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
              <Button {...recordAction} />
              <Button {...dictateAction} variant="plain" />
            </EmptyState>
          </QueryFallback>
        }
      />
      {!isEmpty && <FloatingActions primaryAction={recordAction} secondaryAction={dictateAction} />}
    </Screen>
  );
}
