import './apiMock';

import { createFakeAdapters } from '@sightline/fakes';

import { createAppServices } from '../../src/services/appServices';

/** The app's services, signed in as `user-1` with `token-1`, without a React tree. */
export async function createSignedInServices() {
  const services = createAppServices(createFakeAdapters());
  await services.session.startSession('user-1', 'token-1');
  return { ...services, account: services.session.store.getState().account };
}
