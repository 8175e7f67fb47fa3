import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactParty, ContactRequest } from '../../types/api';
import type { IconName } from '../../types/iconName';
import { ListRow } from '../ui/ListRow';

const subjectIcons: Record<ContactParty, IconName> = {
  matched_reporter: 'link',
  witness: 'eye',
  appeal_reporter: 'megaphone',
};

/** Opens the match or witness statement that `request` belongs to. */
export function ContactSubjectRow({ request }: { request: ContactRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caseNumber, matchId, offerId, otherParty } = request;

  function openSubject(): void {
    if (matchId) {
      navigation.navigate('MatchDetail', { matchId }, { pop: true });
    } else if (offerId) {
      navigation.navigate(otherParty === 'witness' ? 'OfferDetail' : 'StatementDetail', { offerId }, { pop: true });
    }
  }

  return (
    <ListRow
      icon={subjectIcons[otherParty]}
      title={t(`contacts.subjects.${otherParty}`)}
      subtitle={caseNumber ?? undefined}
      onPress={openSubject}
    />
  );
}
