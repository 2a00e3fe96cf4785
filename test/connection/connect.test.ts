import {selectCameraProfiles} from '../../store/cameraProfiles';
import {connectCamera, disconnectCamera} from '../../store/connectionThunks';
import {selectPairingId} from '../../store/installation';
import {advanceTime, waitUntil} from '../support/fakeClock';
import {connectUntil, launchStore} from '../support/launchStore';
import {recordChanges} from './recordChanges';

describe('a first connection', () => {
  it.each(['Pocket 4 Pro', 'Pocket 4', 'Pocket 3'])(
    'passes through the four steps and opens Monitor on a %s',
    async model => {
      const app = await launchStore({model});
      const statuses = recordChanges(app.store, 'status');
      const steps = recordChanges(app.store, 'step');

      await app.tapCamera();
      await app.waitForPhase('streaming');

      expect(statuses).toEqual(['idle', 'pairing', 'wifi', 'streaming']);
      expect(steps).toEqual([
        null,
        'bluetooth',
        'pairing',
        'wifi',
        'video',
        null,
      ]);
      expect(app.navigator.state.root).toBe('Tabs');
    },
  );

  it('saves the camera', async () => {
    jest.setSystemTime(new Date('2027-03-01T10:00:00Z'));

    const {store, camera} = await connectUntil('streaming');

    expect(selectCameraProfiles(store.getState())).toEqual([
      {
        id: camera.identity.id,
        name: 'Studio Left',
        model: 'Pocket 4 Pro',
        verified: true,
        wifiSsid: 'Studio Left',
        lastConnectedAt: expect.stringMatching(/^2027-03-01T10:00:0/),
      },
    ]);
  });

  it('creates a pairing identifier of 32 hex digits', async () => {
    const {store} = await connectUntil('pairing');

    expect(selectPairingId(store.getState())).toMatch(/^[0-9a-f]{32}$/);
  });

  it('succeeds on Retry once the official app has let go', async () => {
    const app = await connectUntil('failed', {
      faults: {busy: 'pairingRefused'},
    });
    app.camera.faults.busy = null;

    app.services.connection.retryConnection();
    await advanceTime(3000);

    expect(app.getConnection().status).toBe('streaming');
  });

  it('fails after 15 s in the Wi-Fi step when BLE has dropped too', async () => {
    const app = await connectUntil('wifi', {
      faults: {accessPointDelayMs: 60000},
    });
    await advanceTime(5000);

    app.camera.powerOff();
    await advanceTime(12000);

    expect(app.getConnection()).toMatchObject({
      error: 'stepTimeout',
      step: 'wifi',
    });
    expect(app.navigator.state.root).toBe('Connect');
  });
});

describe('approval on the camera', () => {
  it('is a step with 15 s of its own', async () => {
    const app = await connectUntil('pairing', {
      faults: {approval: 'prompt'},
      conditions: {bleConnectMs: 8000},
    });
    await waitUntil(() => app.getConnection().step === 'approval');

    await advanceTime(14900);
    expect(app.getConnection().status).toBe('pairing');

    await advanceTime(100);
    expect(app.getConnection().error).toBe('approvalTimeout');
  });

  it('causes no error when it comes in the last second', async () => {
    const app = await connectUntil('pairing', {faults: {approval: 'prompt'}});
    const errors = recordChanges(app.store, 'error');
    await advanceTime(15000);

    app.camera.approvePairing();
    await app.waitForPhase('streaming');

    expect(errors).toEqual([null]);
  });

  it.each(['prompt', 'silent'])(
    'continues the connection a minute after the timeout (%s)',
    async approval => {
      const app = await connectUntil('failed', {faults: {approval}});
      await advanceTime(60000);

      app.camera.approvePairing();
      await advanceTime(3000);

      expect(app.getConnection().status).toBe('streaming');
    },
  );

  it('closes BLE after 90 s and keeps the error', async () => {
    const app = await connectUntil('pairing', {faults: {approval: 'prompt'}});

    await advanceTime(91000);

    expect(app.transports.countOpenResources().bleConnections).toBe(0);
    expect(app.getConnection().error).toBe('approvalTimeout');
  });
});

describe('a saved camera', () => {
  async function connectAgainAfter(changeCamera) {
    const app = await connectUntil('streaming');
    app.store.dispatch(disconnectCamera());
    await advanceTime(1000);
    changeCamera(app.camera);
    const [profile] = selectCameraProfiles(app.store.getState());
    await app.store.dispatch(connectCamera(profile));
    await advanceTime(3000);
    return app;
  }

  it('needs neither a scan nor a second approval', async () => {
    const app = await connectAgainAfter(camera => {
      camera.faults.approval = 'prompt';
    });

    expect(app.getConnection().status).toBe('streaming');
  });

  it('joins the new SSID after a rename and updates its one profile', async () => {
    const app = await connectAgainAfter(camera => camera.setName('Stage'));

    expect(app.transports.getJoinedSsid()).toBe('Stage');
    expect(app.getConnection().camera.name).toBe('Stage');
    expect(selectCameraProfiles(app.store.getState())).toMatchObject([
      {name: 'Stage', wifiSsid: 'Stage'},
    ]);
  });

  it('joins with the new password after a Wi-Fi reset', async () => {
    const app = await connectAgainAfter(camera =>
      camera.accessPoint.resetPassword(),
    );

    expect(app.getConnection().status).toBe('streaming');
  });
});
