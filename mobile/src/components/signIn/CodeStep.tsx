import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { useSignIn } from '../../hooks/signIn';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';
import { radii, spacing } from '../../styles/layout';
import { createThemedStyles } from '../../styles/theme';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  function showError(error: Error): void {
    setErrorMessage(getErrorMessage(error, t));
    if (hasErrorCode(error, 'invalid_code')) {
      setCode('');
    }
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t('signIn.codeIncomplete'));
    } else if (!signIn.isPending) {
      signIn.mutate({ email, code: submittedCode }, { onError: showError });
    }
  }

  function handleCodeChange(newCode: string): void {
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      submitCode(newCode);
    }
  }

  return (
    <>
      <View style={styles.emailRow}>
        <Icon name="mail-outline" color="textSecondary" />
        <Text numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.3} style={styles.email}>
          {email}
        </Text>
        <Button variant="plain" isCompact label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
      <CodeField code={code} isInvalid={errorMessage !== undefined} onChange={handleCodeChange} />
      <FieldError message={errorMessage} />
      <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={() => submitCode(code)} />
      <ResendCodeButton email={email} onSent={() => handleCodeChange('')} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  emailRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  email: { flex: 1, paddingLeft: spacing.sm + 2 },
}));
