import {startScan} from '../../store/connectionThunks';
import {
  selectBluetoothStatus,
  selectNearbyCameras,
} from '../../store/discovery';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {advanceTime} from '../support/fakeClock';
import {launchStore} from '../support/launchStore';

async function scanFor(durationMs, options = {}) {
  const app = await launchStore(options);
  await app.store.dispatch(startScan());
  await advanceTime(durationMs);
  return app;
}

it('lists cameras in order of discovery, not of signal strength', async () => {
  const app = await scanFor(1000, {
    faults: {busy: 'noAdvertisement'},
    otherCameras: [new CameraSimulator({model: 'Pocket 3'})],
  });

  app.camera.faults.busy = null;
  await advanceTime(1000);

  expect(selectNearbyCameras(app.store.getState())).toMatchObject([
    {name: 'OsmoPocket3-7C1E', model: 'Pocket 3', verified: false},
    {name: 'Studio Left', model: 'Pocket 4 Pro', verified: true},
  ]);
});

it('leaves the list unchanged while the signal varies by a few dB', async () => {
  const {store} = await scanFor(1000);
  const cameras = selectNearbyCameras(store.getState());

  await advanceTime(5000);

  expect(selectNearbyCameras(store.getState())).toBe(cameras);
});

it('ends after 15 s and keeps its results', async () => {
  const app = await scanFor(15000);

  expect(app.getConnection().status).toBe('idle');
  expect(app.transports.countOpenResources().bleScans).toBe(0);
  expect(selectNearbyCameras(app.store.getState())).toHaveLength(1);
});

it('fails when no camera advertises for 15 s', async () => {
  const app = await scanFor(15000, {faults: {busy: 'noAdvertisement'}});

  expect(app.getConnection()).toMatchObject({
    status: 'failed',
    error: 'scanTimeout',
  });
});

it('reports the error of a scan that the system rejects', async () => {
  const app = await scanFor(500, {conditions: {bluetoothError: 'locationOff'}});

  expect(app.getConnection().error).toBe('locationOff');
});

it.each([
  ['Stop scanning', app => app.services.connection.stopScan()],
  ['a tap on a camera', app => app.tapCamera()],
  ['the background', app => app.lifecycle.setVisibility('background')],
  ['Bluetooth going off', app => app.permissions.setBluetoothStatus('off')],
])('stops on %s', async (_trigger, stopScan) => {
  const app = await scanFor(1000);

  stopScan(app);
  await advanceTime(0);

  expect(app.transports.countOpenResources().bleScans).toBe(0);
});

it('does not start when the user declines the Bluetooth prompt', async () => {
  const app = await launchStore();
  app.permissions.setBluetoothStatus('undetermined');
  app.permissions.isPromptAccepted = false;

  await app.store.dispatch(startScan());

  expect(selectBluetoothStatus(app.store.getState())).toBe('denied');
  expect(app.getConnection().status).toBe('idle');
});
