import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { describePlatform } from './mocks/platform';
import { documents } from '../../src/adapters/native/documents';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/fileSystem'));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///app/Caches/Print/a.pdf', numberOfPages: 1 })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HTML = '<!doctype html><h1>Report</h1>';

test('prints to an A4 file', async () => {
  expect(await documents.printToPdf(HTML)).toBe('file:///app/Caches/Print/a.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

test('shares a file by its URI and type', async () => {
  await documents.shareFile('cache/report.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///app/Caches/report.pdf', { mimeType: 'application/pdf' });
});

describePlatform('ios', () => {
  test('the page margins are an option', async () => {
    await documents.printToPdf(HTML);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: HTML, margins: { top: 42, right: 42, bottom: 42, left: 42 } }),
    );
  });
});

describePlatform('android', () => {
  test('the page margins are CSS', async () => {
    await documents.printToPdf(HTML);

    expect(printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: `${HTML}<style>@page { margin: 42pt; }</style>` }),
    );
  });
});
