import { act, screen } from '@testing-library/react-native';

import { apiMock, mockStateChange } from '../support/apiMock';
import { buildReceivedOffer, STATEMENT } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';
import { getSocket } from '../support/socket';

async function openOffer(fields) {
  apiMock.onGet('/offers/offer-1').reply(200, buildReceivedOffer(fields));
  await renderApp();
  await openScreen('OfferDetail', { offerId: 'offer-1' });
  await screen.findByText(STATEMENT);
}

test("shows the witness's photos", async () => {
  await openOffer({ photos: [{ id: 'photo-1', width: 800, height: 600 }] });

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('thanks the witness', async () => {
  await openOffer();
  mockStateChange('/offers/offer-1/acknowledge', '/offers/offer-1', buildReceivedOffer({ status: 'acknowledged' }));

  await pressButton('Thank witness');

  expect(await screen.findByText('Thanked')).toBeOnTheScreen();
});

test('opens the existing contact request instead of a new one', async () => {
  await openOffer({ contactRequestId: 'request-1' });

  await pressButton('View contact request');

  expect(getCurrentRoute()).toMatchObject({ name: 'ContactRequestDetail', params: { contactRequestId: 'request-1' } });
});

test('a statement disappears as soon as it is withdrawn', async () => {
  await openOffer();
  apiMock.onGet('/offers/offer-1').reply(404, { code: 'not_found' });

  await act(async () => getSocket().emit('witness_offer', { refId: 'offer-1', notificationId: null }));

  expect(await screen.findByText('This statement is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText(STATEMENT)).toBeNull();
});
