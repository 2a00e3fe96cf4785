import {advanceTime, waitForResult} from '../support/fakeClock';
import {setUpControl, startRecall, SUBJECT_BOX} from '../support/setUpControl';

it('returns every field, unclamped and without delay, from a camera at rest', async () => {
  const {control} = await setUpControl({pose: {pan: -150, tilt: 100, zoom: 6}});

  expect(await control.captureShot()).toEqual({
    pan: -150,
    tilt: 100,
    zoom: 6,
    exposureMode: 'auto',
    ev: 0,
    iso: 400,
    shutter: '1/50',
    whiteBalanceMode: 'auto',
    whiteBalanceK: 4300,
    afPoint: {x: 0.5, y: 0.5},
  });
});

it.each([120, 820])(
  'holds the final pose when called as a move of %i ms ends',
  async durationMs => {
    const {control, camera} = await setUpControl({faults: {motorLagMs: 100}});
    control.setStickInput({pan: 1, tilt: -0.5});
    control.setZoomInput(1);
    await advanceTime(durationMs);

    const capture = control.captureShot();
    control.releaseManualInput();
    await advanceTime(2000);

    const shot = await capture;
    const {pan, tilt, zoom} = camera.getPose();
    expect(Math.hypot(shot.pan - pan, shot.tilt - tilt)).toBeLessThan(0.15);
    expect(shot.zoom).toBeCloseTo(zoom);
  },
);

it('waits for the end of a slow recall', async () => {
  const {control} = await setUpControl();
  startRecall(control, {pan: 40, zoom: 2}, 8000);
  await advanceTime(100);

  expect(await waitForResult(control.captureShot())).toMatchObject({
    pan: 40,
    zoom: 2,
  });
});

it('waits for the motion of tracking that has just started', async () => {
  const {control} = await setUpControl();
  control.startTracking(SUBJECT_BOX);

  const shot = await waitForResult(control.captureShot());

  expect(shot.pan).toBeGreaterThan(10);
});

it('holds settings that were changed just before', async () => {
  const {control} = await setUpControl();
  control.setEv(2 / 3);
  control.setWhiteBalance(5600);
  control.focusAtPoint({x: 0.25, y: 0.75});

  expect(await waitForResult(control.captureShot())).toMatchObject({
    ev: 2 / 3,
    whiteBalanceMode: 'custom',
    whiteBalanceK: 5600,
    afPoint: {x: 0.25, y: 0.75},
  });
});

it('does not hold a change that the camera never applies', async () => {
  const {control} = await setUpControl({
    faults: {commands: {setEv: 'notApplied'}},
  });
  control.setEv(2);

  expect(await waitForResult(control.captureShot())).toMatchObject({ev: 0});
});

it('holds Auto and the shown EV under the AE/AF lock', async () => {
  const {control} = await setUpControl();
  control.lockAeAf({x: 0.25, y: 0.75});
  await advanceTime(2500);
  control.setEv(-1);

  expect(await waitForResult(control.captureShot())).toMatchObject({
    exposureMode: 'auto',
    ev: -1,
  });
});

it('returns null when a new move starts before the camera settles', async () => {
  const {control} = await setUpControl();
  control.setStickInput({pan: 1, tilt: 0});
  await advanceTime(500);
  control.releaseStick();
  const capture = control.captureShot();

  startRecall(control, {pan: -30});

  expect(await waitForResult(capture)).toBeNull();
});

it('returns null while the joystick stays held', async () => {
  const {control} = await setUpControl();
  control.setStickInput({pan: 0.2, tilt: 0});

  expect(await waitForResult(control.captureShot())).toBeNull();
});

it('returns null, not the last report, when the camera is silent', async () => {
  const {control, camera} = await setUpControl();
  camera.powerOff();
  await advanceTime(600);

  expect(await waitForResult(control.captureShot())).toBeNull();
});

it('waits for a slow report of the final zoom', async () => {
  const {control, camera} = await setUpControl({
    faults: {minimumPushPeriodMs: 2000},
  });
  await advanceTime(500);
  control.setZoomInput(1);
  await advanceTime(700);
  control.releaseZoom();

  const shot = await waitForResult(control.captureShot());

  expect(camera.getPose().zoom).toBeGreaterThan(2);
  expect(shot.zoom).toBeCloseTo(camera.getPose().zoom);
});
