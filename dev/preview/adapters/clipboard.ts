import type { Clipboard } from '@sightline/mobile/src/adapters/system';

export function createBrowserClipboard(fakeClipboard: Clipboard): Clipboard {
  return {
    async copyText(text) {
      await fakeClipboard.copyText(text);
      await navigator.clipboard.writeText(text);
    },
  };
}
