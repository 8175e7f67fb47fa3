import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

interface CardProps {
  /** Edge-to-edge content above the padded body, such as a map. */
  cover?: ReactNode;
  /** Applies to the padded body. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  /** Makes the whole card one button, named by its text. */
  onPress?(): void;
}

export function Card({ cover, style, children, onPress }: CardProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {cover}
      <View style={[styles.body, style]}>{children}</View>
    </>
  );
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={styles.card}>
        {content}
      </Touchable>
    );
  }
  return <View style={styles.card}>{content}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  body: { gap: spacing.md, padding: spacing.lg },
}));
