import * as Notifications from 'expo-notifications';

import { createEventSource } from './mocks/eventSource';
import { describePlatform } from './mocks/platform';
import { systemNotifications } from '../../src/adapters/native/systemNotifications';

const mockEvents = createEventSource();
let mockLastResponse = null;
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: (listener) => mockEvents.addListener('response', listener),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse() {
    mockLastResponse = null;
  },
}));

const TARGET = { type: 'appeal', refId: 'report-1' };
const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;
const listener = jest.fn();

function tapNotification() {
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  mockLastResponse = { notification: { request: { identifier: 'request-1', content } } };
  mockEvents.emit('response', mockLastResponse);
}

beforeEach(async () => {
  mockEvents.removeAllListeners();
  mockLastResponse = null;
  await systemNotifications.showNotification({ title: 'Witness appeal', body: 'Near you', target: TARGET });
});

test('a notification is shown while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test("a tap reports the notification's target", () => {
  systemNotifications.onOpen(listener);

  tapNotification();

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('the tap that launched the app is reported on subscription', () => {
  tapNotification();

  systemNotifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a launch tap that also arrives as an event is reported once', () => {
  tapNotification();
  systemNotifications.onOpen(listener);

  tapNotification();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a handled tap does not reach a later subscriber', () => {
  const unsubscribe = systemNotifications.onOpen(() => {});
  tapNotification();
  unsubscribe();

  systemNotifications.onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test('notifications use the named channel', async () => {
    await systemNotifications.setChannelName('Alerts');

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(trigger.channelId, {
      name: 'Alerts',
      importance: 6,
    });
  });
});
