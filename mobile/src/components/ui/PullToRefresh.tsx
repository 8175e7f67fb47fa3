import { type ReactNode, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { useColors } from '../../styles/theme';

interface PullToRefreshProps extends ViewProps {
  onRefresh(): Promise<unknown>;
}

/**
 * A `refreshControl` that spins for the user's own pull, and not for background refetches.
 * On Android, ScrollView passes itself to it as `children`, so the remaining props must be forwarded.
 */
export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps): ReactNode {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...viewProps}
    />
  );
}
