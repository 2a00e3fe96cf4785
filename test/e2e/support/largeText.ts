import type {Page} from '@playwright/test';

/**
 * Scales the text on screen as the system's font scale does. react-native-web ignores that scale,
 * so this reads each Text's `allowFontScaling` and `maxFontSizeMultiplier` from its React fiber.
 */
export const emulateFontScale = (page: Page, fontScale: number) =>
  page.evaluate(scale => {
    for (const element of document.querySelectorAll('[dir=auto]:not(input)')) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      let fiber = element[fiberKey];
      while (fiber.type?.displayName !== 'Text') {
        fiber = fiber.return;
      }
      const {allowFontScaling = true, maxFontSizeMultiplier = Infinity} =
        fiber.memoizedProps;
      const factor = allowFontScaling
        ? Math.min(scale, maxFontSizeMultiplier)
        : 1;
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
