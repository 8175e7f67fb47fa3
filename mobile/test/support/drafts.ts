import { createFakeAdapters } from '@sightline/fakes';
import { onlineManager } from '@tanstack/react-query';

import { createReportServer } from './reportServer';
import { createAppServices } from '../../src/services/appServices';
import { createDraft, reopenDraft, submitDraft, updateDraftValues } from '../../src/services/drafts';
import { importPhoto, persistPhoto } from '../../src/services/photos';

export const DESCRIPTION = 'Van overtook me with about 30 cm to spare.';

export async function storePhoto(account) {
  const [image] = await account.adapters.imagePicker.pickPhotos(1);
  return persistPhoto(account, await importPhoto(account, image.uri));
}

/** Stores a valid draft as Save does, without starting the queue. */
export async function queueDraft(account, draftId = 'draft-1', values = {}) {
  const location = { lat: 52.52, lng: 13.405, source: 'device' };
  await createDraft(account, draftId, { description: DESCRIPTION, location, ...values });
  await submitDraft(account, draftId);
}

export async function editDraft(account, draftId, changes) {
  await reopenDraft(account, draftId);
  await updateDraftValues(account, draftId, changes);
  await submitDraft(account, draftId);
}

/** Signs `user-1` in on a phone that is connected to `server`, without a React tree and without queue triggers. */
export async function startAccount({ adapters = createFakeAdapters(), server = createReportServer() } = {}) {
  server.connectDevice(adapters);
  adapters.network.onChange((isConnected) => onlineManager.setOnline(isConnected));
  const { session } = createAppServices(adapters);
  await session.startSession('user-1', 'token-1');
  const { account } = session.store.getState();
  return { account, adapters, server, session, processQueue: account.uploadQueue.processQueue };
}

export function listPhotoFiles({ files }) {
  return [...files.contents.keys()].filter((path) => /\.(jpg|original)$/.test(path));
}
