import { createFakeAdapters } from '@sightline/fakes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getPostedBodies } from '../support/apiMock';
import { buildAppeal, buildOwnOffer, STATEMENT } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

const OFFERS_PATH = '/reports/appeal-1/offers';
const STORED_PHOTO = { status: 201, body: '{"id":"photo-1"}' };

let adapters;
beforeEach(() => {
  adapters = createFakeAdapters();
  adapters.fileTransfer.handleUpload = jest.fn(() => STORED_PHOTO);
  apiMock.onGet('/appeals/appeal-1').reply(200, buildAppeal());
  apiMock.onGet('/offers/mine/offer-1').reply(200, buildOwnOffer());
  apiMock.onPost(OFFERS_PATH).reply(201, buildOwnOffer());
});

async function openAppeal() {
  await renderApp({ adapters });
  await openScreen('Appeal', { appealId: 'appeal-1' });
}

async function typeStatement(text = STATEMENT) {
  const field = await screen.findByLabelText('Your statement');
  await act(async () => fireEvent.changeText(field, text));
}

async function addPhotos(count) {
  adapters.imagePicker.nextPhotos = Array(count).fill({});
  await pressButton('Choose photos');
  await screen.findByLabelText(`Photo ${count} of ${count}`);
  await waitFor(() => expect(screen.getByLabelText('Send statement')).toBeEnabled());
}

describe('appeal', () => {
  test("the user's own appeal has no form", async () => {
    apiMock.onGet('/appeals/appeal-1').reply(200, buildAppeal({ isOwn: true }));

    await openAppeal();

    expect(await screen.findByText('This is your appeal')).toBeOnTheScreen();
    expect(screen.queryByText('I saw this')).toBeNull();
  });

  test('a withdrawn statement does not bring the form back', async () => {
    apiMock.onGet('/appeals/appeal-1').reply(200, buildAppeal({ ownOfferId: 'offer-1' }));
    apiMock.onGet('/offers/mine/offer-1').reply(200, buildOwnOffer({ status: 'withdrawn', statement: null }));

    await openAppeal();

    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
    expect(screen.queryByText('I saw this')).toBeNull();
  });

  test('a closed appeal says so', async () => {
    apiMock.onGet('/appeals/appeal-1').reply(404, { code: 'not_found' });

    await openAppeal();

    expect(await screen.findByText('This appeal has closed')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  beforeEach(openAppeal);

  test('sends the trimmed statement', async () => {
    await typeStatement(` ${STATEMENT}\n`);

    await pressButton('Send statement');

    expect(await screen.findByText('Statement sent')).toBeOnTheScreen();
    expect(getPostedBodies(OFFERS_PATH)).toEqual([{ statement: STATEMENT }]);
  });

  test.each([
    [19, 'Write at least 20 characters.'],
    [2001, 'Shorten this to 2,000 characters.'],
  ])('refuses %i characters', async (length, message) => {
    await typeStatement('🚲'.repeat(length));

    await pressButton('Send statement');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(getPostedBodies(OFFERS_PATH)).toEqual([]);
  });

  test.each([20, 2000])('accepts %i characters', async (length) => {
    await typeStatement('🚲'.repeat(length));

    await pressButton('Send statement');

    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('a double tap sends one offer and each photo once', async () => {
    await typeStatement();
    await addPhotos(2);
    const sendButton = screen.getByLabelText('Send statement');

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });
    await waitFor(() => expect(screen.queryAllByLabelText(/^Photo \d/)).toHaveLength(0));

    expect(getPostedBodies(OFFERS_PATH)).toHaveLength(1);
    expect(adapters.fileTransfer.uploads).toHaveLength(2);
  });

  test('a retry after a lost response repeats the idempotency key', async () => {
    apiMock.onPost(OFFERS_PATH).timeout();
    await typeStatement();
    await pressButton('Send statement');
    await screen.findByRole('alert');

    await pressButton('Send statement');

    expect(apiMock.history.post.map(({ headers }) => headers['Idempotency-Key'])).toEqual(['appeal-1', 'appeal-1']);
  });

  test('says so when the server kept the text of an earlier attempt', async () => {
    await typeStatement(`${STATEMENT} It was raining.`);

    await pressButton('Send statement');

    expect(await screen.findByText(/your later changes were not sent/)).toBeOnTheScreen();
  });

  test('a refusal names its cause and keeps the text', async () => {
    apiMock.onPost(OFFERS_PATH).reply(429, { code: 'daily_limit_reached' });
    await typeStatement();

    await pressButton('Send statement');

    expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(STATEMENT)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  beforeEach(openAppeal);

  async function sendWithFailingFirstPhoto() {
    adapters.fileTransfer.handleUpload.mockRejectedValueOnce(new Error('Connection reset'));
    await typeStatement();
    await addPhotos(2);
    await pressButton('Send statement');
    await screen.findByText('1 photo was not sent');
  }

  test('a fourth photo cannot be added', async () => {
    await addPhotos(3);

    expect(screen.queryByLabelText('Choose photos')).toBeNull();
  });

  test('a retry sends only the failed photo, with its idempotency key', async () => {
    await sendWithFailingFirstPhoto();

    await pressButton('Send photo again');
    await waitFor(() => expect(screen.queryAllByLabelText(/^Photo \d/)).toHaveLength(0));

    const [failedKey, , ...retriedKeys] = adapters.fileTransfer.uploads.map(
      ({ headers }) => headers['Idempotency-Key'],
    );
    expect(retriedKeys).toEqual([failedKey]);
  });

  test('leaving with a failed photo asks first', async () => {
    await sendWithFailingFirstPhoto();

    await pressButton('Back');

    expect(await screen.findByText('Leave without the photos?')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  beforeEach(async () => {
    await openAppeal();
    await typeStatement();
  });

  test('stays when leaving is cancelled', async () => {
    await pressButton('Back');
    await pressButton('Cancel');

    expect(screen.getByDisplayValue(STATEMENT)).toBeOnTheScreen();
  });

  test('is erased from the phone when it is discarded', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect([...adapters.keyValueStore.entries.values()]).not.toContain(STATEMENT);
  });

  test('no longer prevents leaving once it is sent', async () => {
    await pressButton('Send statement');
    await screen.findByText('Sent');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Home');
  });

  test('is restored after the app was terminated', async () => {
    await screen.unmountAsync();

    await openAppeal();

    expect(await screen.findByDisplayValue(STATEMENT)).toBeOnTheScreen();
  });

  test('stays when the connection drops', async () => {
    apiMock.onGet('/appeals/appeal-1').networkError();

    await act(async () => adapters.network.setConnected(false));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(STATEMENT)).toBeOnTheScreen();
  });
});

test('a keystroke does not render the rest of the screen', async () => {
  const renderMap = jest.spyOn(adapters, 'MapView');
  await openAppeal();
  await typeStatement('I');
  renderMap.mockClear();

  await typeStatement('It');

  expect(renderMap).not.toHaveBeenCalled();
});
