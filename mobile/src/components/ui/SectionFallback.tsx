import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';

interface SectionFallbackProps {
  query: { error: Error | null; isFetching: boolean; refetch(): Promise<unknown> };
}

/** The loading, offline or error state of one section of a screen. */
export function SectionFallback({ query }: SectionFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!query.error) {
    return <Skeleton cards={['icon']} />;
  }
  if (hasErrorCode(query.error, 'network')) {
    return (
      <Notice
        icon="cloud-offline"
        tone="neutral"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  return (
    <Notice icon="alert-circle" tone="warning" message={getErrorMessage(query.error, t)}>
      <Button
        isCompact
        variant="surface"
        label={t('common.tryAgain')}
        isLoading={query.isFetching}
        onPress={query.refetch}
      />
    </Notice>
  );
}
