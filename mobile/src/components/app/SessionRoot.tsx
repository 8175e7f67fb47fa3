import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountRoot } from './AccountRoot';
import { SignedOutRoot } from './SignedOutRoot';
import { useAppStartup } from '../../hooks/useAppStartup';
import { useSessionState } from '../../hooks/useSessionState';
import { ToastHost } from '../ui/ToastHost';

/** After a refused token, sign-in covers the account's screens without unmounting them, so open forms survive. */
export function SessionRoot(): ReactNode {
  const isReady = useAppStartup();
  const { account, token } = useSessionState();
  if (!isReady) {
    return null;
  }
  return (
    <View role="main" style={styles.fill}>
      {account && (
        <View aria-hidden={!token} collapsable={false} style={styles.fill}>
          <AccountRoot key={account.userId} account={account} />
        </View>
      )}
      {!token && (
        <View style={StyleSheet.absoluteFill}>
          <SignedOutRoot />
        </View>
      )}
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
