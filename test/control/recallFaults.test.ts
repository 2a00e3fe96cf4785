import {recordCommands} from '../simulator/recordCommands';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  filterCommands,
  getCommandNames,
  setUpControl,
  startRecall,
} from '../support/setUpControl';

it('resends a lost timed move long before its planned end', async () => {
  const {control, camera, transports} = await setUpControl();
  transports.dropNextDatagram('moveToAngle');

  startRecall(control, {pan: 90}, 8000);
  await advanceTime(2000);

  expect(camera.getPose().pan).toBeGreaterThan(1);
});

it('sends a slow timed move only once', async () => {
  const {control, commands} = await setUpControl();

  await waitForResult(startRecall(control, {pan: 2}, 8000));

  expect(filterCommands(commands, 'moveToAngle')).toHaveLength(1);
});

it('hands the gimbal to the joystick although the first interrupt is lost', async () => {
  const {control, camera, transports} = await setUpControl();
  startRecall(control, {pan: 90}, 8000);
  await advanceTime(1000);
  transports.dropNextDatagram('interruptMove');

  control.setStickInput({pan: -1, tilt: 0});
  await advanceTime(500);

  expect(camera.getPose().pan).toBeLessThan(0);
});

it('corrects a head that was pushed aside at the end of a timed move', async () => {
  const {control, camera} = await setUpControl();
  const recall = startRecall(control, {pan: 40}, 2000);
  await advanceTime(2200);

  camera.setPose({pan: 25});

  expect(await waitForResult(recall)).toBe('arrived');
  expect(camera.getPose().pan).toBeCloseTo(40);
});

it('stops steering when the attitude reports end', async () => {
  const {control, camera, link} = await setUpControl({model: 'Pocket 3'});
  startRecall(control, {pan: 170});
  await advanceTime(500);

  link.events.events.attitude = [];
  await advanceTime(600);

  expect(camera.gimbal.isAtRest()).toBe(true);
});

it.each([
  ['Pocket 4 Pro', 'moveToAngle'],
  ['Pocket 3', 'moveStick'],
])(
  'reports a miss after two attempts when the %s ignores %s',
  async (model, command) => {
    const {control, camera, commands} = await setUpControl({
      model,
      faults: {commands: {[command]: 'ignored'}},
    });
    // Each attempt starts with this read.
    const attempts = recordCommands(
      camera,
      ({name}) => name === 'readGimbalSettings',
    );

    const result = await waitForResult(startRecall(control, {pan: 10}));

    expect(result).toBe('missed');
    expect(attempts).toHaveLength(2);
    expect(filterCommands(commands, command, 'stopGimbal').at(-1).name).toBe(
      'stopGimbal',
    );
  },
);

it('gives up before the end stop when the gimbal turns the wrong way', async () => {
  const {control, camera} = await setUpControl({
    model: 'Pocket 4',
    pose: {pan: 90},
    faults: {stickSpeedScale: -1},
  });

  const result = await waitForResult(startRecall(control, {pan: 150}));

  expect(result).toBe('missed');
  expect(camera.gimbal.endStopHitCount).toBe(0);
});

it('reports a miss, and stays clear of the stop, for a pan in the dead zone', async () => {
  const {control, camera} = await setUpControl();

  const result = await waitForResult(startRecall(control, {pan: -70}));

  expect(result).toBe('missed');
  expect(camera.gimbal.endStopHitCount).toBe(0);
});

it.each([
  ['a target above the timed range', {}, {tilt: 80}],
  ['a start above the timed range', {pose: {tilt: 80}}, {tilt: 60}],
  ['FPV mode', {settings: {gimbalMode: 'fpv'}}, {pan: 20}],
  [
    'unreadable gimbal settings',
    {faults: {commands: {readGimbalSettings: 'unsupported'}}},
    {pan: 20},
  ],
  [
    'a refused gimbal speed',
    {faults: {commands: {setGimbalSpeed: 'wrongState'}}},
    {pan: 20},
  ],
])(
  'steers a Pocket 4 Pro with the stick for %s',
  async (_title, options, target) => {
    const {control, commands} = await setUpControl(options);

    const result = await waitForResult(startRecall(control, target));

    expect(result).toBe('arrived');
    expect(getCommandNames(commands)).not.toContain('moveToAngle');
  },
);

it.each([
  [
    {model: 'Pocket 3', settings: {format: '4K'}},
    2,
    {type: 'zoomLimited', maximumZoom: 2},
  ],
  [{settings: {colorMode: 'D-Log2'}}, 1, {type: 'zoomBlockedByColorMode'}],
])(
  'moves the gimbal and explains a zoom that %j cannot reach',
  async (options, zoom, notice) => {
    const {control, camera, notices} = await setUpControl(options);

    const result = await waitForResult(
      startRecall(control, {pan: 20, zoom: 3}),
    );

    expect(result).toBe('arrived');
    expect(camera.getPose().zoom).toBe(zoom);
    expect(notices).toEqual([notice]);
  },
);
