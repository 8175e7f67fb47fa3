import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReceivedOfferList } from '../../hooks/offers';
import type { Report } from '../../types/api';
import { AppealStatusRow } from '../appeals/AppealStatusRow';
import { ListRow } from '../ui/ListRow';
import { NextPageIndicator } from '../ui/NextPageIndicator';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SectionFallback } from '../ui/SectionFallback';

function ReceivedOfferList({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReceivedOfferList(report.id);
  if (!query.data) {
    return <SectionFallback query={query} />;
  }
  if (query.data.length === 0 && report.appealStatus === 'closed') {
    return null;
  }
  return (
    <RowGroup>
      {query.data.length === 0 && (
        <ListRow
          icon="eye"
          tone="neutral"
          title={t('offers.received.noneTitle')}
          subtitle={t('offers.received.noneMessage')}
        />
      )}
      {query.data.map(({ id, statement, witnessNumber }) => (
        <ListRow
          key={id}
          icon="eye"
          tone="success"
          title={t('offers.received.witness', { number: witnessNumber })}
          subtitle={t('offers.received.quote', { statement })}
          subtitleLineCount={2}
          onPress={() => navigation.navigate('OfferDetail', { offerId: id }, { pop: true })}
        />
      ))}
      {query.hasNextPage && <NextPageIndicator query={query} />}
    </RowGroup>
  );
}

export function ReportWitnesses({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = report.offerCount;
  return (
    <Section label={count > 0 ? t('offers.received.sectionWithCount', { count }) : t('offers.received.section')}>
      {report.appealStatus !== 'none' && <ReceivedOfferList report={report} />}
      <RowGroup>
        <AppealStatusRow report={report} />
        <ListRow
          icon="shield-checkmark"
          title={t('report.sharedView')}
          subtitle={
            report.shareDescriptionWithMatches ? t('report.descriptionShared') : t('report.descriptionNotShared')
          }
          onPress={() => navigation.navigate('SharedView', { reportId: report.id })}
        />
      </RowGroup>
    </Section>
  );
}
