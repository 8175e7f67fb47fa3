import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

/** A number on its parent's top right corner. The parent's accessible name must include it. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tabLabel" color="onPrimary" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    right: 2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
