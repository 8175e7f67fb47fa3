import type { FileStore } from '@sightline/mobile/src/adapters/storage';
import type { Documents } from '@sightline/mobile/src/adapters/system';

/** Shares a file by downloading it. A page cannot write a PDF, so a printed document is downloaded as its HTML. */
export function createBrowserDocuments(fakeDocuments: Documents, files: FileStore): Documents {
  return {
    ...fakeDocuments,
    async shareFile(path, mimeType) {
      await fakeDocuments.shareFile(path, mimeType);
      const link = document.createElement('a');
      link.href = files.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1).replace(/\.pdf$/, '.html');
      link.click();
    },
  };
}
