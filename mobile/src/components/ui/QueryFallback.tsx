import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPending' | 'isFetching'> & { refetch(): Promise<unknown> };
  skeleton: ReactNode;
  /** The title to show when the resource no longer exists. */
  goneTitle?: string;
  /** The empty state of a list. */
  children?: ReactNode;
}

/** What to show instead of a query's content: its loading, offline, gone, error or empty state. */
export function QueryFallback({ query, skeleton, goneTitle, children }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.isPending) {
    return skeleton;
  }
  if (!query.error) {
    return children;
  }
  if (goneTitle && hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState icon="trash" tone="neutral" title={goneTitle} message={t('common.goneMessage')}>
        <Button variant="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  const retryButton = (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('common.tryAgain')}
      isLoading={query.isFetching}
      onPress={query.refetch}
    />
  );
  if (hasErrorCode(query.error, 'network')) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      >
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert"
      tone="warning"
      title={t('common.loadFailedTitle')}
      message={getErrorMessage(query.error, t)}
    >
      {retryButton}
    </EmptyState>
  );
}
