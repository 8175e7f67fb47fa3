import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppealCard } from '../components/appeals/AppealCard';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { QueryFallback } from '../components/ui/QueryFallback';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { Skeleton } from '../components/ui/Skeleton';
import { useSharedView } from '../hooks/appeals';
import { useReport } from '../hooks/reports';
import type { Report } from '../types/api';

function AudienceSection({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'appeals.sharedView' });
  return (
    <Section label={t('audience')}>
      <RowGroup>
        <ListRow
          icon="megaphone"
          title={t('nearby')}
          subtitle={report.appealStatus === 'open' ? t('nearbyOpen') : t('nearbyClosed')}
        />
        <ListRow
          icon="link"
          title={t('matches')}
          subtitle={report.shareDescriptionWithMatches ? t('matchesWithText') : t('matchesWithoutText')}
        />
        <ListRow icon="lock-closed" tone="success" title={t('neverTitle')} subtitle={t('neverMessage')} />
      </RowGroup>
    </Section>
  );
}

export function SharedViewScreen({ route }: StaticScreenProps<{ reportId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useSharedView(route.params.reportId);
  const { data: report } = useReport(route.params.reportId);
  return (
    <Screen>
      <ScreenHeader title={t('report.sharedView')} />
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? (
          <>
            <AppealCard appeal={query.data} />
            <Notice icon="eye-off" message={t('appeals.sharedView.intro')} />
            {report && <AudienceSection report={report} />}
          </>
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton cards={['cover', 'icon']} />}
            goneTitle={t('report.goneTitle')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
