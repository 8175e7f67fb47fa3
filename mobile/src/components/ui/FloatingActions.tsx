import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { floatingShadow, radii, sizes, spacing } from '../../styles/layout';

/** The `bottomInset` of a list under the floating buttons. */
export const FLOATING_ACTIONS_INSET = sizes.mainAction + spacing.xl;

type Action = Pick<ComponentProps<typeof IconButton>, 'icon' | 'label' | 'onPress'>;

interface FloatingActionsProps {
  primaryAction: Action;
  secondaryAction?: Action;
}

/** A tab's labelled floating button, with an optional icon button before it. */
export function FloatingActions({ primaryAction, secondaryAction }: FloatingActionsProps): ReactNode {
  return (
    <View style={styles.row}>
      {secondaryAction && <IconButton {...secondaryAction} variant="surface" style={styles.secondary} />}
      <Button {...primaryAction} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm + 2,
    pointerEvents: 'box-none',
  },
  primary: { flexShrink: 1, boxShadow: floatingShadow },
  secondary: { width: sizes.mainAction, borderRadius: radii.button, boxShadow: floatingShadow },
});
