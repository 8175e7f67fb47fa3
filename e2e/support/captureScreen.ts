import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { emulateDisplay, REGULAR_DISPLAY, SMALL_DISPLAY } from './display';
import { findLayoutFaults } from './layoutFaults';

/** Light is last, so that the test continues in it. */
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** These rules are about the outline of a web page, which a phone screen does not have. */
const WEB_PAGE_RULES = ['landmark-one-main', 'page-has-heading-one', 'region'];
const RENDER_POLL_INTERVAL_MS = 150;
const MAX_RENDER_POLL_COUNT = 8;

/**
 * Asserts that the layout holds and that axe finds no violation in either theme. In a project with a
 * `screenshotDirectory`, it also writes `<name>.<theme>.<width>.png` for both themes and both displays.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { screenshotDirectory } = test.info().project.metadata as { screenshotDirectory?: string };
  if (screenshotDirectory) {
    await writeScreenshots(page, path.join(screenshotDirectory, name));
  }
  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(page, colorScheme);
    expect.soft(await findViolations(page), `axe violations on ${name} (${colorScheme})`).toEqual([]);
  }
  expect.soft(await findLayoutFaults(page), `layout faults on ${name}`).toEqual([]);
}

async function writeScreenshots(page: Page, pathPrefix: string): Promise<void> {
  for (const display of [REGULAR_DISPLAY, SMALL_DISPLAY]) {
    await emulateDisplay(page, display);
    for (const colorScheme of COLOR_SCHEMES) {
      await applyColorScheme(page, colorScheme);
      await page.screenshot({ path: `${pathPrefix}.${colorScheme}.${display.viewport.width}.png` });
    }
  }
  await emulateDisplay(page, REGULAR_DISPLAY);
}

async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await waitForStableRender(page);
}

/** Gives up without an error, because a screen with a running timer never stops changing. */
async function waitForStableRender(page: Page): Promise<void> {
  let previousHtml = '';
  for (let pollCount = 0; pollCount < MAX_RENDER_POLL_COUNT; pollCount++) {
    const html = await page.evaluate(async () => {
      // An empty animation finishes on a real frame, whereas `page.clock` fakes `requestAnimationFrame`.
      await document.body.animate(null, 1).finished;
      await document.fonts.ready;
      return document.body.innerHTML;
    });
    if (html === previousHtml) {
      return;
    }
    previousHtml = html;
    await sleep(RENDER_POLL_INTERVAL_MS);
  }
}

async function findViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the helper page that axe opens for cross-origin frames, of which the app has none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules(WEB_PAGE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
