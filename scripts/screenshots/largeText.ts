import type { Page } from '@playwright/test';

/**
 * Doubles the text on screen, and returns a function that restores it. react-native-web ignores
 * `maxFontSizeMultiplier`, so each element's limit is read from its React props.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => window.setFontScale(2));
  const content = await page.evaluate(() => {
    type Fiber = { return?: Fiber; memoizedProps?: { maxFontSizeMultiplier?: number } };

    function getScale(element: Element): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber: Fiber | undefined = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        if (fiber.memoizedProps?.maxFontSizeMultiplier) {
          return fiber.memoizedProps.maxFontSizeMultiplier;
        }
      }
      return 1;
    }

    return Array.from(
      document.querySelectorAll('[dir="auto"], [dir="auto"] span'),
      (element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const scale = fontFamily.includes('Ionicons') ? 1 : getScale(element);
        element.setAttribute('data-text-index', String(index));
        return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`;
      },
    ).join('\n');
  });
  const styleTag = await page.addStyleTag({ content });
  return async () => {
    await styleTag.evaluate(element => (element as Element).remove());
    await page.evaluate(() => window.setFontScale(1));
  };
}
