import {act} from '@testing-library/react-native';

import {createFakeDevice} from '../fakes/createFakeDevice';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {advanceTime, waitUntil} from '../support/fakeClock';
import {
  getVisibleScreen,
  pressButton,
  renderApp,
  renderConnect,
  renderMonitor,
} from '../support/renderApp';

const getText = text => getVisibleScreen().getByText(text);
const getButton = name => getVisibleScreen().getByRole('button', {name});

describe('Acceptance 1: First launch', () => {
  it('shows the onboarding cards, then Connect with an empty saved list', async () => {
    await renderApp();
    expect(getText('Close the official app')).toBeVisible();
    expect(getText('Keep the camera cool')).toBeVisible();
    expect(getText('Unofficial and private')).toBeVisible();

    await pressButton('I understand');

    expect(getText('No saved cameras yet')).toBeVisible();
  });
});

describe('Acceptance 2: Bluetooth permission denied', () => {
  it('explains the need, offers Open Settings and disables Scan', async () => {
    const device = createFakeDevice();
    device.permissions.setBluetoothStatus('denied');

    await renderConnect({device});

    expect(getText(/^Allow Bluetooth for Panbar/)).toBeVisible();
    expect(getButton('Open Settings')).toBeEnabled();
    expect(getButton('Scan')).toBeDisabled();
  });
});

describe('Acceptance 3: Camera held by the official app', () => {
  async function tapBusyCamera(busy) {
    const camera = new CameraSimulator();
    await renderConnect({camera});
    await pressButton('Scan');
    await advanceTime(500);
    camera.faults.busy = busy;
    await pressButton(/Studio Left/);
  }

  it.each([
    'noAdvertisement',
    'connectUnanswered',
    'pairingUnanswered',
    'pairingDisconnects',
    'pairingRefused',
    'credentialsWithheld',
  ])('says within 15 s that the camera is busy (%s)', async busy => {
    await tapBusyCamera(busy);

    await advanceTime(14999);

    expect(
      getText('Camera busy — close the official app and retry'),
    ).toBeVisible();
    expect(getButton('Retry')).toBeEnabled();
  });

  it('names the official app in control-only mode when only the video is withheld', async () => {
    await tapBusyCamera('videoUnanswered');

    await advanceTime(17000);

    expect(getText('No video — control only')).toBeVisible();
    expect(getText(/close the official app and retry/)).toBeVisible();
  });
});

describe('Acceptance 10: Link loss', () => {
  it('shows three reconnect attempts, then the failure', async () => {
    const {camera, store} = await renderMonitor();
    const getConnection = () => store.getState().connection;

    act(() => camera.powerOff());

    for (const attempt of [1, 2, 3]) {
      await waitUntil(() => getConnection().reconnectAttempt === attempt);
      expect(getText(new RegExp(`${attempt} of 3`))).toBeVisible();
    }
    await waitUntil(() => getConnection().status === 'failed', 25000);
    expect(getText('Connection lost')).toBeVisible();
    expect(getButton('Retry')).toBeEnabled();
  });
});
