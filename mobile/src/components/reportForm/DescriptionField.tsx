import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useReportFormContext } from '../../hooks/reportForm';
import { MAX_DESCRIPTION_LENGTH } from '../../utils/reportValidation';
import { countCharacters } from '../../utils/text';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const MIN_LENGTH_FOR_COUNTER = MAX_DESCRIPTION_LENGTH - 500;

/** It sets no `maxLength`, which would silently cut a pasted text or a transcript. */
export function DescriptionField(): ReactNode {
  const { t } = useTranslation();
  const { control } = useReportFormContext();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'description' });
  const length = countCharacters(value);
  return (
    <>
      <TextField
        ref={ref}
        multiline
        isLabelHidden
        label={t('reportForm.description')}
        placeholder={t('reportForm.descriptionPlaceholder')}
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
        style={styles.input}
      />
      {length >= MIN_LENGTH_FOR_COUNTER && (
        <Text variant="caption" align="right" color={length > MAX_DESCRIPTION_LENGTH ? 'danger' : 'textSecondary'}>
          {t('reportForm.characterCount', { length, maxLength: MAX_DESCRIPTION_LENGTH })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two lines at first, so that the time and the location are in view.
  input: { minHeight: 70 },
});
