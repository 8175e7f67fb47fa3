import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { sizes, spacing } from '../../styles/layout';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
});
