import type { Clipboard, Haptics, Linking } from '@sightline/mobile/src/adapters/system';

export interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export interface FakeHaptics extends Haptics {
  playedFeedback: string[];
}

export function createFakeHaptics(): FakeHaptics {
  const playedFeedback: string[] = [];
  return { playedFeedback, playFeedback: (kind) => playedFeedback.push(kind) };
}

export interface FakeLinking extends Linking {
  openedUrls: string[];
  openedSettingsCount: number;
}

export function createFakeLinking(): FakeLinking {
  const linking: FakeLinking = {
    openedUrls: [],
    openedSettingsCount: 0,
    async openUrl(url) {
      linking.openedUrls.push(url);
    },
    async openSettings() {
      linking.openedSettingsCount += 1;
    },
  };
  return linking;
}
