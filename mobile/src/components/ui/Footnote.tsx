import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

/** A remark under a card, aligned with the section label above it. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
