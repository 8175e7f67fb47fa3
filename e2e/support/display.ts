import type { CDPSession, Page } from '@playwright/test';

export const REGULAR_DISPLAY = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_DISPLAY = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const sessions = new WeakMap<Page, CDPSession>();

/** Sets the viewport and the safe-area insets of the status bar and the home indicator. */
export async function emulateDisplay(page: Page, { viewport, insets }: typeof REGULAR_DISPLAY): Promise<void> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
