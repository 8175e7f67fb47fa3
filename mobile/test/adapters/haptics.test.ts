import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../../src/adapters/native/haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each(['success', 'error'])('%s plays the notification feedback of that type', (kind) => {
  haptics.playFeedback(kind);

  expect(notificationAsync).toHaveBeenCalledWith(kind);
});

test('selection plays the selection feedback', () => {
  haptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalled();
});
