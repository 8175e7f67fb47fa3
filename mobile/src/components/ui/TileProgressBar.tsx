import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fixedColors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

/** A decorative bar over the lower edge of a photo tile. `fraction` is from 0 to 1. */
export function TileProgressBar({ fraction }: { fraction: number }): ReactNode {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { flex: fraction }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    left: spacing.sm,
    flexDirection: 'row',
    padding: 1,
    borderRadius: radii.full,
    backgroundColor: fixedColors.scrim,
  },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: fixedColors.white },
});
