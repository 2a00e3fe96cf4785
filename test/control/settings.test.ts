import {advanceTime} from '../support/fakeClock';
import {setUpControl} from '../support/setUpControl';

const MANUAL = {exposureMode: 'manual'};

describe.each([
  {feature: 'ev', command: 'setEv', value: 2 / 3, field: 'ev', previous: 0},
  {
    feature: 'exposureMode',
    command: 'setExposureMode',
    value: 'manual',
    field: 'exposureMode',
    previous: 'auto',
  },
  {
    feature: 'iso',
    command: 'setIso',
    value: 1600,
    field: 'iso',
    previous: 800,
    settings: MANUAL,
  },
  {
    feature: 'shutter',
    command: 'setShutter',
    value: '1/200',
    field: 'shutter',
    previous: '1/100',
    settings: MANUAL,
  },
  {
    feature: 'whiteBalance',
    command: 'setWhiteBalance',
    value: 5600,
    field: 'whiteBalanceK',
    previous: 4300,
  },
  {
    feature: 'focusMode',
    command: 'setFocusMode',
    value: 'AF-S',
    field: 'focusMode',
    previous: 'AF-C',
  },
])('$command', ({feature, command, value, field, previous, settings}) => {
  it('shows only the new value, from the calling tick until after the confirmation', async () => {
    const {control, camera, notices} = await setUpControl({
      settings,
      faults: {settingDelayMs: 900},
    });

    control[command](value);
    const readouts = new Set([control.getState()[field]]);
    control.events.on('state', state => readouts.add(state[field]));
    await advanceTime(2500);

    expect([...readouts]).toEqual([value]);
    expect(camera.settings[feature]).toBe(value);
    expect(notices).toEqual([]);
  });

  it('reverts with a notice after 2 s without a confirmation', async () => {
    const {control, notices} = await setUpControl({
      settings,
      faults: {commands: {[command]: 'notApplied'}},
    });

    control[command](value);
    await advanceTime(2000);

    expect(control.getState()[field]).toBe(previous);
    expect(notices).toEqual([{type: 'changeUnconfirmed', feature}]);
  });
});

it('hides a late report of an earlier EV after a change back', async () => {
  const {control} = await setUpControl({faults: {settingDelayMs: 700}});
  control.setEv(1);
  await advanceTime(500);

  control.setEv(0);
  const readouts = new Set([control.getState().ev]);
  control.events.on('state', ({ev}) => readouts.add(ev));
  await advanceTime(2500);

  expect([...readouts]).toEqual([0]);
});

it('returns to exactly 0 after seven EV steps down and seven up', async () => {
  const {control} = await setUpControl();

  for (const step of [...Array(7).fill(-1 / 3), ...Array(7).fill(1 / 3)]) {
    control.setEv(control.getState().ev + step);
  }

  expect(control.getState().ev).toBe(0);
});

it('keeps a change whose reply is lost and whose value is reported', async () => {
  const {control, notices} = await setUpControl({
    faults: {commands: {setEv: 'replyLost'}},
  });

  control.setEv(1);
  await advanceTime(2500);

  expect(control.getState().ev).toBe(1);
  expect(notices).toEqual([]);
});

it('emits no state while the camera reports nothing new', async () => {
  const {control} = await setUpControl();
  const listener = jest.fn();
  control.events.on('state', listener);

  await advanceTime(2000);

  expect(listener).not.toHaveBeenCalled();
});

it('gives no notice for a change that was pending at disconnect', async () => {
  const {control, link, notices} = await setUpControl();
  control.setEv(1);

  control.releaseCamera();
  link.disconnect();
  await advanceTime(2500);

  expect(notices).toEqual([]);
});
