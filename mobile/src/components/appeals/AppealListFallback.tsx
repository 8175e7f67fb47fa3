import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppealSearch } from '../../hooks/useAppealSearch';
import { getErrorMessage, hasErrorCode } from '../../services/apiError';
import { spacing } from '../../styles/layout';
import type { IconName } from '../../types/iconName';
import { Button } from '../ui/Button';
import { IconCircle } from '../ui/IconCircle';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface SheetMessageProps {
  icon: IconName;
  message: string;
  children?: ReactNode;
}

/** Unlike `EmptyState`, it fits the collapsed sheet of a small phone. */
function SheetMessage({ icon, message, children }: SheetMessageProps): ReactNode {
  return (
    <View style={styles.message}>
      <View style={styles.row}>
        <IconCircle icon={icon} size={48} />
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** What the sheet shows instead of appeals: the empty, offline, error or loading state, or why nothing is searched. */
export function AppealListFallback({ search }: { search: AppealSearch }): ReactNode {
  const { t } = useTranslation();
  const { locationStatus, query, source } = search;
  if (query.data) {
    return <SheetMessage icon="megaphone" message={t('appeals.emptyMessage')} />;
  }
  if (query.error) {
    const isOffline = hasErrorCode(query.error, 'network');
    return (
      <SheetMessage
        icon={isOffline ? 'cloud-offline' : 'alert'}
        message={isOffline ? t('common.offlineMessage') : getErrorMessage(query.error, t)}
      >
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('common.tryAgain')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </SheetMessage>
    );
  }
  if (source || locationStatus === 'locating' || locationStatus === 'located') {
    return <Skeleton cards={['icon', 'icon', 'icon']} />;
  }
  return (
    <SheetMessage icon="location" message={t(`appeals.location.${locationStatus}`)}>
      {locationStatus === 'denied' ? (
        <OpenSettingsButton isCompact />
      ) : (
        <Button
          isCompact
          label={locationStatus === 'undetermined' ? t('appeals.location.allow') : t('common.tryAgain')}
          onPress={search.searchDevicePosition}
        />
      )}
    </SheetMessage>
  );
}

const styles = StyleSheet.create({
  message: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
