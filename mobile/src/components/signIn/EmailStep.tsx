import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestSignInCode } from '../../hooks/signIn';
import { getErrorMessage } from '../../services/apiError';
import { isValidContactDetail, normalizeContactDetail } from '../../utils/contactDetails';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: initialEmail } });

  const requestCode = handleSubmit((values) => {
    if (codeRequest.isPending) {
      return;
    }
    const email = normalizeContactDetail(values.email);
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => setError('email', { message: getErrorMessage(error, t) }),
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        rules={{ validate: (email) => isValidContactDetail('email', email) || t('errors.invalid_email') }}
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void requestCode()}
      />
      <Button label={t('signIn.sendCode')} isLoading={codeRequest.isPending} onPress={requestCode} />
    </>
  );
}
