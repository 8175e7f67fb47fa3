import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatementForm } from '../../hooks/useStatementForm';
import { spacing } from '../../styles/layout';
import { countCharacters } from '../../utils/text';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { WrapRow } from '../ui/WrapRow';

const MIN_LENGTH = 20;
const MAX_LENGTH = 2000;

export function StatementField({ form }: { form: StatementForm }): ReactNode {
  const { t, i18n } = useTranslation();
  const limit = MAX_LENGTH.toLocaleString(i18n.language);

  function validateLength(text: string): string | true {
    if (countCharacters(text) < MIN_LENGTH) {
      return t('offers.form.tooShort', { limit: MIN_LENGTH });
    }
    return countCharacters(text) <= MAX_LENGTH || t('offers.form.tooLong', { limit });
  }

  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({
    control: form.control,
    name: 'statement',
    defaultValue: '',
    rules: { validate: validateLength },
  });
  const length = countCharacters(value);

  function changeText(text: string): void {
    onChange(text);
    form.saveDraft(text);
  }

  return (
    <View style={styles.field}>
      <WrapRow justify="space-between">
        <Text role="heading" variant="subheading">
          {t('offers.form.heading')}
        </Text>
        <Text variant="caption" color={length > MAX_LENGTH ? 'danger' : 'textSecondary'}>
          {t('offers.form.length', { length: length.toLocaleString(i18n.language), limit })}
        </Text>
      </WrapRow>
      <TextField
        ref={ref}
        multiline
        isLabelHidden
        label={t('offers.form.label')}
        placeholder={t('offers.form.placeholder')}
        error={error?.message}
        value={value}
        readOnly={form.isSending}
        onChangeText={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
