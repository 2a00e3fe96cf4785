import {advanceTime} from '../support/fakeClock';
import {
  filterCommands,
  getCommandNames,
  setUpControl,
} from '../support/setUpControl';

const RIGHT = {pan: 0.5, tilt: 0};

it('sends the first command and the stop in the calling tick', async () => {
  const {control, commands} = await setUpControl();

  control.setStickInput(RIGHT);
  control.releaseStick();

  expect(commands).toEqual([
    {name: 'moveStick', pan: 0.5, tilt: 0},
    {name: 'stopGimbal'},
  ]);
});

it.each([1, 50, 125])(
  'sends at 20 Hz while input arrives at %i Hz',
  async inputRate => {
    const {control, commands} = await setUpControl();

    for (let index = 0; index < inputRate; index++) {
      control.setStickInput(RIGHT);
      await advanceTime(1000 / inputRate);
    }

    expect(commands).toHaveLength(21);
  },
);

it('repeats the stop five times and then sends nothing', async () => {
  const {control, commands} = await setUpControl();
  control.setStickInput(RIGHT);

  control.releaseStick();

  await advanceTime(250);
  expect(filterCommands(commands, 'stopGimbal')).toHaveLength(6);
  await advanceTime(2000);
  expect(commands).toHaveLength(7);
});

it('does not stream stops while a finger rests at the centre', async () => {
  const {control, commands} = await setUpControl();
  control.setStickInput(RIGHT);

  for (let index = 0; index < 50; index++) {
    control.setStickInput({pan: 0, tilt: 0});
    await advanceTime(20);
  }

  expect(filterCommands(commands, 'stopGimbal')).toHaveLength(6);
});

it('ends the stop repeats on new input', async () => {
  const {control, commands} = await setUpControl();
  control.setStickInput(RIGHT);
  control.releaseStick();

  control.setStickInput(RIGHT);
  await advanceTime(100);

  expect(getCommandNames(commands)).toEqual([
    'moveStick',
    'stopGimbal',
    'moveStick',
    'moveStick',
    'moveStick',
  ]);
});

it('stops the gimbal although the first stop is lost', async () => {
  const {control, camera, transports} = await setUpControl();
  control.setStickInput(RIGHT);
  transports.dropNextDatagram('stopGimbal');

  control.releaseStick();

  expect(camera.isAtRest()).toBe(false);
  await advanceTime(60);
  expect(camera.isAtRest()).toBe(true);
});

it('applies the curve and the inversion settings', async () => {
  const {control, commands} = await setUpControl();
  control.setManualInputSettings({
    speedCurve: 'expo',
    invertPan: true,
    invertTilt: false,
  });

  control.setStickInput({pan: 0.5, tilt: 1});

  expect(commands).toEqual([
    {name: 'moveStick', pan: expect.closeTo(-0.33), tilt: 1},
  ]);
});

it('negates pan after the camera flips to the selfie pose', async () => {
  const {control, camera, commands} = await setUpControl();
  camera.flipGimbal();
  await advanceTime(1200);

  control.setStickInput({pan: 0.5, tilt: 0.5});

  expect(commands).toEqual([{name: 'moveStick', pan: -0.5, tilt: 0.5}]);
});

it('keeps panning when the zoom is released', async () => {
  const {control, camera} = await setUpControl();
  control.setStickInput({pan: 1, tilt: 0});
  control.setZoomInput(1);

  control.releaseZoom();
  await advanceTime(1000);

  expect(camera.getPose().pan).toBeCloseTo(42);
});

it.each(['releaseManualInput', 'stopMotion', 'releaseCamera'])(
  '%s stops a held stick and zoom in the calling tick',
  async method => {
    const {control, commands} = await setUpControl();
    control.setStickInput(RIGHT);
    control.setZoomInput(1);

    control[method]();

    expect(getCommandNames(commands)).toEqual([
      'moveStick',
      'setZoom',
      'stopGimbal',
      'stopZoom',
    ]);
    await advanceTime(500);
    expect(filterCommands(commands, 'moveStick', 'setZoom')).toHaveLength(2);
  },
);

it('recenters the gimbal', async () => {
  const {control, camera} = await setUpControl({pose: {pan: 40, tilt: 20}});

  control.recenterGimbal();
  await advanceTime(1100);

  expect(camera.getPose()).toEqual({pan: 0, tilt: 0, zoom: 1});
});
