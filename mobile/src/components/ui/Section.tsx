import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

interface SectionProps {
  label: string;
  children: ReactNode;
}

export function Section({ label, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="sectionLabel" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2, paddingTop: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
});
