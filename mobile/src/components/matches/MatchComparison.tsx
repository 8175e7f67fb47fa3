import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { spacing } from '../../styles/layout';
import type { TextVariant } from '../../styles/typography';
import type { Match, Report } from '../../types/api';
import { toIncidentTimestamp } from '../../utils/timestamps';
import { describeVehicle } from '../../utils/vehicles';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';

/** Three columns share the width, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.2;

interface ComparisonRowProps {
  label?: string;
  ownValue?: string;
  otherValue: string;
  variant?: TextVariant;
}

function ComparisonRow({ label, ownValue, otherValue, variant = 'excerpt' }: ComparisonRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {ownValue}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
        {otherValue}
      </Text>
    </View>
  );
}

export function MatchComparison({ match, report }: { match: Match; report: Report }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const otherTimestamp = toIncidentTimestamp(match.occurredAt, report.occurredAt);
  return (
    <RowGroup>
      <ComparisonRow variant="bodyStrong" ownValue={t('match.yours')} otherValue={t('match.theirs')} />
      <ComparisonRow
        label={t('match.date')}
        ownValue={formatDay(report.occurredAt)}
        otherValue={formatDay(otherTimestamp)}
      />
      <ComparisonRow
        label={t('match.time')}
        ownValue={formatTime(report.occurredAt)}
        otherValue={t('match.approximateTime', { time: formatTime(otherTimestamp) })}
      />
      <ComparisonRow
        label={t('match.vehicle')}
        ownValue={describeVehicle(report, t)}
        otherValue={describeVehicle(match, t)}
      />
      <ComparisonRow label={t('match.distance')} otherValue={t(`match.distanceBands.${match.distanceBand}`)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm + 2 },
  label: { width: 70 },
  value: { flex: 1 },
});
