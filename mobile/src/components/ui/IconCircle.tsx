import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { type Tone, tones } from '../../styles/colors';
import { radii } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import type { IconName } from '../../types/iconName';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
