import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, getPostedBodies, mockStateChange } from '../support/apiMock';
import { buildContactRequest } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

const REQUEST_PATH = '/contact-requests/request-1';
const NEW_REQUEST = { subject: { matchId: 'match-1' } };
const INCOMING_REQUEST = { contactRequestId: 'request-1' };

beforeEach(() => mockStateChange('/contact-requests', REQUEST_PATH, buildContactRequest({ direction: 'outgoing' })));

async function openForm(params = NEW_REQUEST) {
  await renderApp();
  await openScreen('ContactForm', params);
}

async function enterEmail(text = 'rider@example.org') {
  await userEvent.paste(screen.getByLabelText('Your e-mail address'), text);
}

async function enterPhone(text) {
  await userEvent.press(screen.getByRole('radio', { name: 'Phone' }));
  await userEvent.paste(screen.getByLabelText('Your phone number'), text);
}

test.each([NEW_REQUEST, INCOMING_REQUEST])('warns that the other person could be the driver: %j', async (params) => {
  await openForm(params);

  expect(await screen.findByText('This could be the driver')).toBeOnTheScreen();
});

test('requests contact with the trimmed address', async () => {
  await openForm();
  await enterEmail(' rider@example.org ');

  await pressButton('Send request');

  expect(await screen.findByText('Awaiting answer')).toBeOnTheScreen();
  expect(getPostedBodies('/contact-requests')).toEqual([{ matchId: 'match-1', detail: 'rider@example.org' }]);
});

test('going back from the sent request skips the form', async () => {
  await openForm();
  await enterEmail();
  await pressButton('Send request');
  await screen.findByText('Awaiting answer');

  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

test('validates and sends only the selected kind of detail', async () => {
  await openForm();
  await enterEmail('rider@');
  await enterPhone('0151 / 234 56 78');

  await pressButton('Send request');
  await screen.findByText('Awaiting answer');

  expect(getPostedBodies('/contact-requests')).toEqual([{ matchId: 'match-1', detail: '0151 / 234 56 78' }]);
});

test('switching the kind of detail keeps the typed text', async () => {
  await openForm();
  await enterEmail();
  await enterPhone('0151');

  await userEvent.press(screen.getByRole('radio', { name: 'E-mail' }));

  expect(screen.getByLabelText('Your e-mail address')).toHaveDisplayValue('rider@example.org');
});

test('refuses an incomplete address', async () => {
  await openForm();
  await enterEmail('rider@example');

  await pressButton('Send request');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.org.');
  expect(apiMock.history.post).toEqual([]);
});

test('explains a number that only the server refuses', async () => {
  apiMock.onPost('/contact-requests').reply(422, { code: 'invalid_contact_detail' });
  await openForm();
  await enterPhone('+1 234 5678');

  await pressButton('Send request');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a complete phone number with its area code.');
});

test('can be sent again after a network failure', async () => {
  apiMock.onPost('/contact-requests').networkError();
  await openForm();
  await enterEmail();
  await pressButton('Send request');
  await screen.findByText(/You're offline/);
  mockStateChange('/contact-requests', REQUEST_PATH, buildContactRequest({ direction: 'outgoing' }));

  await pressButton('Send request');

  expect(await screen.findByText('Awaiting answer')).toBeOnTheScreen();
});

test("accepting reveals the other person's detail", async () => {
  const acceptedRequest = buildContactRequest({ status: 'accepted', otherDetail: 'witness@example.org' });
  mockStateChange(`${REQUEST_PATH}/accept`, REQUEST_PATH, acceptedRequest);
  await openForm(INCOMING_REQUEST);
  await enterEmail();

  await pressButton('Accept and share');

  expect(await screen.findByText('witness@example.org')).toBeOnTheScreen();
});

test('closing with a typed detail asks first', async () => {
  await openForm();
  await enterEmail();

  await pressButton('Close');

  expect(await screen.findByText('Leave without sharing?')).toBeOnTheScreen();
});
