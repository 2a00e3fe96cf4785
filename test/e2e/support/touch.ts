import {expect, type Locator, type Page} from '@playwright/test';

export async function getCenter(locator: Locator) {
  await expect(locator).toBeVisible();
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export const offsetPoint = ({x, y}, deltaX: number, deltaY: number) => ({
  x: x + deltaX,
  y: y + deltaY,
});

/** Sends real touch events. Each call lists every finger that is down, in a constant order. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers = [];

  const dispatchTouch = (type, points) => {
    fingers = points;
    return session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  };

  return {
    pressFingers: (...points) => dispatchTouch('touchStart', points),
    async moveFingers(...targets) {
      const stepCount = 5;
      const origins = fingers;
      for (let step = 1; step <= stepCount; step++) {
        const fraction = step / stepCount;
        await dispatchTouch(
          'touchMove',
          origins.map((origin, index) =>
            offsetPoint(
              origin,
              (targets[index].x - origin.x) * fraction,
              (targets[index].y - origin.y) * fraction,
            ),
          ),
        );
      }
    },
    releaseFingers: () => dispatchTouch('touchEnd', []),
    cancelTouches: () => dispatchTouch('touchCancel', []),
  };
}
