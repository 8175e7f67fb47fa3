import type { FilePath } from '@sightline/mobile/src/adapters/storage';
import type { Documents } from '@sightline/mobile/src/adapters/system';

import type { FakeFileStore } from './files';

export interface FakeDocuments extends Documents {
  printedHtml: string[];
  sharedFiles: { path: FilePath; mimeType: string; content: Uint8Array }[];
}

/** The file that `printToPdf` writes holds the HTML itself. */
export function createFakeDocuments(files: FakeFileStore): FakeDocuments {
  const documents: FakeDocuments = {
    printedHtml: [],
    sharedFiles: [],
    async printToPdf(html) {
      documents.printedHtml.push(html);
      return files.createTemporaryFile(html, 'pdf');
    },
    async shareFile(path, mimeType) {
      documents.sharedFiles.push({ path, mimeType, content: await files.readBytes(path) });
    },
  };
  return documents;
}
