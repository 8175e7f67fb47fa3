import { createFakeAdapters } from '@sightline/fakes';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { apiMock, getRequestedQueries } from '../support/apiMock';
import { buildPage } from '../support/factories';
import { buildAppeal } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, renderApp } from '../support/renderApp';

// On Android it wraps the list in a RefreshControl, whose Jest mock does not render its children.
jest.mock('@gorhom/bottom-sheet/src/components/bottomSheetRefreshControl', () => 'BottomSheetRefreshControl');

const HAMBURG = { lat: 53.5512, lng: 9.9937 };
const hamburgAppeal = buildAppeal({ id: 'hamburg', cellLat: 53.55, cellLng: 9.99, description: 'In Hamburg.' });

let adapters;
beforeEach(() => {
  adapters = createFakeAdapters();
  mockAppeals([buildAppeal()]);
});

function mockAppeals(appeals) {
  apiMock.onGet('/appeals').reply(200, buildPage(appeals));
}

function mockSecondPage(getResponse) {
  const firstPage = buildPage([buildAppeal()], { nextCursor: 'second' });
  apiMock.onGet('/appeals').reply(({ params }) => (params.cursor ? getResponse() : [200, firstPage]));
}

async function openAppeals() {
  await renderApp({ adapters });
  await userEvent.press(screen.getByRole('tab', { name: 'Appeals' }));
}

function moveMap(center) {
  fireEvent(screen.getByLabelText('Map of witness appeals'), 'centerChange', center);
}

describe('list', () => {
  test("shows an appeal's time in the phone's time zone, and its distance", async () => {
    await openAppeals();

    expect(await screen.findByText('Today, about 08:10 · 0.6 km')).toBeOnTheScreen();
  });

  test('sends only a rounded position', async () => {
    adapters.location.currentFix = { lat: 52.51834, lng: 13.40871, accuracyM: 5 };

    await openAppeals();
    await screen.findByText('1 appeal nearby');

    expect(getRequestedQueries('/appeals')).toEqual([{ lat: '52.52', lng: '13.41', km: '5.8', limit: '20' }]);
  });

  test('leaves out an appeal beyond 5 km', async () => {
    mockAppeals([buildAppeal({ cellLat: 52.568 })]);

    await openAppeals();

    expect(await screen.findByText('No appeals nearby')).toBeOnTheScreen();
  });

  test.each([
    ['Yours', { isOwn: true }],
    ['You answered', { ownOfferId: 'offer-1' }],
  ])('marks an appeal with "%s"', async (label, fields) => {
    mockAppeals([buildAppeal(fields)]);

    await openAppeals();

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  test('shows the first page while the second is loading', async () => {
    mockSecondPage(() => new Promise(() => {}));

    await openAppeals();

    expect(await screen.findByText('Black car')).toBeOnTheScreen();
  });

  test('loads the second page without scrolling', async () => {
    mockSecondPage(() => [200, buildPage([buildAppeal({ id: 'appeal-2' })])]);

    await openAppeals();

    expect(await screen.findByText('2 appeals nearby')).toBeOnTheScreen();
  });

  test('a page that failed can be loaded again', async () => {
    mockSecondPage(() => [503]);
    await openAppeals();
    await screen.findByText('Try again');
    mockSecondPage(() => [200, buildPage([buildAppeal({ id: 'appeal-2' })])]);

    await pressButton('Try again');

    expect(await screen.findByText('2 appeals nearby')).toBeOnTheScreen();
  });

  test('is refetched on returning to the tab', async () => {
    await openAppeals();
    await screen.findByText('1 appeal nearby');
    await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
    mockAppeals([]);

    await userEvent.press(screen.getByRole('tab', { name: 'Appeals' }));

    expect(await screen.findByText('No appeals nearby')).toBeOnTheScreen();
  });

  test('is replaced by the offline state when the connection drops', async () => {
    await openAppeals();
    await screen.findByText('Black car');
    apiMock.onGet('/appeals').networkError();

    await act(async () => adapters.network.setConnected(false));

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByText('Black car')).toBeNull();
  });
});

describe('map', () => {
  test('a marker with one appeal opens it', async () => {
    await openAppeals();

    await pressButton('Area with 1 appeal');

    expect(getCurrentRoute()).toMatchObject({ name: 'Appeal', params: { appealId: 'appeal-1' } });
  });

  test('a marker with several appeals narrows the list to them', async () => {
    const otherCellAppeal = buildAppeal({ id: 'appeal-3', cellLat: 52.51, vehicleType: 'bus' });
    mockAppeals([buildAppeal(), buildAppeal({ id: 'appeal-2' }), otherCellAppeal]);
    await openAppeals();

    await pressButton('Area with 2 appeals');

    expect(screen.getByRole('button', { name: 'Area with 2 appeals' })).toBeSelected();
    expect(screen.getAllByText('Black car')).toHaveLength(2);
    expect(screen.queryByText('Black bus')).toBeNull();
  });

  test('"Search this area" searches around the rounded map center', async () => {
    await openAppeals();
    await screen.findByText('1 appeal nearby');
    mockAppeals([hamburgAppeal]);

    moveMap(HAMBURG);
    await pressButton('Search this area');

    expect(await screen.findByText('In Hamburg.')).toBeOnTheScreen();
    expect(getRequestedQueries('/appeals').at(-1)).toMatchObject({ lat: '53.55', lng: '9.99' });
  });

  test('the locate button returns the search to the device', async () => {
    await openAppeals();
    moveMap(HAMBURG);
    await pressButton('Search this area');
    await screen.findByText('No appeals here');

    await pressButton('Show my location');

    expect(await screen.findByText('1 appeal nearby')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('the permission prompt waits for the user', async () => {
    adapters.permissions.statuses.location = 'undetermined';

    await openAppeals();
    await screen.findByText('Use my location');

    expect(adapters.permissions.shownPrompts).toEqual([]);
  });

  test('granting the permission starts the search', async () => {
    adapters.permissions.statuses.location = 'undetermined';
    await openAppeals();

    await pressButton('Use my location');

    expect(await screen.findByText('1 appeal nearby')).toBeOnTheScreen();
  });

  test('a denied permission leads to the system settings', async () => {
    adapters.permissions.statuses.location = 'denied';
    await openAppeals();

    await pressButton('Open settings');

    expect(adapters.linking.openedSettingsCount).toBe(1);
  });

  test('the map can be searched without the permission', async () => {
    adapters.permissions.statuses.location = 'denied';
    mockAppeals([hamburgAppeal]);
    await openAppeals();

    moveMap(HAMBURG);
    await pressButton('Search this area');

    expect(await screen.findByText('1 appeal here')).toBeOnTheScreen();
  });

  test('the last known position is searched while the fix is slow', async () => {
    adapters.location.lastKnownFix = adapters.location.currentFix;
    adapters.location.currentFix = 'hang';

    await openAppeals();

    expect(await screen.findByText('1 appeal nearby')).toBeOnTheScreen();
  });

  test('a fix that never arrives is reported', async () => {
    adapters.location.currentFix = 'hang';
    await openAppeals();
    await screen.findByText('Finding your location…');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(await screen.findByText(/Your location could not be found/)).toBeOnTheScreen();
  });
});

test("Android's back button collapses the full list", async () => {
  await openAppeals();
  await pressButton('Show full list');

  await act(async () => adapters.lifecycle.pressBackButton());

  expect(screen.getByRole('button', { name: 'Show full list' })).toBeOnTheScreen();
});
