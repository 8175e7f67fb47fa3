import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ButtonVariant, useButtonColors } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radii } from '../../styles/layout';
import type { IconName } from '../../types/iconName';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function IconButton({ icon, label, variant = 'plain', isDisabled, style, onPress }: IconButtonProps): ReactNode {
  const { foreground, colorStyle } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, colorStyle, style]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
