import type {Page} from '@playwright/test';

const MINIMUM_TOUCH_SIZE = 44;
const TOLERANCE = 0.6;

/** Runs in the page. Measures each reachable control, clipped to the scroll views around it. */
function measureControls() {
  const selector =
    '[role=button], [role=switch], [role=slider], [role=tab], [role=radio], input';
  const scope = document.querySelector('[role=alertdialog]') ?? document;
  return [...scope.querySelectorAll(selector)]
    .filter(
      element =>
        element.checkVisibility({visibilityProperty: true}) &&
        !element.closest('[aria-hidden=true]') &&
        !element.parentElement.closest(selector),
    )
    .map(element => {
      const bounds = element.getBoundingClientRect();
      let {left, top, right, bottom} = bounds;
      for (
        let parent = element.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const {overflowX, overflowY} = getComputedStyle(parent);
        const clip = parent.getBoundingClientRect();
        if (overflowY === 'auto' || overflowX === 'auto') {
          [left, right] = [
            Math.max(left, clip.left),
            Math.min(right, clip.right),
          ];
          [top, bottom] = [
            Math.max(top, clip.top),
            Math.min(bottom, clip.bottom),
          ];
        }
      }
      const {width, height} = bounds;
      const isRound =
        Math.abs(width - height) < 1 &&
        parseFloat(getComputedStyle(element).borderTopLeftRadius) >=
          width / 2 - 1;
      return {
        name: element.ariaLabel ?? element.textContent,
        left,
        top,
        right,
        bottom,
        width,
        height,
        isRound,
      };
    })
    .filter(
      control => control.right > control.left && control.bottom > control.top,
    );
}

/** Returns how far two controls reach into each other. A round control counts as a circle. */
function measureOverlap(first, second) {
  const getRadius = control => (control.isRound ? control.width / 2 : 0);
  const radiusSum = getRadius(first) + getRadius(second);
  const gapX =
    Math.max(first.left - second.right, second.left - first.right) + radiusSum;
  const gapY =
    Math.max(first.top - second.bottom, second.top - first.bottom) + radiusSum;
  const coreDistance =
    gapX > 0 && gapY > 0 ? Math.hypot(gapX, gapY) : Math.max(gapX, gapY);
  return radiusSum - coreDistance;
}

function isOutsideSafeArea(control, {width, height, insets}) {
  return (
    Math.max(
      insets.left - control.left,
      insets.top - control.top,
      control.right - (width - insets.right),
      control.bottom - (height - insets.bottom),
    ) > TOLERANCE
  );
}

/** Lists the controls that overlap, leave the safe area or are too small to touch. */
export async function findLayoutDefects(page: Page, device) {
  const controls = await page.evaluate(measureControls);
  if (controls.length === 0) {
    return ['The screen has no control'];
  }
  return controls.flatMap((control, index) => [
    ...(isOutsideSafeArea(control, device)
      ? [`${control.name} leaves the safe area`]
      : []),
    ...(Math.min(control.width, control.height) < MINIMUM_TOUCH_SIZE - TOLERANCE
      ? [`${control.name} is ${control.width}x${control.height}`]
      : []),
    ...controls
      .slice(index + 1)
      .filter(other => measureOverlap(control, other) > TOLERANCE)
      .map(other => `${control.name} overlaps ${other.name}`),
  ]);
}

/** Waits until fonts have loaded, entry animations have ended and the controls have stopped moving. */
export async function waitForStableLayout(page: Page) {
  const readPositions = async () => {
    await page.evaluate(async () => {
      await document.fonts.ready;
      const finiteAnimations = document
        .getAnimations()
        .filter(
          animation => animation.effect.getTiming().iterations !== Infinity,
        );
      await Promise.allSettled(
        finiteAnimations.map(animation => animation.finished),
      );
      await new Promise(resolve =>
        setTimeout(() => requestAnimationFrame(resolve), 60),
      );
    });
    const controls = await page.evaluate(measureControls);
    return JSON.stringify(
      controls.map(({top, bottom, right}) => [top, bottom, right]),
    );
  };
  let previous;
  let current = await readPositions();
  while (current !== previous) {
    [previous, current] = [current, await readPositions()];
  }
}
