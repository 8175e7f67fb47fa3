import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from '../components/contacts/ContactButton';
import { OwnOfferCard } from '../components/offers/OwnOfferCard';
import { PhotoGallery } from '../components/photos/PhotoGallery';
import { ConfirmSheet } from '../components/ui/ConfirmSheet';
import { ListRow } from '../components/ui/ListRow';
import { Notice } from '../components/ui/Notice';
import { QueryFallback } from '../components/ui/QueryFallback';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Skeleton } from '../components/ui/Skeleton';
import { useOfferActions, useOwnOffer } from '../hooks/offers';
import { useToast } from '../hooks/useToast';
import type { OwnOffer } from '../types/api';

function StatementActions({ offer }: { offer: OwnOffer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const { withdrawStatement } = useOfferActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        {offer.appeal.isOpen && (
          <ListRow
            icon="megaphone"
            title={t('offers.own.viewAppeal')}
            onPress={() => navigation.navigate('Appeal', { appealId: offer.appeal.id }, { pop: true })}
          />
        )}
        <ListRow
          icon="arrow-undo"
          tone="danger"
          title={t('offers.own.withdraw')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      <Notice icon="shield-checkmark" message={t('offers.own.contactNotice')} />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('offers.own.withdrawTitle')}
          message={t('offers.own.withdrawMessage')}
          confirmLabel={t('offers.own.withdrawConfirm')}
          onConfirm={() => withdrawStatement(offer.id).then(() => showSuccess(t('offers.own.withdrawn')))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** An offer as its witness sees it. */
export function StatementDetailScreen({ route }: StaticScreenProps<{ offerId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useOwnOffer(route.params.offerId);
  const offer = query.data;
  const isWithdrawn = offer?.status === 'withdrawn';
  return (
    <Screen>
      <ScreenHeader title={t('offers.own.title')} />
      <ScrollContent onRefresh={query.refetch}>
        {offer ? (
          <>
            <OwnOfferCard offer={offer}>
              <PhotoGallery photos={offer.photos} />
            </OwnOfferCard>
            {!isWithdrawn && <StatementActions offer={offer} />}
          </>
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton cards={['thumbnail', 'icon']} />}
            goneTitle={t('offers.own.goneTitle')}
          />
        )}
      </ScrollContent>
      {offer && (!isWithdrawn || offer.contactRequestId !== null) && (
        <ScreenFooter>
          <ContactButton subject={{ offerId: offer.id }} contactRequestId={offer.contactRequestId} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
