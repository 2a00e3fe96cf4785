import {advanceTime} from '../support/fakeClock';
import {connectUntil} from '../support/launchStore';

const WIFI_FAILS = {conditions: {wifiError: 'wifiFailed'}};
const NO_VIDEO = {faults: {busy: 'videoUnanswered'}};

/** Pans for 2.5 s, which outlasts the BLE probe. Returns the transports that carried the stick. */
async function panRight({camera, services}) {
  const transports = new Set();
  camera.events.on('command', ({name}, transport) => {
    if (name === 'moveStick') {
      transports.add(transport);
    }
  });
  services.control.setStickInput({pan: 0.5, tilt: 0});
  await advanceTime(2500);
  return [...transports];
}

it.each([
  ['wifiFailed', WIFI_FAILS],
  ['wifiDeclined', {conditions: {wifiError: 'wifiDeclined'}}],
  ['locationDenied', {conditions: {wifiError: 'locationDenied'}}],
  ['wifiPending', {faults: {accessPointDelayMs: 60000}}],
  ['localNetworkDenied', {conditions: {isLocalNetworkDenied: true}}],
  ['noDatagrams', {conditions: {isUdpBlocked: true}}],
  ['connectionHeld', {faults: {isConnectionHeld: true}}],
  ['videoTimeout', NO_VIDEO],
])('opens Monitor with the cause %s', async (cause, options) => {
  const app = await connectUntil('wifi', options);

  await app.waitForPhase('controlOnly', 17000);

  expect(app.getConnection().controlOnlyCause).toBe(cause);
  expect(app.navigator.state.root).toBe('Tabs');
});

it.each([
  ['datalink', NO_VIDEO],
  ['ble', {...WIFI_FAILS, faults: {obeysBleCommands: true}}],
])('steers the camera over the %s transport', async (transport, options) => {
  const app = await connectUntil('controlOnly', options);

  expect(await panRight(app)).toEqual([transport]);
  expect(app.camera.getPose().pan).toBeGreaterThan(10);
  expect(app.getConnection().isControlAvailable).toBe(true);
});

it('withdraws control after 2 s from a camera that ignores BLE commands', async () => {
  const app = await connectUntil('controlOnly', WIFI_FAILS);

  await advanceTime(2000);

  expect(app.getConnection()).toMatchObject({
    controlOnlyCause: 'wifiFailed',
    isControlAvailable: false,
  });
});

it('starts video by itself when a 5.8 GHz network appears after 60 s', async () => {
  const app = await connectUntil('wifi', {faults: {accessPointDelayMs: 60000}});

  await advanceTime(63000);

  expect(app.getConnection().status).toBe('streaming');
});

it('gives up a pending join after 90 s', async () => {
  const app = await connectUntil('wifi', {
    faults: {accessPointDelayMs: 120000},
  });

  await advanceTime(92000);

  expect(app.getConnection().controlOnlyCause).toBe('wifiNotFound');
});

it('starts video by itself when a VPN that drops all UDP is turned off', async () => {
  const app = await connectUntil('controlOnly', {
    conditions: {isUdpBlocked: true},
  });
  await advanceTime(20000);

  app.transports.conditions.isUdpBlocked = false;
  await advanceTime(3000);

  expect(app.getConnection()).toMatchObject({
    status: 'streaming',
    isControlAvailable: true,
  });
});

it('restarts the stopped access point on Retry video', async () => {
  const app = await connectUntil('controlOnly', WIFI_FAILS);
  await advanceTime(20000);
  app.transports.conditions.wifiError = null;

  app.services.connection.retryVideo();
  await advanceTime(3000);

  expect(app.getConnection().status).toBe('streaming');
});

it('repeats only the handshake on Retry video while the datalink is up', async () => {
  const app = await connectUntil('controlOnly', NO_VIDEO);
  const joinNetwork = jest.spyOn(app.transports.wifi, 'joinNetwork');
  app.camera.faults.busy = null;

  app.services.connection.retryVideo();
  await advanceTime(1000);

  expect(app.getConnection().status).toBe('streaming');
  expect(joinNetwork).not.toHaveBeenCalled();
});

it.each([
  ['retries a join that a setting prevented', 'locationDenied', 'streaming'],
  ['does not repeat a declined prompt', 'wifiDeclined', 'wifi'],
])('on return to the app, %s', async (_title, wifiError, expectedStatus) => {
  const app = await connectUntil('controlOnly', {conditions: {wifiError}});
  app.lifecycle.setVisibility('background');
  app.transports.conditions.wifiError = null;

  app.lifecycle.setVisibility('active');
  await advanceTime(4000);

  expect(app.getConnection().status).toBe(expectedStatus);
});

it.each([
  ['is a link loss without a datalink', WIFI_FAILS, 'reconnecting'],
  ['changes nothing with a datalink', NO_VIDEO, 'wifi'],
])('a BLE drop %s', async (_title, options, expectedStatus) => {
  const app = await connectUntil('controlOnly', options);

  app.camera.disconnectBluetooth();

  expect(app.getConnection().status).toBe(expectedStatus);
});
