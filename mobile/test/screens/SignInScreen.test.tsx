import { createFakeAdapters } from '@sightline/fakes';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ONBOARDING_KEY, TOKEN_KEY } from '../../src/services/sessionKeys';
import { apiMock, getPostedBodies } from '../support/apiMock';
import { buildUser } from '../support/factories';
import { launchApp, renderApp } from '../support/renderApp';

const VALID_CODE = '482193';

function mockSignInApi() {
  apiMock.onPost('/auth/code').reply(204);
  apiMock
    .onPost('/auth/verify')
    .reply(({ data }) =>
      JSON.parse(data).code === VALID_CODE
        ? [200, { token: 'new-token', user: buildUser() }]
        : [401, { code: 'invalid_code' }],
    );
}

async function openSignIn() {
  mockSignInApi();
  const adapters = createFakeAdapters();
  await adapters.keyValueStore.setItem(ONBOARDING_KEY, 'true');
  return launchApp(adapters);
}

async function submitEmail(email = 'rider@example.org') {
  await userEvent.paste(screen.getByLabelText('E-mail address'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

function getCodeCells() {
  return screen.getAllByLabelText('Digit of the code');
}

async function openCodeStep() {
  const app = await openSignIn();
  await submitEmail();
  await screen.findByText('Check your e-mail');
  return app;
}

test('the sixth digit signs in', async () => {
  const { adapters } = await openCodeStep();

  [...VALID_CODE].forEach((digit, index) => fireEvent.changeText(getCodeCells()[index], digit));

  expect(await screen.findByText('No incidents yet')).toBeOnTheScreen();
  expect(getPostedBodies('/auth/verify')).toEqual([{ email: 'rider@example.org', code: VALID_CODE }]);
  expect(await adapters.secureStore.getItem(TOKEN_KEY)).toBe('new-token');
});

test('white space and invisible characters around the address are not sent', async () => {
  await openSignIn();

  await submitEmail(' Rider@Example.ORG\u200B ');

  await screen.findByText('Check your e-mail');
  expect(getPostedBodies('/auth/code')).toEqual([{ email: 'Rider@Example.ORG' }]);
});

test('an incomplete address is refused without a request', async () => {
  await openSignIn();

  await submitEmail('rider@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  expect(getPostedBodies('/auth/code')).toEqual([]);
});

test('a refused code request keeps the address', async () => {
  await openSignIn();
  apiMock.onPost('/auth/code').reply(429, { code: 'too_many_codes' });

  await submitEmail();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many codes/);
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('rider@example.org');
});

test('a wrong code empties the cells and keeps the address', async () => {
  await openCodeStep();

  await userEvent.paste(getCodeCells()[0], '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
  expect(getCodeCells()[0]).toHaveDisplayValue('');
  expect(screen.getByText('rider@example.org')).toBeOnTheScreen();
});

test.each(['000000', '000 000'])('pasting %j uses up one attempt', async (text) => {
  await openCodeStep();

  await userEvent.paste(getCodeCells()[0], text);

  await screen.findByRole('alert');
  expect(getPostedBodies('/auth/verify')).toHaveLength(1);
});

test('a code that could not be sent is kept for another attempt', async () => {
  await openCodeStep();
  apiMock.onPost('/auth/verify').networkError();
  await userEvent.paste(getCodeCells()[0], VALID_CODE);
  await screen.findByText(/You're offline/);
  mockSignInApi();

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('No incidents yet')).toBeOnTheScreen();
});

test('an incomplete code uses up no attempt', async () => {
  await openCodeStep();
  await userEvent.paste(getCodeCells()[0], '4821');

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits of the code.');
  expect(getPostedBodies('/auth/verify')).toEqual([]);
});

test('the countdown includes the time spent in another app', async () => {
  await openCodeStep();

  jest.setSystemTime(Date.now() + 20_000);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Send a new code in 0:09')).toBeOnTheScreen();
});

test('sending a new code restarts the countdown', async () => {
  await openCodeStep();
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Send a new code in 0:30')).toBeOnTheScreen();
  expect(getPostedBodies('/auth/code')).toHaveLength(2);
});

test('Change returns to the filled address field', async () => {
  await openCodeStep();

  await userEvent.press(screen.getByRole('button', { name: 'Change' }));

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('rider@example.org');
});

describe('after a refused token', () => {
  let adapters;
  beforeEach(async () => {
    adapters = createFakeAdapters();
    const { services } = await renderApp({ adapters });
    await act(async () => services.session.expireToken('token-of-user-1'));
  });

  test('the screen says that nothing was lost', () => {
    expect(screen.getByText(/Nothing on it was lost/)).toBeOnTheScreen();
  });

  test('the screen does not promise to restore a deleted account', () => {
    expect(screen.getByText(/Unless you deleted your account/)).toBeOnTheScreen();
  });

  test("Android's back button does not reach the covered screens", () => {
    expect(adapters.lifecycle.pressBackButton()).toBe(true);
  });
});
