import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  /** Whether the screen holds input that leaving would lose. */
  isEnabled: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Deletes whatever was stored for the input, before the screen closes. */
  onDiscard?(): Promise<unknown>;
}

/** Asks before any navigation, back gesture or Android back button removes the screen. */
export function DiscardGuard({ isEnabled, onDiscard, ...sheetProps }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setPreventedAction(data.action));

  async function discardInput(action: NavigationAction): Promise<void> {
    await onDiscard?.();
    navigation.dispatch(action);
  }

  if (!preventedAction || !isEnabled) {
    return null;
  }
  return (
    <ConfirmSheet
      isDestructive
      onConfirm={() => discardInput(preventedAction)}
      onClose={() => setPreventedAction(null)}
      {...sheetProps}
    />
  );
}
