/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its destructuring pattern. */
import { test as base, expect, type Page } from '@playwright/test';
import { createI18n } from '@sightline/mobile/src/services/i18n';
import { ONBOARDING_KEY, TOKEN_KEY, USER_ID_KEY } from '@sightline/mobile/src/services/sessionKeys';
import type { Position } from '@sightline/mobile/src/types/position';
import type { TFunction } from 'i18next';

import { createTestAccount, type TestAccount } from './accounts';
import { configureDevice } from './device';
import { emulateDisplay, REGULAR_DISPLAY } from './display';
import { installEmulationFixes } from './emulationFixes';
import { previewUrl } from './environment';
import { emulateFontScale } from './fontScale';
import { routeWebSockets } from './network';
import { renderPhotos } from './photos';
import { createUniquePlate, createUniquePosition } from './testData';
import { KEY_VALUE_STORE_PREFIX, SECURE_STORE_PREFIX } from '../../dev/preview/adapters/localStorageEntries';

/** An account that is signed in on `page`. The app starts with `launchApp(page)`. */
export interface TestUser extends TestAccount {
  page: Page;
}

export interface TestOptions {
  fontScale: number;
}

interface TestFixtures {
  /** Where the test's phones are. No other test has reports nearby. */
  position: Position;
  /** A plate that no other test uses. */
  plate: string;
  /** The app's text in the project's language. */
  t: TFunction;
  /** Creates an account without a phone, which is much faster than `otherUser`. */
  createAccount: () => Promise<TestAccount>;
  /** Signed in on `page`. In a test without this fixture, `page` is a fresh installation. */
  user: TestUser;
  /** A second phone. In a test without `otherUser`, it is a fresh installation. */
  otherPage: Page;
  /** Signed in on `otherPage`. */
  otherUser: TestUser;
}

export const test = base.extend<TestOptions & TestFixtures, { photos: Blob[] }>({
  fontScale: [1, { option: true }],
  position: ({}, provide) => provide(createUniquePosition()),
  plate: ({}, provide) => provide(createUniquePlate()),
  t: ({ locale }, provide) => provide(createI18n([locale ?? 'en']).t),
  createAccount: ({ position }, provide) => provide(() => createTestAccount(position)),
  photos: [async ({ browser }, provide) => provide(await renderPhotos(browser)), { scope: 'worker' }],

  page: async ({ page, position, fontScale }, provide) => {
    const pageErrors = await preparePhone(page, position, fontScale);
    await provide(page);
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  user: async ({ page, createAccount }, provide) => provide(await signIn(page, await createAccount())),

  otherUser: async ({ otherPage, createAccount }, provide) => provide(await signIn(otherPage, await createAccount())),

  otherPage: async ({ browser, position, fontScale }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const pageErrors = await preparePhone(page, position, fontScale);
    await provide(page);
    await context.close();
    expect(pageErrors, "uncaught errors in the other user's app").toEqual([]);
  },
});

/** Returns the list that collects the page's uncaught errors. */
async function preparePhone(page: Page, position: Position, fontScale: number): Promise<string[]> {
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
  // Playwright would otherwise retry an intercepted click, and scroll the screen on each attempt.
  await page.addLocatorHandler(page.getByTestId('double-tap-guard').first(), async () => {});
  await routeWebSockets(page);
  await installEmulationFixes(page);
  await emulateDisplay(page, REGULAR_DISPLAY);
  if (fontScale !== 1) {
    await emulateFontScale(page, fontScale);
  }
  await configureDevice(page, (device, fix) => (device.location.currentFix = fix), { ...position, accuracyM: 8 });
  return pageErrors;
}

async function signIn(page: Page, account: TestAccount): Promise<TestUser> {
  const localStorage = [
    { name: KEY_VALUE_STORE_PREFIX + ONBOARDING_KEY, value: 'true' },
    { name: KEY_VALUE_STORE_PREFIX + USER_ID_KEY, value: account.id },
    { name: SECURE_STORE_PREFIX + TOKEN_KEY, value: account.token },
  ];
  await page.context().setStorageState({ cookies: [], origins: [{ origin: previewUrl.origin, localStorage }] });
  return { ...account, page };
}
