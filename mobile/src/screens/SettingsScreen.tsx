import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '../components/settings/AccountSettings';
import { AlertSettings } from '../components/settings/AlertSettings';
import { DataExportRow } from '../components/settings/DataExportRow';
import { OperatorContactRow } from '../components/settings/OperatorContactRow';
import { ListRow } from '../components/ui/ListRow';
import { OfflineBanner } from '../components/ui/OfflineBanner';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { SectionFallback } from '../components/ui/SectionFallback';
import { TabHeader } from '../components/ui/TabHeader';
import { Text } from '../components/ui/Text';
import { useUser } from '../hooks/user';
import { useAdapters } from '../hooks/useServices';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { configuration } = useAdapters();
  const userQuery = useUser();
  const user = userQuery.data;
  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      {user && <OfflineBanner />}
      <ScrollContent onRefresh={userQuery.refetch}>
        {user ? (
          <>
            <RowGroup>
              <ListRow
                icon="bicycle"
                title={user.pseudonym}
                subtitle={t('settings.pseudonym.subtitle')}
                onPress={() => navigation.navigate('EditPseudonym', { pseudonym: user.pseudonym })}
              />
            </RowGroup>
            <AlertSettings user={user} />
          </>
        ) : (
          <SectionFallback query={userQuery} />
        )}
        <Section label={t('settings.privacySection')}>
          <RowGroup>
            <ListRow
              icon="shield-checkmark"
              title={t('settings.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <DataExportRow />
            <OperatorContactRow />
          </RowGroup>
        </Section>
        <AccountSettings />
        <Text variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: configuration.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
