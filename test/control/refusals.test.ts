import {advanceTime} from '../support/fakeClock';
import {
  filterCommands,
  setUpControl,
  SUBJECT_BOX,
} from '../support/setUpControl';

it.each([
  ['zoom', 'setZoom', control => control.setZoomInput(1)],
  ['recenter', 'recenterGimbal', control => control.recenterGimbal()],
  ['ev', 'setEv', control => control.setEv(1)],
  [
    'focusPoint',
    'setFocusPoint',
    control => control.focusAtPoint({x: 0.2, y: 0.2}),
  ],
  ['tracking', 'setTrackingBox', control => control.startTracking(SUBJECT_BOX)],
  ['record', 'setRecording', control => control.toggleRecording()],
])(
  'disables %s after an "unsupported" reply',
  async (feature, command, operateControl) => {
    const {control, commands, notices} = await setUpControl({
      faults: {commands: {[command]: 'unsupported'}},
    });

    operateControl(control);
    await advanceTime(200);
    control.releaseManualInput();
    operateControl(control);
    await advanceTime(200);

    expect(control.getState().unsupportedFeatures).toEqual([feature]);
    expect(filterCommands(commands, command)).toHaveLength(1);
    expect(notices).toEqual([
      {type: 'commandFailed', feature, result: 'unsupported'},
    ]);
  },
);

it('enables every feature again on disconnect', async () => {
  const {control} = await setUpControl({
    faults: {commands: {setEv: 'unsupported'}},
  });
  control.setEv(1);
  await advanceTime(100);

  control.releaseCamera();

  expect(control.getState().unsupportedFeatures).toEqual([]);
});

it('reverts at once, and disables nothing, after a refusal that depends on state', async () => {
  const {control, notices} = await setUpControl({
    faults: {commands: {setEv: 'wrongState'}},
  });

  control.setEv(1);
  await advanceTime(50);

  expect(control.getState()).toMatchObject({ev: 0, unsupportedFeatures: []});
  expect(notices).toEqual([
    {type: 'commandFailed', feature: 'ev', result: 'wrongState'},
  ]);
});
