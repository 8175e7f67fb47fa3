import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

interface SkeletonProps {
  /** One entry per card: with a circled icon, with a thumbnail, or with a cover above its text. */
  cards: readonly ('icon' | 'thumbnail' | 'cover')[];
}

export function Skeleton({ cards }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.list, pulseStyle]}>
      {cards.map((shape, index) => (
        <Card key={index} cover={shape === 'cover' && <View style={styles.cover} />} style={styles.row}>
          {shape !== 'cover' && <View style={styles[shape]} />}
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
            {shape !== 'icon' && <View style={styles.line} />}
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  cover: { height: 120, backgroundColor: colors.surfaceMuted },
  icon: { width: 40, height: 40, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  thumbnail: { width: 80, height: 80, borderRadius: radii.thumbnail, backgroundColor: colors.surfaceMuted },
  lines: { flex: 1, gap: spacing.md },
  line: { height: 12, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '55%' },
}));
