import { act, screen } from '@testing-library/react-native';

import { apiMock, mockStateChange } from '../support/apiMock';
import { getTimestampInDays } from '../support/factories';
import { buildContactRequest } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

const REQUEST_PATH = '/contact-requests/request-1';

async function openRequest(fields) {
  apiMock.onGet(REQUEST_PATH).reply(200, buildContactRequest(fields));
  const { adapters } = await renderApp();
  await openScreen('ContactRequestDetail', { contactRequestId: 'request-1' });
  return adapters;
}

test('a pending request shows no contact detail', async () => {
  await openRequest({ direction: 'outgoing', ownDetail: 'rider@example.org' });

  expect(await screen.findByText('Hidden until they accept')).toBeOnTheScreen();
  expect(screen.queryByText('rider@example.org')).toBeNull();
});

test('declines a request', async () => {
  await openRequest();
  mockStateChange(`${REQUEST_PATH}/decline`, REQUEST_PATH, buildContactRequest({ status: 'declined' }));

  await pressButton('Decline');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('a declined request can still be accepted', async () => {
  await openRequest({ status: 'declined' });

  await pressButton('Accept');

  expect(getCurrentRoute()).toMatchObject({ name: 'ContactForm', params: { contactRequestId: 'request-1' } });
});

test('cancels a request after a confirmation', async () => {
  await openRequest({ direction: 'outgoing' });
  mockStateChange(
    `${REQUEST_PATH}/cancel`,
    REQUEST_PATH,
    buildContactRequest({ direction: 'outgoing', status: 'expired' }),
  );

  await pressButton('Cancel request');
  await pressButton('Yes, end the request');

  expect(await screen.findByText(/Either of you can ask again in 13 days/)).toBeOnTheScreen();
});

test('contact can be requested again after no response', async () => {
  await openRequest({ direction: 'outgoing', status: 'expired', expiresAt: getTimestampInDays(-1) });

  await pressButton('Request contact');

  expect(getCurrentRoute()).toMatchObject({ name: 'ContactForm', params: { subject: { matchId: 'match-1' } } });
});

test.each([
  ['Match', 'MatchDetail', {}],
  ['Witness statement', 'OfferDetail', { otherParty: 'witness', matchId: null, offerId: 'offer-1' }],
  ['Your statement', 'StatementDetail', { otherParty: 'appeal_reporter', matchId: null, offerId: 'offer-1' }],
])('the row "%s" opens %s', async (label, routeName, fields) => {
  await openRequest(fields);

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

describe('a revealed detail', () => {
  test.each([
    ['Call', '+49 151 2345678', 'tel:+491512345678'],
    ['Write e-mail', 'witness@example.org', 'mailto:witness@example.org'],
  ])('opens with "%s"', async (label, otherDetail, expectedUrl) => {
    const { linking } = await openRequest({ status: 'accepted', otherDetail });

    await pressButton(label);

    expect(linking.openedUrls).toEqual([expectedUrl]);
  });

  test('is not written to the disk', async () => {
    const { files } = await openRequest({ status: 'accepted', otherDetail: 'witness@example.org' });
    await screen.findByText('witness@example.org');

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await files.readText('document/user-1/queries.json')).not.toContain('witness@example.org');
  });

  test('can be copied', async () => {
    const { clipboard } = await openRequest({ status: 'accepted', otherDetail: 'witness@example.org' });

    await pressButton('Copy');

    expect(clipboard.text).toBe('witness@example.org');
  });

  test('explains a missing mail app', async () => {
    const { linking } = await openRequest({ status: 'accepted', otherDetail: 'witness@example.org' });
    jest.spyOn(linking, 'openUrl').mockRejectedValue(new Error('No handler for mailto'));

    await pressButton('Write e-mail');

    expect(await screen.findByText(/Copy it instead/)).toBeOnTheScreen();
  });
});
