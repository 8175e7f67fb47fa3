import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { spacing } from '../../styles/layout';

interface SectionProps {
  label: string;
  /** A text button at the end of the label's line. */
  action?: { label: string; onPress(): void };
  children: ReactNode;
}

export function Section({ label, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={[styles.heading, action && styles.headingWithAction]}>
        <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
          {label}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.5}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  // The button's touch target already adds space above and below the label.
  headingWithAction: { marginTop: 0, marginBottom: -spacing.md },
  label: { flexShrink: 1 },
  action: { justifyContent: 'center' },
});
