import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import type { IconName } from '../../types/iconName';

export interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'neutral' }: PillProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="pill" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
