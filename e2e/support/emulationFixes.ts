import type { Page } from '@playwright/test';

/** Corrects two side effects of emulating the theme and the clock. Neither occurs on a phone. */
export async function installEmulationFixes(page: Page): Promise<void> {
  await page.addInitScript(preserveMediaQueryEvents);
  await page.addInitScript(restoreDateSubclassing);
}

/** Chromium omits a query's `change` event if `matches` is read before the next frame, as any React render does. */
function preserveMediaQueryEvents(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });
}

/** The `Date` of `page.clock` returns a plain date from `super()`, which makes `UTCDate` use the local time zone. */
function restoreDateSubclassing(): void {
  function wrapDate(): void {
    window.Date = new Proxy(Date, {
      construct: (target, parameters, subclass) =>
        Object.setPrototypeOf(Reflect.construct(target, parameters), subclass.prototype),
    });
  }
  // This event follows every init script and precedes the app's deferred script.
  document.addEventListener('readystatechange', wrapDate, { once: true });
}
