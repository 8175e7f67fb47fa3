import type { ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from './PullToRefresh';
import { sizes, spacing } from '../../styles/layout';
import { typography } from '../../styles/typography';

const FOOTER_HEIGHT = sizes.mainAction + 2 * spacing.md;

interface ScrollContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A screen's scrolling body. It keeps the focused field, and two lines below it, above the keyboard and the footer. */
export function ScrollContent({ ref, style, children, onRefresh }: ScrollContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      tabIndex={0}
      bottomOffset={FOOTER_HEIGHT + 2 * typography.body.lineHeight * fontScale}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.container}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
    >
      <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }, style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
