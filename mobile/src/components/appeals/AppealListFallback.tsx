import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppealSearch } from '../../hooks/useAppealSearch';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { SectionFallback } from '../ui/SectionFallback';

/** What the sheet shows instead of appeals: why nothing is searched, or the loading, offline, error or empty state. */
export function AppealListFallback({ search }: { search: AppealSearch }): ReactNode {
  const { t } = useTranslation();
  const { locationStatus, query, source } = search;
  if (query.data) {
    return <Notice icon="megaphone" tone="neutral" message={t('appeals.emptyMessage')} />;
  }
  if (source || locationStatus === 'locating' || locationStatus === 'located') {
    return <SectionFallback query={query} />;
  }
  return (
    <Notice icon="location" message={t(`appeals.location.${locationStatus}`)}>
      {locationStatus === 'denied' ? (
        <OpenSettingsButton isCompact />
      ) : (
        <Button
          isCompact
          label={locationStatus === 'undetermined' ? t('appeals.location.allow') : t('common.tryAgain')}
          onPress={search.searchDevicePosition}
        />
      )}
    </Notice>
  );
}
