import {advanceTime} from '../support/fakeClock';
import {setUpControl, startRecall} from '../support/setUpControl';

const POINT = {x: 0.25, y: 0.75};
const LOCK_DURATION_MS = 2500;

async function setUpLock(options) {
  const simulated = await setUpControl(options);
  simulated.control.lockAeAf(POINT);
  await advanceTime(LOCK_DURATION_MS);
  return simulated;
}

it('holds the focus point in AF-S and the metered exposure in manual mode', async () => {
  const {camera, notices} = await setUpLock();

  expect(camera.settings).toMatchObject({
    focusMode: 'AF-S',
    focusPoint: POINT,
    exposureMode: 'manual',
    iso: 400,
    shutter: '1/50',
  });
  expect(notices).toEqual([]);
});

it('shows the lock with the modes that the user chose', async () => {
  const {control} = await setUpLock();

  expect(control.getState()).toMatchObject({
    aeAfLocked: true,
    exposureMode: 'auto',
    focusMode: 'AF-C',
  });
});

it('shifts the shutter for an EV change, and shows that EV', async () => {
  const {control, camera} = await setUpLock();

  control.setEv(-1);
  await advanceTime(2500);

  expect(camera.settings.shutter).toBe('1/100');
  expect(control.getState().ev).toBe(-1);
});

it('applies an EV change made while the lock engages', async () => {
  const {control, camera} = await setUpControl();
  control.lockAeAf(POINT);

  control.setEv(-2);
  await advanceTime(LOCK_DURATION_MS);

  expect(camera.settings.shutter).toBe('1/200');
});

it('limits EV, with a notice, to the slowest shutter of the frame rate', async () => {
  const {control, notices} = await setUpLock();

  control.setEv(3);

  expect(control.getState()).toMatchObject({ev: 1, shutter: '1/25'});
  expect(notices).toEqual([{type: 'evLimitedByShutter'}]);
});

it.each([
  ['a tap', control => control.focusAtPoint({x: 0.5, y: 0.5})],
  ['a recall', control => startRecall(control, {pan: 10})],
  ['choosing Auto', control => control.setExposureMode('auto')],
  ['choosing AF-C', control => control.setFocusMode('AF-C')],
])('restores the modes on %s', async (_title, operateControl) => {
  const {control, camera} = await setUpLock();

  operateControl(control);
  await advanceTime(200);

  expect(control.getState()).toMatchObject({
    aeAfLocked: false,
    exposureMode: 'auto',
  });
  expect(camera.settings).toMatchObject({
    exposureMode: 'auto',
    focusMode: 'AF-C',
  });
});

it('restores the modes when the link closes in the same tick', async () => {
  const {control, camera, link} = await setUpLock();

  control.releaseCamera();
  link.disconnect();
  await advanceTime(200);

  expect(camera.settings).toMatchObject({
    exposureMode: 'auto',
    focusMode: 'AF-C',
  });
});

it('keeps the locked exposure when the user chooses Manual', async () => {
  const {control, camera} = await setUpLock();

  control.setExposureMode('manual');
  await advanceTime(200);

  expect(control.getState().aeAfLocked).toBe(false);
  expect(camera.settings).toMatchObject({
    exposureMode: 'manual',
    iso: 400,
    focusMode: 'AF-C',
  });
});

it('restores the modes from before the first lock after a second one', async () => {
  const {control, camera} = await setUpLock();
  control.lockAeAf({x: 0.9, y: 0.1});
  await advanceTime(LOCK_DURATION_MS);
  expect(camera.settings.exposureMode).toBe('manual');

  control.focusAtPoint(POINT);
  await advanceTime(200);

  expect(camera.settings).toMatchObject({
    exposureMode: 'auto',
    focusMode: 'AF-C',
  });
});

it('does not enter manual mode after a release during metering', async () => {
  const {control, camera} = await setUpControl();
  control.lockAeAf(POINT);
  await advanceTime(500);

  control.focusAtPoint({x: 0.5, y: 0.5});
  await advanceTime(LOCK_DURATION_MS);

  expect(camera.settings.exposureMode).toBe('auto');
});

it('leaves a manual exposure unchanged', async () => {
  const {camera} = await setUpLock({settings: {exposureMode: 'manual'}});

  expect(camera.settings).toMatchObject({
    focusMode: 'AF-S',
    iso: 800,
    shutter: '1/100',
  });
});

describe('in manual exposure with automatic ISO', () => {
  const options = {settings: {exposureMode: 'manual', iso: 'auto'}};

  it('holds the metered ISO and still shows Auto', async () => {
    const {control, camera} = await setUpLock(options);

    expect(camera.settings.iso).toBe(800);
    expect(control.getState().isoSetting).toBe('auto');
  });

  it.each([
    ['a tap', control => control.focusAtPoint(POINT), 'auto'],
    ['choosing ISO 200', control => control.setIso(200), 200],
  ])('ends on %s', async (_title, operateControl, expectedIso) => {
    const {control, camera} = await setUpLock(options);

    operateControl(control);
    await advanceTime(200);

    expect(control.getState().aeAfLocked).toBe(false);
    expect(camera.settings.iso).toBe(expectedIso);
  });
});

it('ends when the camera is set to Auto on its own screen', async () => {
  const {control, camera} = await setUpLock();

  camera.settings.exposureMode = 'auto';
  await advanceTime(1100);

  expect(control.getState().aeAfLocked).toBe(false);
});

it.each(['wrongState', 'notApplied'])(
  'ends with a notice when manual mode is %s',
  async fault => {
    const {control, camera, notices} = await setUpControl({
      faults: {commands: {setExposureMode: fault}},
    });

    control.lockAeAf(POINT);
    await advanceTime(3500);

    expect(control.getState().aeAfLocked).toBe(false);
    expect(camera.settings.focusMode).toBe('AF-C');
    expect(notices).toContainEqual({type: 'lockFailed'});
  },
);

it('ends with a notice when its first command is lost in an outage', async () => {
  const {control, transports, notices} = await setUpControl();
  transports.conditions.isOutage = true;
  control.lockAeAf(POINT);
  await advanceTime(500);

  transports.conditions.isOutage = false;
  await advanceTime(LOCK_DURATION_MS);

  expect(control.getState().aeAfLocked).toBe(false);
  expect(notices).toContainEqual({type: 'lockFailed'});
});
