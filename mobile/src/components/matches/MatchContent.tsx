import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchComparison } from './MatchComparison';
import { MatchSummary } from './MatchSummary';
import { useReport } from '../../hooks/reports';
import type { Match } from '../../types/api';
import { Card } from '../ui/Card';
import { ExpandableText } from '../ui/ExpandableText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SectionFallback } from '../ui/SectionFallback';
import { Text } from '../ui/Text';

export function MatchContent({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportQuery = useReport(match.reportId);
  const report = reportQuery.data;
  if (!report) {
    return <SectionFallback query={reportQuery} />;
  }
  return (
    <>
      <MatchSummary match={match} report={report} />
      <MatchComparison match={match} report={report} />
      <Section label={t('match.theirDescription')}>
        <Card>
          {match.description ? (
            <ExpandableText text={match.description} />
          ) : (
            <Text color="textSecondary">{t('match.descriptionNotShared')}</Text>
          )}
        </Card>
      </Section>
      <Notice icon="shield-checkmark" message={t('match.contactNotice')} />
      <RowGroup>
        <ListRow
          icon="document-text"
          title={t('match.ownReport')}
          subtitle={report.caseNumber}
          onPress={() => navigation.navigate('ReportDetail', { reportId: report.id }, { pop: true })}
        />
      </RowGroup>
    </>
  );
}
