import { countDaysUntil } from './timestamps';
import type { ContactRequest } from '../types/api';

/** The match or witness offer that a contact request belongs to. */
export type ContactSubject = Partial<Pick<ContactRequest, 'matchId' | 'offerId'>>;

/** A request's status from the user's side. */
export type ContactState = 'unanswered' | 'waiting' | 'accepted' | 'declined' | 'cancelled' | 'noResponse' | 'expired';

export function getContactState({ status, direction, expiresAt }: ContactRequest): ContactState {
  if (status === 'pending') {
    return direction === 'incoming' ? 'unanswered' : 'waiting';
  }
  if (status !== 'expired') {
    return status;
  }
  // Only a cancellation ends a request before `expiresAt`.
  if (countDaysUntil(expiresAt) > 0) {
    return 'cancelled';
  }
  return direction === 'incoming' ? 'expired' : 'noResponse';
}
