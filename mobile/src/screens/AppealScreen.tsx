import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppealCard } from '../components/appeals/AppealCard';
import { ModerationButton } from '../components/moderation/ModerationButton';
import { AppealFooter } from '../components/offers/AppealFooter';
import { AppealResponse } from '../components/offers/AppealResponse';
import { DiscardGuard } from '../components/ui/DiscardGuard';
import { Notice } from '../components/ui/Notice';
import { Pill } from '../components/ui/Pill';
import { QueryFallback } from '../components/ui/QueryFallback';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Skeleton } from '../components/ui/Skeleton';
import { useAppeal } from '../hooks/appeals';
import { useLastPosition } from '../hooks/useDevicePosition';
import { useOnlineQuery } from '../hooks/useOnlineQuery';
import { usePermission } from '../hooks/usePermission';
import { useStatementForm } from '../hooks/useStatementForm';
import { getErrorMessage, hasErrorCode } from '../services/apiError';
import type { Appeal } from '../types/api';
import { formatAppealDistanceKm } from '../utils/appealMap';

function DistancePill({ appeal }: { appeal: Appeal }): ReactNode {
  const { t, i18n } = useTranslation();
  const position = useLastPosition();
  const { status } = usePermission('location');
  if (!position || status !== 'granted') {
    return null;
  }
  const distanceKm = formatAppealDistanceKm(appeal, position, i18n.language);
  return <Pill icon="location" label={t('appeals.distanceAway', { distanceKm })} />;
}

export function AppealScreen({ route }: StaticScreenProps<{ appealId: string }>): ReactNode {
  const { t } = useTranslation();
  const { appealId } = route.params;
  const form = useStatementForm(appealId);
  const cachedQuery = useAppeal(appealId);
  const query = useOnlineQuery(cachedQuery);

  // No refetch takes a filled form off the screen, whether it finds the phone offline or the appeal closed or answered.
  const appeal = form.hasUnsentInput ? cachedQuery.data : query.data;
  const earlierOfferId = appeal && !form.hasUnsentInput ? appeal.ownOfferId : null;
  const offerId = form.sentOfferId ?? earlierOfferId;
  const unsentPart = offerId ? 'photos' : 'form';

  return (
    <Screen>
      <ScreenHeader
        title={t('appeals.title')}
        trailing={appeal?.isOwn === false && <ModerationButton targetType="appeal" targetId={appealId} />}
      />
      <ScrollContent onRefresh={query.refetch}>
        {appeal ? (
          <>
            <AppealCard appeal={appeal}>
              {appeal.isOwn ? <Pill tone="primary" label={t('appeals.yours')} /> : <DistancePill appeal={appeal} />}
            </AppealCard>
            {!query.data && (
              <Notice
                icon="alert-circle"
                tone="warning"
                message={
                  hasErrorCode(query.error, 'not_found') ? t('errors.appeal_closed') : getErrorMessage(query.error, t)
                }
              />
            )}
            <AppealResponse appeal={appeal} form={form} offerId={offerId} />
          </>
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton cards={['cover', 'icon']} />}
            goneTitle={t('appeals.goneTitle')}
          />
        )}
      </ScrollContent>
      {appeal && <AppealFooter appeal={appeal} form={form} offerId={offerId} />}
      <DiscardGuard
        isEnabled={appeal !== undefined && form.hasUnsentInput}
        title={t(`offers.${unsentPart}.discardTitle`)}
        message={t(`offers.${unsentPart}.discardMessage`)}
        confirmLabel={t(`offers.${unsentPart}.discard`)}
        onDiscard={form.deleteDraft}
      />
    </Screen>
  );
}
