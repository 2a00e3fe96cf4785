import {advanceTime} from '../support/fakeClock';
import {setUpControl} from '../support/setUpControl';

it('shows a pending start until the camera reports the recording', async () => {
  const {control} = await setUpControl();

  control.toggleRecording();

  expect(control.getState()).toMatchObject({
    recordState: 'starting',
    recording: false,
  });
  await advanceTime(800);
  expect(control.getState()).toMatchObject({
    recordState: 'recording',
    recording: true,
  });
});

it('shows a pending stop until the camera reports the end', async () => {
  const {control} = await setUpControl();
  control.toggleRecording();
  await advanceTime(800);

  control.toggleRecording();

  expect(control.getState()).toMatchObject({
    recordState: 'stopping',
    recording: true,
  });
  await advanceTime(900);
  expect(control.getState()).toMatchObject({
    recordState: 'idle',
    recording: false,
  });
});

it('ignores a second toggle while the start is pending', async () => {
  const {control, commands} = await setUpControl();
  control.toggleRecording();
  await advanceTime(200);

  control.toggleRecording();
  await advanceTime(800);

  expect(commands).toEqual([{name: 'setRecording', isRecording: true}]);
});

it.each([
  ['missing', 'cardMissing'],
  ['full', 'cardFull'],
])('says why it cannot record when the card is %s', async (storage, result) => {
  const {control, notices} = await setUpControl({settings: {storage}});

  control.toggleRecording();
  await advanceTime(50);

  expect(control.getState()).toMatchObject({
    recordState: 'idle',
    unsupportedFeatures: [],
  });
  expect(notices).toEqual([{type: 'commandFailed', feature: 'record', result}]);
});

it('ends the pending state with a notice when the camera never starts', async () => {
  const {control, notices} = await setUpControl({
    faults: {commands: {setRecording: 'ignored'}},
  });

  control.toggleRecording();
  await advanceTime(2100);

  expect(control.getState().recordState).toBe('idle');
  expect(notices).toEqual([{type: 'changeUnconfirmed', feature: 'record'}]);
});

it('leaves a recording running on disconnect', async () => {
  const {control, camera} = await setUpControl();
  control.toggleRecording();
  await advanceTime(800);

  control.releaseCamera();
  await advanceTime(1000);

  expect(camera.recorder.getState()).toBe('recording');
});
