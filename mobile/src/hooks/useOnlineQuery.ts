import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '../services/apiError';

interface QueryResult {
  data: unknown;
  error: Error | null;
  isEnabled: boolean;
  isRefetchError: boolean;
  refetch(): Promise<unknown>;
}

/**
 * Returns `query` without its cached data once a refetch has found the phone offline or the resource gone, so that the
 * screen shows its `QueryFallback`. Losing the connection starts that refetch.
 */
export function useOnlineQuery<Query extends QueryResult>(query: Query): Query {
  const { error, isEnabled, isRefetchError, refetch } = query;

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isEnabled && !isOnline) {
          void refetch();
        }
      }),
    [isEnabled, refetch],
  );

  const isUnavailable = isRefetchError && (hasErrorCode(error, 'network') || hasErrorCode(error, 'not_found'));
  return isUnavailable ? { ...query, data: undefined } : query;
}
