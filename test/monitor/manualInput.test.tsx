import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from '../support/fakeClock';
import {LANDSCAPE, setWindowSize} from '../support/renderApp';
import {pressFingers, tapControl} from '../support/touchscreen';
import {expectCameraAtRest} from './expectCameraAtRest';
import {pressButton, renderMonitorScreen} from './renderMonitorScreen';

/** In portrait the joystick is 124 pt wide and the rocker 116 pt high. */
const JOYSTICK_RIGHT = {x: 120, y: 62};
const ROCKER_PLUS = {x: 22, y: 20};

async function holdJoystickAndRocker() {
  const touches = [
    pressFingers('Joystick', JOYSTICK_RIGHT),
    pressFingers('Zoom', ROCKER_PLUS),
  ];
  await advanceTime(300);
  return touches;
}

describe('joystick and rocker', () => {
  it('pan right and zoom in together', async () => {
    const {camera} = await renderMonitorScreen();

    await holdJoystickAndRocker();

    expect(camera.getPose().pan).toBeGreaterThan(5);
    expect(camera.getPose().zoom).toBeGreaterThan(1.05);
  });

  it.each([
    [
      'a cancelled touch',
      ({touches}) => touches.forEach(touch => touch.cancelTouch()),
    ],
    [
      'a release after sliding off the controls',
      ({touches}) =>
        touches.forEach(touch => {
          touch.moveFingers({x: 300, y: -300});
          touch.releaseFingers();
        }),
    ],
    [
      'a release whose first stop is lost',
      ({touches, transports}) => {
        transports.dropNextDatagram('stopGimbal');
        touches.forEach(touch => touch.releaseFingers());
      },
    ],
    [
      'a release beside a second, resting finger',
      ({touches}) =>
        touches.forEach(touch => {
          touch.addFinger({x: 22, y: 30});
          touch.releaseFinger(0);
        }),
    ],
    ['touch lock', () => tapControl('Touch lock')],
    ['rotation', () => setWindowSize(LANDSCAPE)],
    [
      'a tab change',
      ({services}) => act(() => services.navigator.pressTab('Presets')),
    ],
    [
      'a system dialog',
      ({services}) => act(() => services.lifecycle.setVisibility('inactive')),
    ],
    [
      'the background',
      ({services}) => act(() => services.lifecycle.setVisibility('background')),
    ],
    ['EV mode', () => tapControl('EV')],
    ['a sheet', () => pressButton('Camera details')],
  ])('stop on %s and ignore later movement', async (_cause, interrupt) => {
    const app = await renderMonitorScreen();
    const touches = await holdJoystickAndRocker();

    await interrupt({...app, touches});
    touches.forEach(touch => touch.moveFingers({x: 2, y: -2}));
    await advanceTime(300);

    await expectCameraAtRest(app.camera);
  });

  it('send nothing for a thumb that lands off centre and moves by 3%', async () => {
    const {commands} = await renderMonitorScreen();

    pressFingers('Joystick', {x: 72, y: 55}).moveFingers({x: 0.03 * 62});
    await advanceTime(500);

    expect(commands).toEqual([]);
  });

  it('send nothing for a touch in a corner of the joystick’s square hit area', async () => {
    const {commands} = await renderMonitorScreen();

    const touch = pressFingers('Joystick', {x: 8, y: 8});
    await touch.slideFingers(6, {x: 1});
    touch.releaseFingers();
    await advanceTime(300);

    expect(commands).toEqual([]);
  });

  it.each([
    ['Joystick', 'tiltUp', 'tilt', 0],
    ['Zoom', 'increment', 'zoom', 1],
  ])(
    'move briefly for the screen reader action %s %s',
    async (label, actionName, axis, startValue) => {
      const {camera} = await renderMonitorScreen();

      fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
        nativeEvent: {actionName},
      });
      await advanceTime(600);

      expect(camera.getPose()[axis]).toBeGreaterThan(startValue);
      await expectCameraAtRest(camera);
    },
  );
});

describe('React', () => {
  it('does not render while frames arrive and the camera is unchanged', async () => {
    const {services, onRender} = await renderMonitorScreen();
    const onFrame = jest.fn();
    services.videoSource.events.on('frame', onFrame);
    onRender.mockClear();

    await advanceTime(4000);

    expect(onFrame).toHaveBeenCalledTimes(100);
    expect(onRender).not.toHaveBeenCalled();
  });

  it.each([
    ['Joystick', 'moveStick'],
    ['Live view', 'moveStick'],
    ['Zoom', 'setZoom'],
  ])(
    'does not render while a finger moves on %s',
    async (label, commandName) => {
      const {camera, getCommands, onRender} = await renderMonitorScreen();
      // With the gimbal still and the zoom at its wide end, no report changes.
      camera.faults.commands.moveStick = 'ignored';
      onRender.mockClear();

      await pressFingers(label, {x: 22, y: 80}).slideFingers(30, {y: 2});

      expect(getCommands(commandName).length).toBeGreaterThan(5);
      expect(onRender).not.toHaveBeenCalled();
    },
  );
});
