import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { fixedColors } from '../../styles/colors';
import { radii } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

const THUMB_TRAVEL = 20;

interface ToggleRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large touch target and one screen reader stop. */
export function ToggleRow({ value, isDisabled, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, thumbPosition]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: fixedColors.white },
}));
