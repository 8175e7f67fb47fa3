import { formatISO } from 'date-fns/formatISO';

import type { AccountData } from './account';

export async function shareAccountData({ adapters, storage, transferClient }: AccountData): Promise<void> {
  const path = storage.getCachePath(`Sightline-${formatISO(new Date(), { representation: 'date' })}.zip`);
  await transferClient.downloadFile({ route: '/users/me/export', path });
  await adapters.documents.shareFile(path, 'application/zip');
}
