import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

/** The count on a map marker. A selected one is larger and has a ring, so that color is not the only signal. */
export function MarkerBadge({ count, isSelected }: { count: number; isSelected?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isSelected && styles.selectedBadge]}>
      <Text variant="captionStrong" color={isSelected ? 'surface' : 'onPrimary'} maxFontSizeMultiplier={1.3}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  selectedBadge: {
    minWidth: 42,
    minHeight: 42,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
