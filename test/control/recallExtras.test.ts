import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  filterCommands,
  getCommandNames,
  setUpControl,
  startRecall,
} from '../support/setUpControl';

const EXTRA_COMMANDS = [
  'setExposureMode',
  'setIso',
  'setShutter',
  'setWhiteBalance',
  'setEv',
  'setFocusPoint',
];
const VALUES = {
  pan: 10,
  ev: 2 / 3,
  iso: 1600,
  shutter: '1/200',
  whiteBalanceK: 5600,
};
const AF_POINT = {x: 0.25, y: 0.75};

it('sends the move and the zoom, then mode, ISO, shutter and white balance', async () => {
  const {control, commands} = await setUpControl();

  await waitForResult(
    startRecall(control, {
      ...VALUES,
      exposureMode: 'manual',
      whiteBalanceMode: 'custom',
    }),
  );

  expect(
    filterCommands(commands, 'moveToAngle', 'setZoom', ...EXTRA_COMMANDS),
  ).toMatchObject([
    {name: 'moveToAngle', pan: 10},
    {name: 'setZoom', zoom: 1},
    {name: 'setExposureMode', mode: 'manual'},
    {name: 'setIso', iso: 1600},
    {name: 'setShutter', shutter: '1/200'},
    {name: 'setWhiteBalance', whiteBalance: 5600},
  ]);
});

it('recalls Auto as Auto, with its EV and without the values metered then', async () => {
  const {control, commands} = await setUpControl({
    settings: {exposureMode: 'manual', whiteBalance: 3200},
  });

  await waitForResult(
    startRecall(control, {
      ...VALUES,
      exposureMode: 'auto',
      whiteBalanceMode: 'auto',
    }),
  );

  expect(filterCommands(commands, ...EXTRA_COMMANDS)).toMatchObject([
    {name: 'setExposureMode', mode: 'auto'},
    {name: 'setWhiteBalance', whiteBalance: 'auto'},
    {name: 'setEv', ev: 2 / 3},
  ]);
});

it('writes no setting that the shot does not hold', async () => {
  const {control, commands} = await setUpControl();

  await waitForResult(startRecall(control, {pan: 10}));

  expect(filterCommands(commands, ...EXTRA_COMMANDS)).toEqual([]);
});

it('sends the other extras when one is refused', async () => {
  const {control, camera} = await setUpControl({
    faults: {commands: {setWhiteBalance: 'unsupported'}},
  });

  await waitForResult(startRecall(control, VALUES));

  expect(camera.settings.ev).toBe(2 / 3);
});

it('applies a manual shot over the AE/AF lock', async () => {
  const {control, camera} = await setUpControl();
  control.lockAeAf(AF_POINT);
  await advanceTime(2500);

  await waitForResult(
    startRecall(control, {...VALUES, exposureMode: 'manual'}),
  );

  expect(camera.settings).toMatchObject({
    exposureMode: 'manual',
    iso: 1600,
    focusMode: 'AF-C',
  });
});

it('focuses once, at rest, after a short move', async () => {
  const {control, camera} = await setUpControl();
  const focusPans = [];
  camera.events.on(
    'command',
    ({name}) =>
      name === 'setFocusPoint' && focusPans.push(camera.getPose().pan),
  );

  startRecall(control, {pan: 30, afPoint: AF_POINT});
  await advanceTime(4000);

  expect(focusPans).toEqual([30]);
  expect(camera.settings.focusPoint).toEqual(AF_POINT);
});

it('focuses after 3 s and again on arrival in a long move', async () => {
  const {control, commands} = await setUpControl();

  const recall = startRecall(control, {pan: 30, afPoint: AF_POINT}, 4000);

  await advanceTime(2990);
  expect(filterCommands(commands, 'setFocusPoint')).toHaveLength(0);
  await advanceTime(10);
  expect(filterCommands(commands, 'setFocusPoint')).toHaveLength(1);
  await waitForResult(recall);
  expect(filterCommands(commands, 'setFocusPoint')).toHaveLength(2);
});

it('drops the pending autofocus on manual input', async () => {
  const {control, commands} = await setUpControl();
  startRecall(control, {pan: 30, afPoint: AF_POINT}, 2000);
  await advanceTime(1000);

  control.setStickInput({pan: 0.1, tilt: 0});
  await advanceTime(2500);

  expect(getCommandNames(commands)).not.toContain('setFocusPoint');
});

it('keeps moving, and keeps the focus point of a tap made on the way', async () => {
  const {control, commands} = await setUpControl();
  const recall = startRecall(control, {pan: 30, afPoint: AF_POINT}, 2000);
  await advanceTime(1000);

  control.focusAtPoint({x: 1, y: 0});

  expect(await waitForResult(recall)).toBe('arrived');
  expect(filterCommands(commands, 'setFocusPoint')).toEqual([
    {name: 'setFocusPoint', point: {x: 1, y: 0}},
  ]);
});
