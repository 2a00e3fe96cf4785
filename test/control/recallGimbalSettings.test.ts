import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  getCommandNames,
  setUpControl,
  startRecall,
} from '../support/setUpControl';

const USER_SETTINGS = {gimbalSpeed: 'slow', isTiltLocked: true};

it('sets the fast speed and unlocks tilt 250 ms before a timed move', async () => {
  const {control, commands} = await setUpControl({settings: USER_SETTINGS});

  startRecall(control, {pan: 20});

  await advanceTime(250);
  expect(commands).toEqual([
    {name: 'setGimbalSpeed', speed: 'fast'},
    {name: 'setTiltLock', isLocked: false},
  ]);
  await advanceTime(50);
  expect(getCommandNames(commands)).toContain('moveToAngle');
});

it('steers at the default speed in closed loop', async () => {
  const {control, camera} = await setUpControl({
    model: 'Pocket 3',
    settings: USER_SETTINGS,
  });

  startRecall(control, {pan: 20});
  await advanceTime(500);

  expect(camera.settings).toMatchObject({
    gimbalSpeed: 'default',
    isTiltLocked: true,
  });
});

it.each([
  ['arrival', (_control, recall) => waitForResult(recall)],
  [
    'a second recall',
    control => waitForResult(startRecall(control, {pan: -20})),
  ],
  ['manual input', control => control.setStickInput({pan: 0.1, tilt: 0})],
  ['disconnect', control => control.releaseCamera()],
])('restores the gimbal settings after %s', async (_title, endRecall) => {
  const {control, camera} = await setUpControl({settings: USER_SETTINGS});
  const recall = startRecall(control, {pan: 40});
  await advanceTime(500);

  await endRecall(control, recall);

  expect(camera.settings).toMatchObject(USER_SETTINGS);
});

it.each([0, 5, 15, 100])(
  'neither moves nor keeps a setting when cancelled after %i ms',
  async delayMs => {
    const {control, camera} = await setUpControl({settings: USER_SETTINGS});
    startRecall(control, {pan: 40});
    await advanceTime(delayMs);

    control.stopMotion();
    await advanceTime(1000);

    expect(camera.getPose().pan).toBe(0);
    expect(camera.settings).toMatchObject(USER_SETTINGS);
  },
);

it('keeps the settings when a recall starts while their restore is being resent', async () => {
  const {control, camera, transports} = await setUpControl({
    settings: USER_SETTINGS,
  });
  const firstRecall = startRecall(control, {pan: 20});
  await advanceTime(500);
  transports.dropNextDatagram('setGimbalSpeed');
  await waitForResult(firstRecall);

  await waitForResult(startRecall(control, {pan: 0}));

  expect(camera.settings).toMatchObject(USER_SETTINGS);
});

it('restores the settings on disconnect right after a restore was lost in an outage', async () => {
  const {control, camera, transports} = await setUpControl({
    settings: USER_SETTINGS,
  });
  startRecall(control, {pan: 40}, 4000);
  await advanceTime(500);
  transports.conditions.isOutage = true;
  control.stopMotion();
  await advanceTime(500);
  transports.conditions.isOutage = false;

  control.releaseCamera();

  expect(camera.settings).toMatchObject(USER_SETTINGS);
});
