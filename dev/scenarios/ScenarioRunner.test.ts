import {connectCamera} from '../../store/connectionThunks';
import {launchStore} from '../../test/support/launchStore';
import {getScenario, ScenarioRunner} from './ScenarioRunner';

async function launchRunner() {
  const {store, services, camera, transports} = await launchStore();
  const runner = new ScenarioRunner(
    {cameras: [camera], transports, device: services},
    () => {},
  );
  return {store, camera, runner};
}

it.each([
  ['busy', 15, {connection: {status: 'failed', error: 'cameraBusy'}}],
  ['approval', 2, {connection: {step: 'approval'}}],
  ['bluetooth-off', 1, {discovery: {bluetoothStatus: 'off'}}],
  ['wifi-slow', 17, {connection: {controlOnlyCause: 'wifiPending'}}],
  ['location-denied', 3, {connection: {controlOnlyCause: 'locationDenied'}}],
  ['vpn', 17, {connection: {controlOnlyCause: 'noDatagrams'}}],
  ['power-off', 3, {connection: {status: 'reconnecting'}}],
  ['frozen', 6, {connection: {status: 'streaming'}, video: {isFrozen: true}}],
  ['portrait', 3, {video: {pictureSize: {width: 720, height: 1280}}}],
  ['selfie', 4, {camera: {pan: 180, isPictureMirrored: true}}],
])(
  'with the scenario %s, the state after %d s is %j',
  async (id, seconds, expected) => {
    const {store, camera, runner} = await launchRunner();
    store.dispatch(connectCamera(camera.identity));
    await jest.advanceTimersByTimeAsync(getScenario(id).needsVideo ? 3000 : 0);

    runner.applyScenario(id);
    await jest.advanceTimersByTimeAsync(seconds * 1000);

    expect(store.getState()).toMatchObject(expected);
  },
);

it('keeps a scenario in force when another on the same fault ends', async () => {
  const {camera, runner} = await launchRunner();
  runner.applyScenario('busy');
  runner.applyScenario('busy-silent');

  runner.applyScenario('busy-silent', false);

  expect(camera.faults.busy).toBe('pairingRefused');
});

it('rejects an unknown scenario', () => {
  expect(() => getScenario('overhaet')).toThrow('Unknown scenario "overhaet"');
});
