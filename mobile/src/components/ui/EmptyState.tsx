import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from './Illustration';
import { Text } from './Text';
import type { Tone } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import type { IconName } from '../../types/iconName';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Action buttons. */
  children?: ReactNode;
}

/** Fills a `ScrollContent` that has nothing else to show. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <View style={styles.column}>
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={styles.column}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl - spacing.xs,
    padding: spacing.lg,
  },
  column: { gap: spacing.sm, maxWidth: '100%' },
});
