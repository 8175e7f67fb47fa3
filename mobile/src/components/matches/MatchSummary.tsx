import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useReportPlate } from '../../hooks/reports';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { Match, Report } from '../../types/api';
import { matchIcons } from '../../utils/matches';
import { getClockTime, toIncidentTimestamp } from '../../utils/timestamps';
import { IconCircle } from '../ui/IconCircle';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

function explainMatch(match: Match, report: Report, t: TFunction): string {
  if (match.reason === 'proximity') {
    return t('match.nearby');
  }
  const otherTimestamp = toIncidentTimestamp(match.occurredAt, report.occurredAt);
  const dayDifference = differenceInCalendarDays(getClockTime(otherTimestamp), getClockTime(report.occurredAt));
  if (dayDifference === 0) {
    return t('match.sameDay');
  }
  return t(dayDifference < 0 ? 'match.daysBefore' : 'match.daysAfter', { count: Math.abs(dayDifference) });
}

export function MatchSummary({ match, report }: { match: Match; report: Report }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const plate = useReportPlate(report);
  return (
    <View style={styles.card}>
      <WrapRow justify="space-between">
        <IconCircle icon={matchIcons[match.reason]} />
        {plate && match.reason === 'plate' ? <Plate plate={plate} /> : null}
      </WrapRow>
      <Text role="heading" variant="heading" color="onPrimary">
        {t(`match.reasons.${match.reason}`)}
      </Text>
      <Text color="onPrimary">{explainMatch(match, report, t)}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
}));
