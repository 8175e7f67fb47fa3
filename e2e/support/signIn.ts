import { expect, type Page } from '@playwright/test';

import { readSignInCode } from './accounts';

export async function skipOnboarding(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Submits `email` on the sign-in screen, and returns the code that was sent to it. The code field has the focus. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Digit of the code').first()).toBeFocused();
  return readSignInCode(email.trim().toLowerCase());
}
