import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '../system';
import { ignoreRejection } from './ignoreRejection';

const FEEDBACK_PLAYERS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export const haptics: Haptics = {
  playFeedback: (kind) => ignoreRejection(FEEDBACK_PLAYERS[kind]()),
};
