import {act, fireEvent, screen} from '@testing-library/react-native';

import {createCameraServices} from '../../services/createCameraServices';
import {saveCameraProfile} from '../../store/cameraProfiles';
import {createFakeDevice} from '../fakes/createFakeDevice';
import {FAKE_CAMERA, FakeCameraLink} from '../fakes/FakeCameraLink';
import {FakeVideoSource} from '../fakes/FakeVideoSource';
import {advanceTime} from '../support/fakeClock';
import {
  getVisibleScreen,
  pressButton,
  pressTab,
  renderConnect,
} from '../support/renderApp';

const queryText = text => getVisibleScreen().queryByText(text);
const queryButton = name => getVisibleScreen().queryByRole('button', {name});

async function renderWithFakes(device = createFakeDevice()) {
  const link = new FakeCameraLink();
  const video = new FakeVideoSource();
  const cameraServices = createCameraServices(link, video);
  return {link, video, ...(await renderConnect({device, cameraServices}))};
}

async function tapNearbyCamera() {
  await pressButton('Scan');
  await advanceTime(100);
  await pressButton(/Scripted Camera/);
}

describe('Connect', () => {
  it.each([
    ['connectBluetooth', 'Bluetooth'],
    ['pairCamera', 'Pairing'],
    ['joinWifi', 'Wi-Fi'],
    ['openDatalink', 'Video'],
  ])('shows %s as the step %s', async (linkStep, text) => {
    const {link} = await renderWithFakes();
    link.stepFaults[linkStep] = 'stall';

    await tapNearbyCamera();

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({text});
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['Android Back', ({lifecycle}) => act(async () => lifecycle.pressBack())],
  ])('returns to the list on %s', async (_control, cancel) => {
    const {link, device} = await renderWithFakes();
    link.stepFaults.pairCamera = 'stall';
    await tapNearbyCamera();

    await cancel(device);

    expect(queryButton(/Scripted Camera/)).toBeEnabled();
    expect(link.isBluetoothConnected()).toBe(false);
  });

  it('leads to Monitor with the first frame after a Retry', async () => {
    const {link, video} = await renderWithFakes();
    link.stepFaults.pairCamera = 'cameraBusy';
    await tapNearbyCamera();
    delete link.stepFaults.pairCamera;

    await pressButton('Retry');
    await act(async () => video.showImage());

    expect(queryButton('Store A')).toBeEnabled();
  });

  it('offers Forget as an accessibility action', async () => {
    const {store} = await renderWithFakes();
    const lastConnectedAt = new Date().toISOString();
    act(() => {
      store.dispatch(
        saveCameraProfile({...FAKE_CAMERA, lastConnectedAt, wifiSsid: null}),
      );
    });

    fireEvent(queryButton(/Scripted Camera/), 'accessibilityAction', {
      nativeEvent: {actionName: 'forget'},
    });

    expect(queryText('No saved cameras yet')).toBeVisible();
  });

  it.each([
    ['denied', 'app'],
    ['off', 'bluetooth'],
  ])(
    'with Bluetooth %s, recovers by itself after a visit to the %s settings',
    async (status, page) => {
      const device = createFakeDevice();
      device.permissions.setBluetoothStatus(status);
      await renderWithFakes(device);
      await pressButton('Open Settings');

      await act(async () => {
        device.permissions.setBluetoothStatus('on');
        device.lifecycle.setVisibility('active');
      });

      expect(device.permissions.openedSettingsPages).toEqual([page]);
      expect(queryButton('Open Settings')).toBeNull();
      expect(queryButton('Scan')).toBeEnabled();
    },
  );

  it.each([
    ['Continue', 'granted'],
    ['Not now', 'undetermined'],
  ])(
    'explains location before the prompt, and scans after %s',
    async (answer, expectedStatus) => {
      const {device} = await renderWithFakes();
      device.permissions.locationStatus = 'undetermined';
      await pressButton('Scan');
      expect(queryText('Allow location for Wi-Fi')).toBeOnTheScreen();

      await pressButton(answer);

      expect(device.permissions.locationStatus).toBe(expectedStatus);
      expect(queryButton('Stop scanning')).toBeEnabled();
    },
  );
});

describe('the connection log', () => {
  async function openLogAfterScan() {
    jest.setSystemTime(new Date('2027-03-01T10:00:00Z'));
    const app = await renderWithFakes();
    await pressButton('Scan');
    await pressButton('Continue without a camera');
    await pressTab('Settings');
    await pressButton('Connection log');
    return app;
  }

  it('lists the newest event first', async () => {
    await openLogAfterScan();

    const entries = getVisibleScreen().getAllByText(/^(Scanning|Idle)$/);

    expect(entries.map(({props}) => props.children)).toEqual([
      'Idle',
      'Scanning',
    ]);
  });

  it('is shared as plain text', async () => {
    const {device} = await openLogAfterScan();

    await pressButton('Share log');

    expect(device.sharing.sharedText.split('\n')).toEqual([
      '2027-03-01T10:00:00.000Z [connection] Scanning',
      '2027-03-01T10:00:00.000Z [connection] Idle',
    ]);
  });
});
