import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import type { VehicleType } from '../../types/api';
import { vehicleIcons } from '../../utils/vehicles';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Plate } from '../ui/Plate';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

interface ReportSummaryCardProps {
  title: string;
  occurredAt: string;
  description: string;
  plate: string | null;
  vehicleType: VehicleType;
  /** An image that fills its parent. Without one, the vehicle's icon is shown. */
  thumbnail?: ReactNode;
  /** Status pills. */
  children: ReactNode;
  onPress(): void;
}

/** The layout of a report or a draft on Home. */
export function ReportSummaryCard({
  title,
  occurredAt,
  description,
  plate,
  vehicleType,
  thumbnail,
  children,
  onPress,
}: ReportSummaryCardProps): ReactNode {
  const styles = useStyles();
  const { formatDayAndTime } = useTimeFormatter();
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <View aria-hidden style={styles.thumbnail}>
          <Icon name={vehicleIcons[vehicleType]} size={30} />
          <View style={styles.photo}>{thumbnail}</View>
        </View>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {plate ? <Plate plate={plate} /> : null}
          </View>
          <Text variant="caption" color="textSecondary">
            {formatDayAndTime(occurredAt)}
          </Text>
          {description ? (
            <Text variant="excerpt" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
      </View>
      <WrapRow>{children}</WrapRow>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm + 2, padding: spacing.md + 2 },
  row: { flexDirection: 'row', gap: spacing.md },
  thumbnail: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  photo: { position: 'absolute', inset: 0 },
  text: { flex: 1, gap: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
