import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButton } from '../components/contacts/ContactButton';
import { ModerationButton } from '../components/moderation/ModerationButton';
import { PhotoGallery } from '../components/photos/PhotoGallery';
import { Button } from '../components/ui/Button';
import { ExpandableText } from '../components/ui/ExpandableText';
import { Notice } from '../components/ui/Notice';
import { Pill } from '../components/ui/Pill';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenFooter } from '../components/ui/ScreenFooter';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Skeleton } from '../components/ui/Skeleton';
import { TitledCard } from '../components/ui/TitledCard';
import { WrapRow } from '../components/ui/WrapRow';
import { useMarkNotificationsRead } from '../hooks/notifications';
import { useOfferActions, useReceivedOffer } from '../hooks/offers';
import { useTimeFormatter } from '../hooks/useTimeFormatter';
import { useToast } from '../hooks/useToast';
import type { ReceivedOffer } from '../types/api';
import { toPhoneTimestamp } from '../utils/timestamps';

function ReceivedOfferCard({ offer }: { offer: ReceivedOffer }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTimeFormatter();
  const { showSuccess, showError } = useToast();
  const { thankWitness } = useOfferActions();
  const acknowledgement = useMutation({
    mutationFn: () => thankWitness(offer.id),
    onSuccess: () => showSuccess(t('offers.received.thanksSent')),
    onError: showError,
  });
  return (
    <TitledCard
      icon="eye"
      tone="success"
      title={t('offers.received.witness', { number: offer.witnessNumber })}
      subtitle={formatDayAndTime(toPhoneTimestamp(offer.createdAt))}
    >
      <ExpandableText text={offer.statement} />
      <PhotoGallery photos={offer.photos} />
      <WrapRow>
        {offer.status === 'acknowledged' ? (
          <Pill icon="heart" tone="success" label={t('offers.received.thanked')} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon="heart-outline"
            label={t('offers.received.thank')}
            isLoading={acknowledgement.isPending}
            onPress={acknowledgement.mutate}
          />
        )}
      </WrapRow>
    </TitledCard>
  );
}

/** An offer as the reporter sees it. */
export function OfferDetailScreen({ route }: StaticScreenProps<{ offerId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useReceivedOffer(route.params.offerId);
  const offer = query.data;
  useMarkNotificationsRead(route.params.offerId);
  return (
    <Screen>
      <ScreenHeader
        title={t('offers.received.title')}
        trailing={offer && <ModerationButton targetType="offer" targetId={offer.id} />}
      />
      <ScrollContent onRefresh={query.refetch}>
        {offer ? (
          <>
            <ReceivedOfferCard offer={offer} />
            <Notice icon="shield-checkmark" message={t('offers.received.contactNotice')} />
          </>
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton cards={['thumbnail']} />}
            goneTitle={t('offers.received.goneTitle')}
          />
        )}
      </ScrollContent>
      {offer && (
        <ScreenFooter>
          <ContactButton subject={{ offerId: offer.id }} contactRequestId={offer.contactRequestId} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
