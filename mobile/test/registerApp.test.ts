import { createFakeAdapters } from '@sightline/fakes';

import { registerApp } from '../src/registerApp';

test("names Android's notification channel before any screen can request the permission", () => {
  const adapters = createFakeAdapters();

  registerApp(adapters);

  expect(adapters.systemNotifications.channelName).toBe('Matches, witnesses and appeals');
});
