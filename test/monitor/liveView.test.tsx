import {screen} from '@testing-library/react-native';

import {advanceTime} from '../support/fakeClock';
import {LANDSCAPE} from '../support/renderApp';
import {pressFingers, tapControl} from '../support/touchscreen';
import {renderMonitorScreen} from './renderMonitorScreen';

/** In portrait the picture is 390×219 pt. */
const LEFT_QUARTER = {x: 97.5, y: 110};

const closeToPoint = (x: number, y: number) => ({
  x: expect.closeTo(x, 2),
  y: expect.closeTo(y, 2),
});

async function tapPicture(point) {
  tapControl('Live view', point);
  await advanceTime(600);
}

async function holdPicture(point, dragOffset = {x: 0, y: 0}) {
  const touch = pressFingers('Live view', point);
  await advanceTime(500);
  touch.moveFingers(dragOffset);
  touch.releaseFingers();
  await advanceTime(100);
}

async function renderSelfiePose() {
  const app = await renderMonitorScreen();
  app.camera.flipGimbal();
  await advanceTime(3000);
  return app;
}

describe('a tap', () => {
  it('shows the reticle before the focus command is sent', async () => {
    const {commands} = await renderMonitorScreen();

    tapControl('Live view', LEFT_QUARTER);
    await advanceTime(240);

    expect(screen.getByLabelText('Focus point')).toHaveStyle({left: 67.5});
    expect(commands).toEqual([]);
  });

  it('on a black bar is ignored', async () => {
    const {commands} = await renderMonitorScreen({windowSize: LANDSCAPE});

    await tapPicture({x: 60, y: 195});

    expect(commands).toEqual([]);
  });

  it('follows a stream that turns 9:16 while live', async () => {
    const {camera} = await renderMonitorScreen({windowSize: LANDSCAPE});
    camera.settings.format = 'portrait 1080p';
    await advanceTime(3000);

    await tapPicture({x: 367, y: 195});

    expect(camera.settings.focusPoint).toEqual(closeToPoint(0.25, 0.5));
  });

  it('follows the focus check that a double tap has centred', async () => {
    const {camera} = await renderMonitorScreen();
    tapControl('Live view', LEFT_QUARTER);
    await tapPicture(LEFT_QUARTER);

    await tapPicture({x: 390, y: 110});

    expect(screen.getByLabelText('Focus check 2.5×')).toBeOnTheScreen();
    expect(camera.settings.focusPoint).toEqual(closeToPoint(0.45, 0.5));
  });

  it.each([
    ['AE/AF L', {x: 0, y: 0}],
    ['Tracking', {x: 80, y: 60}],
  ])('elsewhere ends %s', async (badge, dragOffset) => {
    await renderMonitorScreen();
    await holdPicture(LEFT_QUARTER, dragOffset);
    expect(screen.getByText(badge)).toBeOnTheScreen();

    await tapPicture({x: 300, y: 50});

    expect(screen.queryByText(badge)).toBeNull();
  });
});

describe('in selfie pose', () => {
  it('the tracking box is mirrored for the camera and drawn where the finger was', async () => {
    const {getCommands} = await renderSelfiePose();

    await holdPicture({x: 39, y: 50}, {x: 78, y: 60});

    expect(getCommands('setTrackingBox')[0].box.centerX).toBeCloseTo(0.8);
    expect(screen.getByLabelText('Tracking').props.style.left).toBeCloseTo(39);
  });

  it('a drag to the right pans the other way', async () => {
    const {getCommands} = await renderSelfiePose();

    await pressFingers('Live view', LEFT_QUARTER).slideFingers(12, {x: 4});

    expect(getCommands('moveStick').at(-1).pan).toBeCloseTo(0.5, 1);
  });
});
