import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { ContactKindPicker } from './ContactKindPicker';
import type { ContactFormValues } from '../../hooks/useContactForm';
import { type ContactKind, isValidContactDetail } from '../../utils/contactDetails';
import { Card } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { Text } from '../ui/Text';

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
      {/* The return key only closes the keyboard: consent takes a press on the labelled button. */}
      <FormTextField
        key={kind}
        control={control}
        name={kind}
        rules={{ validate: (text) => isValidContactDetail(kind, text) || t(`contacts.form.errors.${kind}`) }}
        label={t(`contacts.form.labels.${kind}`)}
        hint={t(`contacts.form.hints.${kind}`)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...keyboardProps[kind]}
      />
    </Card>
  );
}
