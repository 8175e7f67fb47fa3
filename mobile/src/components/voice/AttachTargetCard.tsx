import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { AttachTarget } from '../../hooks/voiceAttaching';
import { spacing } from '../../styles/layout';
import { vehicleIcons } from '../../utils/vehicles';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

/** A target with a restriction shows it, and cannot be pressed. */
export function AttachTargetCard({ target, onPress }: { target: AttachTarget; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const { caseNumber, occurredAt, description, vehicleType, restriction } = target;
  return (
    <Card onPress={restriction ? undefined : onPress} style={styles.row}>
      <IconCircle
        icon={vehicleType ? vehicleIcons[vehicleType] : 'create'}
        tone={restriction ? 'neutral' : 'primary'}
      />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {caseNumber ?? t('drafts.draft')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatDayAndTime(occurredAt)}
        </Text>
        {description ? (
          <Text variant="excerpt" numberOfLines={2}>
            {description}
          </Text>
        ) : null}
        {restriction && (
          <View style={styles.restriction}>
            <Pill label={t(`voiceNotes.restrictions.${restriction}`)} />
          </View>
        )}
      </View>
      {!restriction && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  restriction: { alignItems: 'flex-start', paddingTop: spacing.sm },
});
