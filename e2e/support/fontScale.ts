import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Multiplies font sizes and line heights, as a phone's text size setting does. */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(scaleTextInPage, fontScale);
  // react-native-web has no such setting, and always reports a `fontScale` of 1.
  await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}

function scaleTextInPage(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }',
  );
  document.adoptedStyleSheets.push(styleSheet);

  /** The props that limit scaling do not reach the DOM, so they are read from the element's React ancestors. */
  function getScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(fontScale, maxFontSizeMultiplier);
      }
    }
    return fontScale;
  }

  function scaleText(): void {
    styleSheet.disabled = true;
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of texts) {
      element.dataset.scaled = '';
      element.style.setProperty('--font-size', `calc(${fontSize} * ${scale})`);
      element.style.setProperty('--line-height', lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${scale})`);
    }
    styleSheet.disabled = false;
  }

  new MutationObserver(scaleText).observe(document, { childList: true, subtree: true });
}
