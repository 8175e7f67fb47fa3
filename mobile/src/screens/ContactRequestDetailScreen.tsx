import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactRequestCard } from '../components/contacts/ContactRequestCard';
import { ContactRequestFooter } from '../components/contacts/ContactRequestFooter';
import { ContactSubjectRow } from '../components/contacts/ContactSubjectRow';
import { RevealedDetail } from '../components/contacts/RevealedDetail';
import { ModerationButton } from '../components/moderation/ModerationButton';
import { ListRow } from '../components/ui/ListRow';
import { QueryFallback } from '../components/ui/QueryFallback';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { ScrollContent } from '../components/ui/ScrollContent';
import { Section } from '../components/ui/Section';
import { Skeleton } from '../components/ui/Skeleton';
import { Text } from '../components/ui/Text';
import { useContactRequest } from '../hooks/contactRequests';
import { useMarkNotificationsRead } from '../hooks/notifications';
import type { ContactRequest } from '../types/api';
import { contactKindIcons, getContactKind } from '../utils/contactDetails';
import { getContactState } from '../utils/contactRequests';
import { countDaysUntil } from '../utils/timestamps';

/** Until both sides have accepted, only the kind of detail is shown. */
function OwnDetail({ detail, isShared }: { detail: string; isShared: boolean }): ReactNode {
  const { t } = useTranslation();
  const kind = getContactKind(detail);
  return (
    <Section label={t('contacts.ownDetail')}>
      <RowGroup>
        {isShared ? (
          <ListRow icon={contactKindIcons[kind]} title={detail} subtitle={t('contacts.ownDetailVisible')} />
        ) : (
          <ListRow
            icon="lock-closed"
            title={t(`contacts.form.labels.${kind}`)}
            subtitle={t('contacts.ownDetailHidden')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function RequestContent({ request }: { request: ContactRequest }): ReactNode {
  const { t } = useTranslation();
  const { otherDetail, ownDetail } = request;
  return (
    <>
      <ContactRequestCard request={request}>
        <Text>
          {t(`contacts.explanations.${getContactState(request)}`, { count: countDaysUntil(request.expiresAt) })}
        </Text>
      </ContactRequestCard>
      {otherDetail !== null && <RevealedDetail detail={otherDetail} />}
      {ownDetail !== null && <OwnDetail detail={ownDetail} isShared={request.status === 'accepted'} />}
      <Section label={t('contacts.subject')}>
        <RowGroup>
          <ContactSubjectRow request={request} />
        </RowGroup>
      </Section>
    </>
  );
}

export function ContactRequestDetailScreen({ route }: StaticScreenProps<{ contactRequestId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useContactRequest(route.params.contactRequestId);
  const request = query.data;
  useMarkNotificationsRead(route.params.contactRequestId);
  return (
    <Screen>
      <ScreenHeader
        title={t('contacts.detailTitle')}
        trailing={request && <ModerationButton targetType="contact_request" targetId={request.id} />}
      />
      <ScrollContent onRefresh={query.refetch}>
        {request ? (
          <RequestContent request={request} />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton cards={['icon', 'icon']} />}
            goneTitle={t('contacts.goneTitle')}
          />
        )}
      </ScrollContent>
      {request && <ContactRequestFooter request={request} />}
    </Screen>
  );
}
