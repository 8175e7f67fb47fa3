import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { fixedColors, lightColors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { WrapRow } from '../ui/WrapRow';

interface PlateInputProps {
  ref?: Ref<TextInput>;
  value: string;
  placeholder?: string;
  error?: string;
  autoFocus?: boolean;
  onChangeText(text: string): void;
}

/** A labelled text field that is drawn as a licence plate. */
export function PlateInput({ error, ...inputProps }: PlateInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <WrapRow justify="space-between">
        <Text variant="bodyStrong" aria-hidden>
          {t('reportForm.plate')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('reportForm.optional')}
        </Text>
      </WrapRow>
      <View style={[styles.plate, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.band} />
        <TextInput
          aria-label={t('reportForm.plate')}
          placeholderTextColor={lightColors.textSecondary}
          cursorColor={fixedColors.brand}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="done"
          maxFontSizeMultiplier={1.2}
          style={[styles.input, inputProps.value === '' && styles.emptyInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: fixedColors.plateText,
    borderRadius: radii.thumbnail,
    backgroundColor: fixedColors.white,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  band: { width: 10, backgroundColor: fixedColors.brand },
  input: {
    ...typography.plateInput,
    flex: 1,
    minWidth: 0,
    height: sizes.mainAction,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: 0,
    color: fixedColors.plateText,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize, letterSpacing: 0 },
}));
