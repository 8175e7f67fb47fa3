import type { Page } from '@playwright/test';
import { sizes } from '@sightline/mobile/src/styles/layout';

/** Lists the controls that are smaller than a touch target, and the words that a narrow box has split. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate((minTargetSize) => {
    const faults: string[] = [];

    const controlSelector = 'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';
    for (const control of document.querySelectorAll<HTMLElement>(controlSelector)) {
      const { offsetWidth, offsetHeight } = control;
      if (control.checkVisibility() && Math.min(offsetWidth, offsetHeight) < minTargetSize) {
        faults.push(`touch target of ${offsetWidth}×${offsetHeight}: ${control.ariaLabel ?? control.textContent}`);
      }
    }

    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.textContent!.matchAll(
        /(?<=^|\s)\p{L}{4,25}(?=[.,?]?(\s|$))/gu,
      )) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) {
          faults.push(`split word: ${word}`);
        }
      }
    }
    return faults;
  }, sizes.touchTarget);
}
