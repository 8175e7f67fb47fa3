import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnOfferCard } from '../components/offers/OwnOfferCard';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useOwnOfferList } from '../hooks/offers';

export function MyStatementsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnOfferList();
  return (
    <Screen>
      <ScreenHeader title={t('offers.own.listTitle')} />
      <CardList
        items={query.data ?? []}
        query={query}
        renderItem={(offer) => (
          <OwnOfferCard offer={offer} onPress={() => navigation.navigate('StatementDetail', { offerId: offer.id })} />
        )}
        fallback={
          <QueryFallback query={query} skeleton={<Skeleton cards={['icon', 'icon', 'icon']} />}>
            <EmptyState icon="eye" title={t('offers.own.emptyTitle')} message={t('offers.own.emptyMessage')}>
              <Button label={t('offers.own.emptyAction')} onPress={navigation.goBack} />
            </EmptyState>
          </QueryFallback>
        }
      />
    </Screen>
  );
}
