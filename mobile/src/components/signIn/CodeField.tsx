import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputChangeEvent, TextInputKeyPressEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { radii, spacing } from '../../styles/layout';
import { createThemedStyles, useColors } from '../../styles/theme';
import { typography } from '../../styles/typography';

export const CODE_LENGTH = 6;

/** The library discards a cell's text, without a callback, if it contains such a character. */
const SEPARATOR_PATTERN = /[^0-9a-z]/i;
const FULL_CODE_PATTERN = /(?:\d[\s-]?){5}\d(?!\d)/;

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One cell per digit. A whole code can be pasted or autofilled into any cell. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<OtpTextInput>(null);

  useEffect(() => {
    if (code === '') {
      inputRef.current?.clear();
    }
  }, [code]);

  function setCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    inputRef.current?.setValue(digits);
    onChange(digits);
  }

  function handleCellText(text: string, cellIndex: number): void {
    setCode(FULL_CODE_PATTERN.exec(text)?.[0] ?? code.slice(0, cellIndex) + text);
  }

  function handleDiscardedText({ nativeEvent }: TextInputChangeEvent): void {
    if (SEPARATOR_PATTERN.test(nativeEvent.text)) {
      handleCellText(nativeEvent.text, code.length);
    }
  }

  // Replaces the library's handler, which throws on Backspace after a cell that was never filled.
  function handleKeyPress({ nativeEvent }: TextInputKeyPressEvent): void {
    if (nativeEvent.key === 'Backspace') {
      setCode(code.slice(0, -1));
    }
  }

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label={t('signIn.codeDigit')}
      inputCount={CODE_LENGTH}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      selectTextOnFocus
      // The library's limit of one character would cut a pasted code down to its first digit.
      maxLength={undefined}
      maxFontSizeMultiplier={1.4}
      tintColor={colors.primary}
      offTintColor={isInvalid ? colors.danger : colors.outline}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleCellTextChange={handleCellText}
      handleTextChange={(text) => inputRef.current?.inputs[text.length]?.focus()}
      onChange={handleDiscardedText}
      onKeyPress={handleKeyPress}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    width: 0,
    height: 58,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.input,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    fontWeight: 'normal',
  },
}));
