import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Intercepts touches on its parent for `DOUBLE_TAP_TIMEOUT_MS` after it mounts. Mount it when a tap replaces the
 * content, so that the second tap of a double tap does not press the control that is now at the same position.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}
