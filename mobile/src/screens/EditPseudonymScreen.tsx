import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { DiscardGuard } from '../components/ui/DiscardGuard';
import { FormTextField } from '../components/ui/FormTextField';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useUpdateUser } from '../hooks/user';
import { useToast } from '../hooks/useToast';
import { getErrorMessage } from '../services/apiError';
import { countCharacters } from '../utils/text';

const LENGTH_LIMITS = { min: 2, max: 30 };

function hasValidLength(pseudonym: string): boolean {
  const length = countCharacters(pseudonym);
  return length >= LENGTH_LIMITS.min && length <= LENGTH_LIMITS.max;
}

export function EditPseudonymScreen({ route }: StaticScreenProps<{ pseudonym: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { mutate, isPending, isSuccess } = useUpdateUser();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { pseudonym: route.params.pseudonym },
  });

  // An effect, so that the discard guard is disabled before the screen closes.
  useEffect(() => {
    if (isSuccess) {
      showSuccess(t('settings.pseudonym.saved'));
      navigation.goBack();
    }
  }, [isSuccess, navigation, showSuccess, t]);

  const savePseudonym = handleSubmit(({ pseudonym }) =>
    mutate(
      { pseudonym: pseudonym.trim() },
      { onError: (error) => setError('pseudonym', { message: getErrorMessage(error, t) }) },
    ),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('settings.pseudonym.title')} />
      <ScrollContent>
        <Card>
          <FormTextField
            control={control}
            name="pseudonym"
            rules={{ validate: (text) => hasValidLength(text) || t('settings.pseudonym.invalidLength', LENGTH_LIMITS) }}
            label={t('settings.pseudonym.label')}
            hint={t('settings.pseudonym.hint')}
            autoFocus
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onSubmitEditing={() => void savePseudonym()}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <Button label={t('settings.pseudonym.save')} isLoading={isPending} onPress={savePseudonym} />
      </ScreenFooter>
      <DiscardGuard
        isEnabled={formState.isDirty && !isSuccess}
        title={t('settings.pseudonym.discardTitle')}
        message={t('settings.pseudonym.discardMessage')}
        confirmLabel={t('settings.pseudonym.discard')}
      />
    </Screen>
  );
}
