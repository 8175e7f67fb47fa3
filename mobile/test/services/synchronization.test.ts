import { createAppServices } from '../../src/services/appServices';
import { startSynchronization } from '../../src/services/synchronization';
import { mockNotifications } from '../support/apiMock';
import { buildNotification } from '../support/factories';
import { createSignedInServices } from '../support/signedInServices';

test('a background launch restores the session and shows new alerts', async () => {
  const { adapters } = await createSignedInServices();
  mockNotifications([buildNotification()]);
  startSynchronization(createAppServices(adapters));

  await adapters.pushGateway.emitMessage();

  expect(adapters.systemNotifications.shownNotifications).toHaveLength(1);
});

test.each([
  ['a push message', ({ adapters }) => adapters.pushGateway.emitMessage()],
  ['a restored connection', ({ adapters }) => adapters.network.setConnected(true)],
  ['a return to the foreground', ({ adapters }) => adapters.lifecycle.setForeground(true)],
  ['a new sign-in', ({ session }) => session.startSession('user-1', 'token-2')],
])('%s runs the upload queue', async (_, triggerEvent) => {
  const services = await createSignedInServices();
  services.adapters.network.setConnected(false);
  services.adapters.lifecycle.setForeground(false);
  const processQueue = jest.spyOn(services.account.uploadQueue, 'processQueue');
  startSynchronization(services);

  await triggerEvent(services);
  await new Promise(setImmediate);

  expect(processQueue).toHaveBeenCalledTimes(1);
});
