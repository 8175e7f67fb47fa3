import type { ReactNode } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { ContactKindPicker } from './ContactKindPicker';
import type { ContactFormValues } from '../../hooks/useContactForm';
import { type ContactKind, isValidContactDetail } from '../../utils/contactDetails';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const keyboardProps: Record<ContactKind, TextInputProps> = {
  email: { keyboardType: 'email-address', autoComplete: 'email' },
  phone: { keyboardType: 'phone-pad', autoComplete: 'tel' },
};

export function ContactDetailFields({ control }: { control: Control<ContactFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { value: kind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('contacts.form.heading')}
      </Text>
      <ContactKindPicker value={kind} onChange={setKind} />
      <Controller
        key={kind}
        control={control}
        name={kind}
        rules={{ validate: (text) => isValidContactDetail(kind, text) || t(`contacts.form.errors.${kind}`) }}
        render={({ field, fieldState }) => (
          // The return key only closes the keyboard: consent takes a press on the labelled button.
          <TextField
            ref={field.ref}
            label={t(`contacts.form.labels.${kind}`)}
            hint={t(`contacts.form.hints.${kind}`)}
            error={fieldState.error?.message}
            value={field.value}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={field.onChange}
            {...keyboardProps[kind]}
          />
        )}
      />
    </Card>
  );
}
