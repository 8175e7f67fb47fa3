import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing } from '../../styles/layout';

interface PageIntroProps {
  title: string;
  message: string;
  align?: 'center';
}

/** The title and lead sentence of a page that has no header. */
export function PageIntro({ title, message, align }: PageIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title" align={align} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
      <Text color="textSecondary" align={align}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.md },
});
