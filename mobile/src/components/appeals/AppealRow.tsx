import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { spacing } from '../../styles/layout';
import type { Appeal } from '../../types/api';
import type { Position } from '../../types/position';
import { formatAppealDistanceKm } from '../../utils/appealMap';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { describeVehicle, vehicleIcons } from '../../utils/vehicles';
import { IconCircle } from '../ui/IconCircle';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WrapRow } from '../ui/WrapRow';

interface AppealRowProps {
  appeal: Appeal;
  devicePosition: Position | null;
}

export const AppealRow = memo(function AppealRow({ appeal, devicePosition }: AppealRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatApproximateTime } = useTimeFormatter();
  const distanceKm = devicePosition && formatAppealDistanceKm(appeal, devicePosition, i18n.language);
  return (
    <Touchable style={styles.row} onPress={() => navigation.navigate('Appeal', { appealId: appeal.id })}>
      <IconCircle icon={vehicleIcons[appeal.vehicleType]} />
      <View style={styles.text}>
        <WrapRow>
          <Text variant="bodyStrong">{describeVehicle(appeal, t)}</Text>
          {appeal.isOwn && <Pill tone="primary" label={t('appeals.yours')} />}
          {appeal.ownOfferId !== null && <Pill tone="success" label={t('appeals.answered')} />}
        </WrapRow>
        <Text variant="caption" color="textSecondary">
          {formatApproximateTime(toPhoneTimestamp(appeal.occurredAt))}
          {distanceKm !== null && ` · ${t('appeals.distance', { distanceKm })}`}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {appeal.description}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
});
