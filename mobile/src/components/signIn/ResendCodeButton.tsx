import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestSignInCode } from '../../hooks/signIn';
import { useCountdown } from '../../hooks/useCountdown';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const RESEND_DELAY_SEC = 30;

interface ResendCodeButtonProps {
  email: string;
  onSent(): void;
}

/** Shows a countdown first, since a new code replaces one that may not be delivered yet. */
export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const codeRequest = useRequestSignInCode();
  const { remainingSec, restartCountdown } = useCountdown(RESEND_DELAY_SEC);

  function handleSent(): void {
    restartCountdown();
    showSuccess(t('signIn.codeResent'));
    onSent();
  }

  if (remainingSec > 0) {
    return (
      <Text variant="caption" color="textSecondary" align="center" style={styles.countdown}>
        {t('signIn.resendCountdown', { seconds: String(remainingSec).padStart(2, '0') })}
      </Text>
    );
  }
  return (
    <Button
      variant="plain"
      isCompact
      label={t('signIn.resendCode')}
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate(email, { onSuccess: handleSent, onError: showError })}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
