import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  getCommandNames,
  setUpControl,
  startRecall,
  SUBJECT_BOX,
} from '../support/setUpControl';

async function runOutage(transports, durationMs, actDuringOutage = () => {}) {
  transports.conditions.isOutage = true;
  actDuringOutage();
  await advanceTime(durationMs);
  transports.conditions.isOutage = false;
}

function reopenDatalink(link) {
  return waitForResult(link.openDatalink(new AbortController().signal));
}

it.each([
  [
    'a stick',
    control => control.setStickInput({pan: 0.5, tilt: 0}),
    control => control.releaseStick(),
  ],
  [
    'a timed move',
    control => startRecall(control, {pan: 90}, 8000),
    control => control.stopMotion(),
  ],
  [
    'tracking',
    control => control.startTracking(SUBJECT_BOX),
    control => control.stopMotion(),
  ],
])(
  'stops %s that was ended during an outage within 300 ms of its end',
  async (_title, startMotion, endMotion) => {
    const {control, camera, transports} = await setUpControl();
    startMotion(control);
    await advanceTime(1000);

    await runOutage(transports, 1000, () => endMotion(control));

    expect(camera.isAtRest()).toBe(false);
    await advanceTime(300);
    expect(camera.isAtRest()).toBe(true);
  },
);

it('sends only stops after a lost link, although the controls were never released', async () => {
  const {control, link, transports, commands} = await setUpControl();
  control.setStickInput({pan: 0.2, tilt: 0});
  control.setZoomInput(0.2);
  await runOutage(transports, 2500, () => control.setEv(1));
  commands.length = 0;

  await reopenDatalink(link);
  await advanceTime(1000);

  expect(new Set(getCommandNames(commands))).toEqual(
    new Set(['stopGimbal', 'stopZoom']),
  );
});

it('keeps following a held stick after a short outage', async () => {
  const {control, camera, transports} = await setUpControl();
  control.setStickInput({pan: 0.5, tilt: 0});

  await runOutage(transports, 500);
  await advanceTime(500);

  expect(camera.isAtRest()).toBe(false);
});

it.each(['Pocket 4 Pro', 'Pocket 3'])(
  'completes a recall on the %s across a short outage',
  async model => {
    const {control, transports, commands} = await setUpControl({model});
    const recall = startRecall(control, {pan: 90, zoom: 2}, 4000);
    await advanceTime(1000);

    await runOutage(transports, 800);

    expect(await waitForResult(recall)).toBe('arrived');
    expect(getCommandNames(commands)).not.toContain('interruptMove');
  },
);

it('cancels a recall when the link is lost', async () => {
  const {control, transports} = await setUpControl();
  const recall = startRecall(control, {pan: 90}, 8000);
  await advanceTime(1000);

  await runOutage(transports, 2500);

  expect(await recall).toBe('cancelled');
});

it('ends tracking when the link is lost', async () => {
  const {control, transports} = await setUpControl();
  control.startTracking(SUBJECT_BOX);
  await advanceTime(1000);

  await runOutage(transports, 2500);

  expect(control.getState().trackingBox).toBeNull();
});

it('restores the gimbal speed of a recall that a lost link ended', async () => {
  const {control, camera, link, transports} = await setUpControl({
    settings: {gimbalSpeed: 'slow'},
  });
  startRecall(control, {pan: 90}, 8000);
  await advanceTime(1000);
  await runOutage(transports, 4000);

  await reopenDatalink(link);

  expect(camera.settings.gimbalSpeed).toBe('slow');
});

it('stops a gimbal that missed every stop while its reports still arrived', async () => {
  const {control, camera} = await setUpControl();
  control.setStickInput({pan: 0.5, tilt: 0});
  camera.faults.commands.stopGimbal = 'ignored';
  control.releaseStick();
  await advanceTime(500);

  camera.faults.commands = {};
  await advanceTime(700);

  expect(camera.isAtRest()).toBe(true);
});

it.each([
  ['tracking', control => control.startTracking(SUBJECT_BOX)],
  ['a timed move', control => startRecall(control, {pan: 90}, 4000)],
])('does not take %s for a missed stop', async (_title, startMotion) => {
  const {control, commands} = await setUpControl();
  control.setStickInput({pan: 0.5, tilt: 0});
  startMotion(control);
  await advanceTime(500);
  commands.length = 0;

  await advanceTime(1500);

  expect(getCommandNames(commands)).not.toContain('stopGimbal');
});

describe('an AE/AF lock that is released during an outage', () => {
  async function releaseLockInOutage(durationMs) {
    const simulated = await setUpControl();
    const {control, transports} = simulated;
    control.lockAeAf({x: 0.25, y: 0.75});
    await advanceTime(2500);
    await runOutage(transports, durationMs, () =>
      control.focusAtPoint({x: 0.5, y: 0.5}),
    );
    return simulated;
  }

  it.each([
    ['traffic resumes', 1000, () => {}],
    ['the link is reopened', 4500, reopenDatalink],
  ])('restores the modes when %s', async (_title, durationMs, restoreLink) => {
    const {camera, link} = await releaseLockInOutage(durationMs);

    await restoreLink(link);
    await advanceTime(300);

    expect(camera.settings).toMatchObject({
      exposureMode: 'auto',
      focusMode: 'AF-C',
    });
  });

  it('does not restore a mode that the user has replaced', async () => {
    const {control, camera} = await releaseLockInOutage(1000);

    control.setExposureMode('manual');
    await advanceTime(300);

    expect(camera.settings).toMatchObject({
      exposureMode: 'manual',
      focusMode: 'AF-C',
    });
  });
});
