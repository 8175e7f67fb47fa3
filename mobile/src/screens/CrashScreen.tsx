import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useAdapters } from '../hooks/useServices';

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const { lifecycle } = useAdapters();

  // An error during start-up would otherwise leave the splash screen on top.
  useEffect(() => lifecycle.hideSplashScreen(), [lifecycle]);

  return (
    <Screen>
      <ScrollContent>
        <EmptyState icon="construct" tone="warning" title={t('common.crashTitle')} message={t('common.crashMessage')}>
          <Button icon="refresh" label={t('common.restart')} onPress={onRestart} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
