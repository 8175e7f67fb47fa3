import type { Position } from '../types/position';

/** What the phone remembers in order to show each system notification once. */
export interface AlertState {
  /** The last device position. It leaves the phone only rounded. */
  lastPosition: Position | null;
  seenNotificationIds: string[];
  /** Null until the first check, whose appeals are not new to the user. */
  seenAppealIds: string[] | null;
}

export const initialAlertState: AlertState = { lastPosition: null, seenNotificationIds: [], seenAppealIds: null };
