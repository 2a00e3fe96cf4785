import type {Page} from '@playwright/test';

/**
 * Applies the system's font scale, which react-native-web ignores, through React's fibers: it sets
 * `fontScale` in each `useWindowDimensions` state, and scales each Text as far as its props allow.
 */
export const emulateFontScale = (page: Page, fontScale: number) =>
  page.evaluate(async scale => {
    const findTextElements = () => [...document.querySelectorAll('[dir=auto]')];
    const getLinkedList = (node, link) =>
      node ? [node, ...getLinkedList(node[link], link)] : [];
    const getAncestorFibers = element => {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      return getLinkedList(element[fiberKey], 'return');
    };

    for (const fiber of new Set(
      findTextElements().flatMap(getAncestorFibers),
    )) {
      for (const hook of getLinkedList(fiber.memoizedState, 'next')) {
        if (hook.memoizedState?.fontScale === 1) {
          hook.queue.dispatch(state => ({...state, fontScale: scale}));
        }
      }
    }
    await new Promise(resolve => requestIdleCallback(resolve, {timeout: 2000}));

    for (const element of findTextElements()) {
      const {allowFontScaling = true, maxFontSizeMultiplier = Infinity} =
        getAncestorFibers(element).find(fiber =>
          ['Text', 'TextInput'].includes(fiber.type?.displayName),
        ).memoizedProps;
      const factor = allowFontScaling
        ? Math.min(scale, maxFontSizeMultiplier)
        : 1;
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, fontScale);
