import { QueryClientProvider } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';

import { AccountContext } from '../../hooks/useAccount';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { RootNavigator } from '../../navigation/RootNavigator';
import type { Account } from '../../services/account';
import { SheetHost } from '../ui/SheetHost';

export function AccountRoot({ account }: { account: Account }): ReactNode {
  useLiveUpdates(account);

  // Photos are cached in memory only, and must not outlive their account's session.
  useEffect(() => () => void Image.clearMemoryCache(), []);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SheetHost>
          <RootNavigator />
        </SheetHost>
      </QueryClientProvider>
    </AccountContext>
  );
}
