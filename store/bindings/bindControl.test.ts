import {configureStore} from '@reduxjs/toolkit';

import {CameraController} from '../../camera/control/CameraController';
import {FakeCameraLink} from '../../test/fakes/FakeCameraLink';
import {selectCameraState} from '../camera';
import {rootReducer} from '../rootReducer';
import {updateSettings} from '../settings';
import {selectToast} from '../toast';
import {bindControl} from './bindControl';

function setUpBinding() {
  const link = new FakeCameraLink();
  const control = new CameraController(link);
  const store = configureStore({reducer: rootReducer});
  bindControl(store, {control});
  return {link, control, store};
}

it('copies the camera state to the store', () => {
  const {link, store} = setUpBinding();

  link.reportTelemetry({batteryPct: 14});

  expect(selectCameraState(store.getState()).batteryPct).toBe(14);
});

it('applies a changed setting to the next manual input', () => {
  const {link, control, store} = setUpBinding();
  store.dispatch(updateSettings({invertTilt: true}));

  control.setStickInput({pan: 1, tilt: 1});

  expect(link.sentCommands).toEqual([['sendStick', {pan: 1, tilt: -1}]]);
});

it.each([
  [
    {zoom: 2, maximumZoom: 2},
    'Zoom is limited to 2.0× in this recording format',
  ],
  [
    {zoom: 1, colorMode: 'D-Log2'},
    'No zoom in D-Log2 — switch the camera to D-Log',
  ],
])(
  'explains in a toast why a camera with %j does not zoom',
  (telemetry, text) => {
    const {link, control, store} = setUpBinding();
    link.reportTelemetry(telemetry);

    control.setZoomInput(1);

    expect(selectToast(store.getState())).toMatchObject({text});
  },
);

it.each([
  ['unsupported', 'Recording isn’t supported on this camera'],
  ['wrongState', 'Recording isn’t available in the camera’s current mode'],
  ['cardFull', 'The card is full — free some space or swap it'],
  ['unanswered', 'Recording didn’t start or stop — check the camera'],
])(
  'shows an error toast when a record command ends as %s',
  async (result, text) => {
    const {link, control, store} = setUpBinding();
    link.commandResults.setRecording = result;

    control.toggleRecording();
    await jest.advanceTimersByTimeAsync(2000);

    expect(selectToast(store.getState())).toEqual({tone: 'error', text});
  },
);
