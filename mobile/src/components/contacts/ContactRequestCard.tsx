import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import type { Tone } from '../../styles/colors';
import type { ContactRequest } from '../../types/api';
import type { IconName } from '../../types/iconName';
import { type ContactState, getContactState } from '../../utils/contactRequests';
import { countDaysUntil, toPhoneTimestamp } from '../../utils/timestamps';
import { Pill } from '../ui/Pill';
import { TitledCard } from '../ui/TitledCard';
import { WrapRow } from '../ui/WrapRow';

const statePills: Record<ContactState, { icon: IconName; tone: Tone }> = {
  unanswered: { icon: 'alert-circle', tone: 'warning' },
  waiting: { icon: 'hourglass', tone: 'primary' },
  accepted: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'neutral' },
  cancelled: { icon: 'close-circle', tone: 'neutral' },
  noResponse: { icon: 'time', tone: 'neutral' },
  expired: { icon: 'time', tone: 'neutral' },
};

interface ContactRequestCardProps {
  request: ContactRequest;
  children?: ReactNode;
  onPress?(): void;
}

export function ContactRequestCard({ request, children, onPress }: ContactRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useTimeFormatter();
  const state = getContactState(request);
  const isOpen = request.status === 'pending' || request.status === 'declined';
  const day = formatDay(toPhoneTimestamp(request.createdAt));
  const daysLeft = t('contacts.daysLeft', { count: countDaysUntil(request.expiresAt) });
  return (
    <TitledCard
      icon="chatbubbles"
      tone={statePills[state].tone}
      title={t(`contacts.parties.${request.direction}.${request.otherParty}`)}
      subtitle={isOpen ? `${day} · ${daysLeft}` : day}
      onPress={onPress}
    >
      <WrapRow>
        <Pill label={t(`contacts.states.${state}`)} {...statePills[state]} />
        <Pill label={request.caseNumber ?? t('contacts.subjects.appeal_reporter')} />
      </WrapRow>
      {children}
    </TitledCard>
  );
}
