import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { CodeStep } from '../components/signIn/CodeStep';
import { EmailStep } from '../components/signIn/EmailStep';
import { AppMark } from '../components/ui/AppMark';
import { Notice } from '../components/ui/Notice';
import { PageIntro } from '../components/ui/PageIntro';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useHardwareBackButton } from '../hooks/useHardwareBackButton';
import { useSessionState } from '../hooks/useSessionState';
import { spacing } from '../styles/layout';

/** Renders outside the navigator. After a refused token, it covers the account's screens. */
export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSessionState();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const emailIntroKey = account ? 'expired' : 'welcome';
  const introKey = isCodeSent ? 'code' : emailIntroKey;

  // A field of the covered screen may still have the focus.
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBackButton(() => (isCodeSent ? setIsCodeSent(false) : BackHandler.exitApp()));

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <ScrollContent style={styles.content}>
        <View style={styles.mark}>
          <AppMark size={64} />
        </View>
        <PageIntro title={t(`signIn.${introKey}.title`)} message={t(`signIn.${introKey}.message`)} />
        {isCodeSent ? (
          <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
        )}
        <View style={styles.privacyNote}>
          <Notice icon="shield-checkmark" message={t('signIn.privacyNote')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl },
  mark: { paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  privacyNote: { flexGrow: 1, justifyContent: 'flex-end' },
});
