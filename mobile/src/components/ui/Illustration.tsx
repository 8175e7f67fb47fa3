import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon } from './Icon';
import { type Tone, tones } from '../../styles/colors';
import { radii } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import type { IconName } from '../../types/iconName';

const SHORT_SCREEN_HEIGHT = 700;

interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** A round street map with a pin that holds `icon`. */
export function Illustration({ icon, tone = 'primary' }: IllustrationProps): ReactNode {
  const colors = useColors();
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 108 : 168;
  const pinColor = colors[tones[tone].foreground];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <Rect width={168} height={168} fill={colors.mapLand} />
        <G transform="rotate(-16 84 84)">
          <Rect x={124} y={28} width={60} height={48} fill={colors.mapPark} />
          <Rect x={30} y={126} width={46} height={60} fill={colors.mapPark} />
          <Path d="M30-20v208M76-20v208M-20 28h208M-20 76h208" stroke={colors.mapRoad} strokeWidth={3} />
          <Path d="M124-20v208M-20 126h208" stroke={colors.mapRoad} strokeWidth={9} />
        </G>
        <Circle cx={84} cy={116} r={22} fill={pinColor} opacity={0.16} />
        <Path d="M84 118c-9-12-28-29-28-48a28 28 0 0 1 56 0c0 19-19 36-28 48z" fill={pinColor} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={size / 6} color="onPrimary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.full },
  icon: {
    position: 'absolute',
    top: '25%',
    width: '100%',
    height: '33.3%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
