import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRequestCard } from '../components/contacts/ContactRequestCard';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useContactRequestList } from '../hooks/contactRequests';

export function ContactRequestsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useContactRequestList();
  return (
    <Screen>
      <ScreenHeader title={t('contacts.listTitle')} />
      <CardList
        items={query.data ?? []}
        query={query}
        renderItem={(request) => (
          <ContactRequestCard
            request={request}
            onPress={() => navigation.navigate('ContactRequestDetail', { contactRequestId: request.id })}
          />
        )}
        fallback={
          <QueryFallback query={query} skeleton={<Skeleton cards={['icon', 'icon', 'icon']} />}>
            <EmptyState icon="chatbubbles" title={t('contacts.emptyTitle')} message={t('contacts.emptyMessage')}>
              <Button
                variant="secondary"
                label={t('contacts.emptyAction')}
                onPress={() => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true })}
              />
            </EmptyState>
          </QueryFallback>
        }
      />
    </Screen>
  );
}
