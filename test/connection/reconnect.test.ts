import {recordCommands} from '../simulator/recordCommands';
import {advanceTime} from '../support/fakeClock';
import {connectUntil} from '../support/launchStore';
import {recordChanges} from './recordChanges';

async function loseLinkInOutage(app) {
  app.transports.conditions.isOutage = true;
  await app.waitForPhase('reconnecting', 2100);
  app.transports.conditions.isOutage = false;
}

async function failAfterPowerOff() {
  const app = await connectUntil('streaming');
  app.camera.powerOff();
  await app.waitForPhase('failed');
  return app;
}

it('waits 2, 4 and 8 s before its three attempts', async () => {
  const app = await connectUntil('streaming');
  const {cameraLink, connection} = app.services;
  const openDatalink = cameraLink.openDatalink.bind(cameraLink);
  const delaysMs = [];
  let scheduledAtMs;
  connection.events.on('state', () => (scheduledAtMs = performance.now()));
  cameraLink.openDatalink = signal => {
    delaysMs.push(performance.now() - scheduledAtMs);
    return openDatalink(signal);
  };

  app.camera.powerOff();
  await app.waitForPhase('failed');

  expect(delaysMs).toEqual([2000, 4000, 8000]);
});

it('keeps streaming when only BLE drops', async () => {
  const app = await connectUntil('streaming');
  const statuses = recordChanges(app.store, 'status');

  app.camera.disconnectBluetooth();
  await advanceTime(3000);

  expect(statuses).toEqual(['streaming']);
});

it('recovers from a short outage without joining Wi-Fi again', async () => {
  const app = await connectUntil('streaming');
  const joinNetwork = jest.spyOn(app.transports.wifi, 'joinNetwork');

  await loseLinkInOutage(app);
  await advanceTime(3000);

  expect(app.getConnection().status).toBe('streaming');
  expect(joinNetwork).not.toHaveBeenCalled();
});

it('sends the stops and replays no command when traffic resumes', async () => {
  const app = await connectUntil('streaming');
  app.transports.conditions.isOutage = true;
  app.services.control.setStickInput({pan: 0.3, tilt: 0});
  app.services.control.setEv(1);
  const commands = recordCommands(app.camera);

  await loseLinkInOutage(app);
  await app.waitForPhase('streaming');

  expect(new Set(commands.map(({name}) => name))).toEqual(
    new Set(['stopGimbal', 'stopZoom']),
  );
});

it.each([
  ['a Wi-Fi reset', camera => camera.accessPoint.resetPassword()],
  ['a rename', camera => camera.setName('Stage')],
  [
    'a quick power cycle',
    camera => {
      camera.powerOff();
      camera.powerOn();
    },
  ],
])('recovers from %s in the first attempt', async (_fault, applyFault) => {
  const app = await connectUntil('streaming');
  const attempts = recordChanges(app.store, 'reconnectAttempt');

  applyFault(app.camera);
  await advanceTime(11000);

  expect(attempts).toEqual([0, 1, 0]);
  expect(app.getConnection().status).toBe('streaming');
});

it('keeps trying while the camera holds the earlier connection for 41 s', async () => {
  const app = await connectUntil('streaming');
  app.camera.faults.isConnectionHeld = true;
  await loseLinkInOutage(app);
  await advanceTime(41000);
  expect(app.getConnection().controlOnlyCause).toBe('connectionHeld');

  app.camera.faults.isConnectionHeld = false;
  await advanceTime(4000);

  expect(app.getConnection().status).toBe('streaming');
});

it('falls back to control only, without the stale picture, when Wi-Fi stays down', async () => {
  const app = await connectUntil('streaming');

  app.transports.conditions.wifiError = 'wifiOff';
  app.camera.accessPoint.removeClient();
  await app.waitForPhase('controlOnly');

  expect(app.getConnection().controlOnlyCause).toBe('wifiOff');
  expect(app.store.getState().video.pictureSize).toBeNull();
});

describe('after the third attempt', () => {
  it('stays on Monitor with the last picture marked as frozen', async () => {
    const app = await failAfterPowerOff();

    expect(app.getConnection().error).toBe('linkLost');
    expect(app.navigator.state.root).toBe('Tabs');
    expect(app.store.getState().video.isFrozen).toBe(true);
  });

  it('reconnects without a tap when the camera is powered on again', async () => {
    const app = await failAfterPowerOff();
    await advanceTime(30000);

    app.camera.powerOn();
    await advanceTime(6000);

    expect(app.getConnection().status).toBe('streaming');
    expect(app.transports.countOpenResources().bleScans).toBe(0);
  });

  it('does not interrupt playback on a camera that returns', async () => {
    const app = await failAfterPowerOff();

    app.camera.powerOn();
    app.camera.settings.isPlayback = true;
    await advanceTime(8000);

    expect(app.camera.settings.isPlayback).toBe(true);
    expect(app.getConnection().controlOnlyCause).toBe('playbackOpen');
  });

  it('starts again from attempt 1 on Retry', async () => {
    const app = await failAfterPowerOff();

    app.services.connection.retryConnection();

    expect(app.getConnection()).toMatchObject({
      status: 'reconnecting',
      reconnectAttempt: 1,
    });
  });

  it('does not scan in the background', async () => {
    const app = await failAfterPowerOff();

    app.lifecycle.setVisibility('background');

    expect(app.transports.countOpenResources().bleScans).toBe(0);
  });

  it('names Bluetooth as the cause, and reconnects when it is turned on', async () => {
    const app = await connectUntil('streaming');
    app.permissions.setBluetoothStatus('off');
    app.transports.conditions.bluetoothError = 'bluetoothOff';
    app.camera.disconnectBluetooth();
    app.camera.accessPoint.removeClient();
    await app.waitForPhase('failed');
    expect(app.getConnection().error).toBe('bluetoothOff');

    app.transports.conditions.bluetoothError = null;
    app.permissions.setBluetoothStatus('on');
    await advanceTime(6000);

    expect(app.getConnection().status).toBe('streaming');
  });
});
