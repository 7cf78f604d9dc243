import type { Page } from '@playwright/test';

/** Multiplies every font size by `fontScale`, since react-native-web has no text size setting. */
export async function enlargeText(page: Page, fontScale: number) {
  await page.addInitScript((scale) => {
    const scaledElements = new WeakSet<Element>();
    new MutationObserver(() => {
      const elements = document.querySelectorAll<HTMLElement>('#root :is([dir=auto], span, input)');
      // All sizes are read before any is written, because nested text inherits its size.
      const sizes = [...elements]
        .filter((element) => !scaledElements.has(element) && !element.closest('[role=tab]'))
        .map((element) => {
          const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontFamily, fontSize, lineHeight };
        });
      for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
        // Like tab labels, icons do not scale on a phone.
        if (!fontFamily.includes('Jakarta')) continue;
        scaledElements.add(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
