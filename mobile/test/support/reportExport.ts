import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { buildReport } from './factories';
import { openScreen, renderApp } from './renderApp';

export const VERIFICATION_URL = 'https://sightline.example.org/verification/token-1';
/** What the fake image codec reads as a photo. */
export const PHOTO_CONTENT = JSON.stringify({ width: 2048, height: 1536 });
export const uploadedPhoto = {
  id: 'photo-1',
  width: 2048,
  height: 1536,
  sha256: 'ab'.repeat(32),
  createdAt: '2027-01-06T16:46:00Z',
};

export async function storeLocalPhoto({ adapters, storage }) {
  const photo = { id: 'local-photo-1', path: storage.getDocumentPath('photos/1.jpg'), width: 2048, height: 1536 };
  await adapters.files.writeFile(photo.path, PHOTO_CONTENT);
  return photo;
}

function mockExportApi({ fileTransfer }) {
  apiMock.onPost('/reports/report-1/verification-link').reply(201, { url: VERIFICATION_URL });
  apiMock.onDelete('/reports/report-1/verification-link').reply(204);
  fileTransfer.handleDownload = () => ({ status: 200, content: PHOTO_CONTENT });
}

export async function openExport(reportFields = {}) {
  apiMock.onGet('/reports/report-1').reply(200, buildReport(reportFields));
  await openScreen('ReportExport', { reportId: 'report-1' });
  await screen.findByRole('button', { name: 'Share PDF' });
}

export async function renderExport(reportFields) {
  const app = await renderApp();
  mockExportApi(app.adapters);
  await openExport(reportFields);
  return app;
}

/** Presses the button called `name`, and returns the file that reaches the share sheet. A fake PDF holds its HTML. */
export async function shareFile({ documents }, name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await waitFor(() => expect(documents.sharedFiles).toHaveLength(1));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled());
  const { path, mimeType, content } = documents.sharedFiles.pop();
  return { name: path.split('/').pop(), mimeType, content, text: new TextDecoder().decode(content) };
}
