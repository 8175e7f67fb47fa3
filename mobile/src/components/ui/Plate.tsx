import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { fixedColors } from '../../styles/colors';
import { spacing } from '../../styles/layout';

/** A licence plate, drawn as one. */
export function Plate({ plate }: { plate: string }): ReactNode {
  return (
    <View style={styles.plate}>
      <View style={styles.band} />
      <Text variant="plate" numberOfLines={1} maxFontSizeMultiplier={1.6} style={styles.text}>
        {plate.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    maxWidth: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: fixedColors.plateText,
    borderRadius: 6,
    backgroundColor: fixedColors.white,
  },
  band: { width: 7, backgroundColor: fixedColors.brand },
  text: { flexShrink: 1, paddingHorizontal: spacing.xs + 2, paddingVertical: 2, color: fixedColors.plateText },
});
