import { getCurrentUser } from '../../src/types/api/sdk.gen';
import { apiMock } from '../support/apiMock';
import { createSignedInServices } from '../support/signedInServices';

beforeEach(createSignedInServices);

test('sends the token as a bearer header', async () => {
  await getCurrentUser();

  expect(apiMock.history.get[0].headers.Authorization).toBe('Bearer token-1');
});

test.each([
  ['an API error', (route) => route.reply(429, { code: 'daily_limit_reached' }), 'daily_limit_reached'],
  ["a proxy's error page", (route) => route.reply(502, '<html>Bad Gateway</html>'), 'internal_error'],
  ['a failed connection', (route) => route.networkError(), 'network'],
  ['a timeout', (route) => route.timeout(), 'timeout'],
])('gives %s a typed code', async (_, mockFailure, expectedCode) => {
  mockFailure(apiMock.onGet('/users/me'));

  await expect(getCurrentUser()).rejects.toMatchObject({ code: expectedCode });
});
