import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from './Icon';
import { Text } from './Text';
import { useServices } from '../../hooks/useServices';
import { floatingShadow, radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';

const DURATIONS_MS = { success: 3000, error: 6000 };
/** Above a footer with two buttons, and above a tab's floating buttons. */
const BOTTOM_OFFSET = 2 * sizes.mainAction + spacing.xxl + spacing.sm;

/** Shows the toast of `useToast`, announces it and plays its haptic. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { adapters, toastStore } = useServices();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    adapters.haptics.playFeedback(toast.kind);
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [adapters, toast, toastStore]);

  if (!toast) {
    return null;
  }
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + sizes.mainAction }}
      style={[styles.overlay, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Animated.View entering={FadeInDown.duration(180)} role="status" style={styles.toast}>
        <Icon name={toast.kind === 'success' ? 'checkmark-circle' : 'alert-circle'} color="background" />
        <Text variant="bodyStrong" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  message: { flexShrink: 1 },
}));
