import { showNewAlerts } from '../../src/services/alerts';
import { apiMock, getRequestedQueries, mockNotifications } from '../support/apiMock';
import { buildNotification, buildPage, buildUser } from '../support/factories';
import { createSignedInServices } from '../support/signedInServices';

let services;

beforeEach(async () => {
  services = await createSignedInServices();
});

async function checkAlerts() {
  await showNewAlerts(services.account, services.i18n.t);
  return services.adapters.systemNotifications.shownNotifications;
}

function mockUser(overrides) {
  apiMock.onGet('/users/me').reply(200, buildUser(overrides));
}

describe('notifications', () => {
  beforeEach(() => mockNotifications([buildNotification()]));

  test('shows fixed text that names no report', async () => {
    expect(await checkAlerts()).toEqual([
      {
        title: 'New match',
        body: 'Another report matches one of yours.',
        target: { type: 'match', refId: 'match-1' },
      },
    ]);
  });

  test('alerts once over simultaneous and later checks', async () => {
    await Promise.all([checkAlerts(), checkAlerts()]);

    expect(await checkAlerts()).toHaveLength(1);
  });

  test('skips one that was read on another phone', async () => {
    mockNotifications([buildNotification({ read: true })]);

    expect(await checkAlerts()).toEqual([]);
  });

  test('shows 3 alerts for 40 new matches', async () => {
    mockNotifications(Array.from({ length: 40 }, (_, index) => buildNotification({ id: `notification-${index}` })));

    expect(await checkAlerts()).toHaveLength(3);
  });

  test('the match toggle silences only matches', async () => {
    mockUser({ notifyMatches: false });
    mockNotifications([buildNotification(), buildNotification({ id: 'notification-2', type: 'witness_offer' })]);

    expect(await checkAlerts()).toMatchObject([{ title: 'A witness came forward' }]);
  });

  test('the system notification toggle silences them', async () => {
    mockUser({ pushEnabled: false });

    expect(await checkAlerts()).toEqual([]);
  });

  test('shows nothing when the account signs out during the check', async () => {
    apiMock.onGet('/notifications').reply(async () => {
      await services.session.endSession();
      return [200, buildPage([buildNotification()])];
    });

    expect(await checkAlerts()).toEqual([]);
  });

  test('alerts at the next check after being offline', async () => {
    apiMock.onGet('/notifications').networkError();
    await checkAlerts();
    mockNotifications([buildNotification()]);

    expect(await checkAlerts()).toHaveLength(1);
  });
});

describe('appeals', () => {
  function mockAppeal(overrides = {}) {
    const appeal = { id: 'appeal-1', cellLat: 52.56, cellLng: 13.4049, isOwn: false, ownOfferId: null, ...overrides };
    apiMock.onGet('/appeals').reply(200, buildPage([appeal]));
  }

  beforeEach(() => services.account.alertState.setState({ lastPosition: { lat: 52.5163, lng: 13.4049 } }));

  test('sends only a rounded position', async () => {
    await checkAlerts();

    expect(apiMock.history.get.at(-1).params).toMatchObject({ lat: '52.52', lng: '13.4' });
  });

  test('does not alert for the appeals of the first check', async () => {
    mockAppeal();

    expect(await checkAlerts()).toEqual([]);
  });

  test('alerts once for a new appeal within the radius', async () => {
    await checkAlerts();
    mockAppeal();
    await checkAlerts();

    expect(await checkAlerts()).toMatchObject([{ target: { type: 'appeal', refId: 'appeal-1' } }]);
  });

  test.each([
    ['just outside the radius', { cellLat: 52.562 }],
    ["of the user's own", { isOwn: true }],
    ['that the user has answered', { ownOfferId: 'offer-1' }],
  ])('does not alert for an appeal %s', async (_, overrides) => {
    await checkAlerts();
    mockAppeal(overrides);

    expect(await checkAlerts()).toEqual([]);
  });

  test('sends no position after the location permission was withdrawn', async () => {
    services.adapters.permissions.statuses.location = 'denied';

    await checkAlerts();

    expect(getRequestedQueries('/appeals')).toEqual([]);
  });

  test.each(['notifyAppeals', 'pushEnabled'])('sends no position while %s is off', async (toggle) => {
    mockUser({ [toggle]: false });

    await checkAlerts();

    expect(getRequestedQueries('/appeals')).toEqual([]);
  });
});
