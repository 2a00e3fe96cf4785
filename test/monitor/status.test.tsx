import {act, screen} from '@testing-library/react-native';

import {INITIAL_CONNECTION_STATE} from '../../camera/connection/CameraConnection';
import {setConnectionState} from '../../store/connection';
import {connectCamera} from '../../store/connectionThunks';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {launchStore} from '../support/launchStore';
import {advanceTime, waitUntil} from '../support/fakeClock';
import {LANDSCAPE} from '../support/renderApp';
import {pressFingers, tapControl} from '../support/touchscreen';
import {
  getButton,
  pressButton,
  renderMonitorScreen,
} from './renderMonitorScreen';

const waitForText = (text: string | RegExp) =>
  waitUntil(() => screen.queryByText(text));

describe('the top bar', () => {
  it('shows a recording as pending until the camera reports it', async () => {
    await renderMonitorScreen();

    tapControl('Start recording');
    expect(getButton('Start recording')).toBeBusy();

    await waitForText('REC 00:01');
    expect(getButton('Stop recording')).not.toBeBusy();
  });

  it('warns of a low battery and of heat', async () => {
    const camera = new CameraSimulator({
      settings: {batteryPct: 9},
      faults: {isOverheated: true},
    });

    await renderMonitorScreen({camera});

    expect(getButton('Camera details')).toHaveAccessibilityValue({
      text: 'Live, Battery low, 9%, Temperature warning',
    });
  });

  it('leads to the other tabs in landscape, where they get the tab bar back', async () => {
    const {services} = await renderMonitorScreen({windowSize: LANDSCAPE});
    expect(services.navigator.state.isMonitorFullScreen).toBe(true);

    await pressButton('Presets');

    expect(services.navigator.state).toMatchObject({
      tab: 'Presets',
      isMonitorFullScreen: false,
    });
  });

  it('disconnects through the camera details', async () => {
    const {services, transports} = await renderMonitorScreen();
    await pressButton('Camera details');

    await pressButton('Disconnect');
    await advanceTime(1000);

    expect(services.navigator.state.root).toBe('Connect');
    expect(transports.getJoinedSsid()).toBeNull();
  });
});

describe('the touch lock', () => {
  it.each([
    ['a tab', ({navigator}) => navigator.pressTab('Presets')],
    ['Android Back', ({lifecycle}) => lifecycle.pressBack()],
  ])('answers %s with how to unlock', async (_input, applyInput) => {
    const {services, getToast} = await renderMonitorScreen();
    tapControl('Touch lock');

    act(() => {
      applyInput(services);
    });

    expect(services.navigator.state.tab).toBe('Monitor');
    expect(getToast().text).toBe('Hold the padlock for 1 second to unlock');
  });

  it('stays on after a hold of less than 1 s', async () => {
    await renderMonitorScreen();
    tapControl('Touch lock');

    const hold = pressFingers('Touch lock', {x: 20, y: 20});
    await advanceTime(990);
    hold.releaseFingers();
    await advanceTime(100);

    expect(getButton('Touch lock')).toBeSelected();
    expect(screen.queryByLabelText('Joystick')).toBeNull();
  });
});

describe('without a live picture', () => {
  it('a lost camera shows as frozen, then reconnecting, then failed with Retry', async () => {
    const {camera} = await renderMonitorScreen();

    camera.powerOff();

    await waitForText('Picture frozen');
    await waitForText('Reconnecting — 1 of 3');
    await advanceTime(60000);
    expect(getButton('Retry')).toBeEnabled();
  });

  it('control only names its cause and gets the picture on Retry video', async () => {
    const {camera, store, transports} = await renderMonitorScreen({
      launch: launchStore,
    });
    transports.conditions.wifiError = 'wifiFailed';
    await act(() => store.dispatch(connectCamera(camera.identity)));
    await waitForText('Couldn’t join the camera’s Wi-Fi.');
    await waitForText('This camera needs Wi-Fi for control.');
    expect(screen.getByLabelText('Joystick')).toBeDisabled();

    transports.conditions.wifiError = null;
    await pressButton('Retry video');

    await waitForText('Live');
    expect(screen.getByLabelText('Joystick')).toBeEnabled();
  });

  it('playback on the camera can be closed', async () => {
    const {camera} = await renderMonitorScreen();
    camera.settings.isPlayback = true;
    await waitForText('Playback is open on the camera');

    await pressButton('Return to live view');

    await waitForText('Live');
    expect(camera.settings.isPlayback).toBe(false);
  });

  it('no camera leads to Connect', async () => {
    const {services} = await renderMonitorScreen({launch: launchStore});

    await pressButton('Connect');

    expect(services.navigator.state.root).toBe('Connect');
  });
});

it('clean view keeps the banners and only the button that ends it', async () => {
  const camera = new CameraSimulator({
    model: 'Pocket 4',
    faults: {isOverheated: true},
  });
  await renderMonitorScreen({camera});
  await pressButton('Tools');

  await pressButton('Clean view');

  expect(screen.getByRole('button')).toHaveAccessibleName('Show controls');
  expect(screen.getByText(/Camera is hot/)).toBeOnTheScreen();
  expect(screen.getByText('Experimental')).toBeOnTheScreen();
});

it('a dismissible heat reminder appears after 45 minutes connected', async () => {
  const {camera, store} = await renderMonitorScreen({launch: launchStore});
  act(() => {
    store.dispatch(
      setConnectionState({
        ...INITIAL_CONNECTION_STATE,
        status: 'streaming',
        camera: camera.identity,
      }),
    );
  });
  await advanceTime(45 * 60000 - 1);
  expect(screen.queryByText(/45 minutes/)).toBeNull();

  await advanceTime(1);
  expect(screen.getByText(/45 minutes/)).toBeOnTheScreen();

  await pressButton('Dismiss');
  expect(screen.queryByText(/45 minutes/)).toBeNull();
});
