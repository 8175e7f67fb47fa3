import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportMatches } from '../../hooks/matches';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { Match, Report } from '../../types/api';
import { matchIcons } from '../../utils/matches';
import { toIncidentTimestamp } from '../../utils/timestamps';
import { ListRow } from '../ui/ListRow';
import { NextPageIndicator } from '../ui/NextPageIndicator';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SectionFallback } from '../ui/SectionFallback';

function MatchRow({ match, report }: { match: Match; report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatApproximateTime } = useTimeFormatter();
  const time = formatApproximateTime(toIncidentTimestamp(match.occurredAt, report.occurredAt));
  return (
    <ListRow
      icon={matchIcons[match.reason]}
      title={t(`match.reasons.${match.reason}`)}
      subtitle={`${time} · ${t(`match.distanceBands.${match.distanceBand}`).toLowerCase()}`}
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id }, { pop: true })}
    />
  );
}

export function ReportMatches({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const query = useReportMatches(report.id);
  const matches = query.data;
  const label = report.matchCount > 0 ? t('match.sectionWithCount', { count: report.matchCount }) : t('match.section');

  if (!matches) {
    return (
      <Section label={label}>
        <SectionFallback query={query} />
      </Section>
    );
  }
  return (
    <Section label={label}>
      <RowGroup>
        {matches.length === 0 && (
          <ListRow icon="link" tone="neutral" title={t('match.noneTitle')} subtitle={t('match.noneMessage')} />
        )}
        {matches.map((match) => (
          <MatchRow key={match.id} match={match} report={report} />
        ))}
        {query.hasNextPage && <NextPageIndicator query={query} />}
      </RowGroup>
    </Section>
  );
}
