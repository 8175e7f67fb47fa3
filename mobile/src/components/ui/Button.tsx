import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, tones } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { useColors } from '../../styles/theme';
import type { IconName } from '../../types/iconName';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'surface' | 'danger' | 'plain';

const buttonVariants: Record<ButtonVariant, { foreground: ColorName; background?: ColorName; border?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: tones.primary,
  neutral: { foreground: 'text', background: 'surfaceMuted' },
  surface: { foreground: 'primary', background: 'surface', border: 'buttonBorder' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  plain: { foreground: 'primary' },
};

export function useButtonColors(variant: ButtonVariant): { foreground: ColorName; colorStyle: ViewStyle } {
  const colors = useColors();
  const { foreground, background, border } = buttonVariants[variant];
  const borderStyle = border && { borderWidth: StyleSheet.hairlineWidth, borderColor: colors[border] };
  return { foreground, colorStyle: { backgroundColor: background && colors[background], ...borderStyle } };
}

interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  /** A pill for use inside a card, instead of a main action. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, colorStyle } = useButtonColors(variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, colorStyle, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.mainAction,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, borderRadius: sizes.touchTarget / 2 },
  label: { flexShrink: 1 },
});
