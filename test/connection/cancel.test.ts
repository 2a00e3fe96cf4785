import {connectCamera, disconnectCamera} from '../../store/connectionThunks';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {recordCommands} from '../simulator/recordCommands';
import {advanceTime, waitUntil} from '../support/fakeClock';
import {connectUntil, launchStore} from '../support/launchStore';
import {recordChanges} from './recordChanges';

/** Each row: where the connection is held, the fault that holds it, and the time to get there. */
const STALLED_STEPS = [
  ['bluetooth', {conditions: {bleConnectMs: 5000}}, 1000],
  ['pairing', {faults: {approval: 'silent'}}, 1000],
  ['approval', {faults: {approval: 'prompt'}}, 1000],
  ['late approval', {faults: {approval: 'prompt'}}, 16000],
  ['credentials', {faults: {isUnactivated: true}}, 3000],
  ['Wi-Fi join', {conditions: {wifiJoinMs: 5000}}, 3000],
  ['handshake', {conditions: {isUdpBlocked: true}}, 3000],
  ['first frame', {faults: {busy: 'videoUnanswered'}}, 3000],
  ['control only', {conditions: {wifiJoinMs: 20000}}, 17000],
  ['streaming', {}, 3000],
];

function countListeners({cameraLink, videoSource}) {
  return [cameraLink, videoSource].flatMap(({events}) =>
    Object.values(events.events).flat(),
  ).length;
}

describe.each(STALLED_STEPS)('during %s', (_step, options, durationMs) => {
  it('a cancel leaves no timer, socket or subscription', async () => {
    const app = await launchStore(options);
    const listenerCount = countListeners(app.services);
    await app.tapCamera();
    await advanceTime(durationMs);

    app.services.connection.disconnect();
    const statuses = recordChanges(app.store, 'status');
    app.camera.approvePairing();
    await advanceTime(1000);

    expect(statuses).toEqual(['idle']);
    expect(app.transports.countOpenResources()).toEqual({
      bleScans: 0,
      bleConnections: 0,
      tcpSockets: 0,
      udpSockets: 0,
    });
    expect(app.transports.getJoinedSsid()).toBeNull();
    expect(countListeners(app.services)).toBe(listenerCount);
    app.camera.powerOff();
    expect(jest.getTimerCount()).toBe(0);
  });

  it('a tap on another camera leaves only that one connected', async () => {
    const other = new CameraSimulator({model: 'Pocket 4'});
    const app = await connectUntil('pairing', {
      ...options,
      otherCameras: [other],
    });
    await advanceTime(durationMs);
    Object.assign(app.transports.conditions, {
      isUdpBlocked: false,
      wifiJoinMs: 10,
    });

    await app.store.dispatch(connectCamera(other.identity));
    const statuses = recordChanges(app.store, 'status');
    app.camera.approvePairing();
    await app.waitForPhase('streaming');

    expect(statuses).toEqual(['pairing', 'wifi', 'streaming']);
    expect(app.transports.getJoinedSsid()).toBe('Travel Cam');
    expect(app.transports.countOpenResources()).toEqual({
      bleScans: 0,
      bleConnections: 1,
      tcpSockets: 1,
      udpSockets: 1,
    });
  });
});

describe('Disconnect', () => {
  it('leads to Connect and discards the picture', async () => {
    const app = await connectUntil('streaming');

    app.store.dispatch(disconnectCamera());
    await advanceTime(500);

    expect(app.navigator.state.root).toBe('Connect');
    expect(app.store.getState().video.pictureSize).toBeNull();
  });

  it('stops the gimbal even when the first stop is lost', async () => {
    const app = await connectUntil('streaming');
    app.services.control.setStickInput({pan: 0.5, tilt: 0});
    const stops = recordCommands(app.camera, ({name}) => name === 'stopGimbal');
    app.transports.dropNextDatagram('stopGimbal');

    app.store.dispatch(disconnectCamera());
    await advanceTime(500);

    expect(stops).toHaveLength(5);
  });

  it('leaves a recording running', async () => {
    const app = await connectUntil('streaming');
    app.services.control.toggleRecording();
    await waitUntil(() => app.store.getState().camera.recording);

    app.store.dispatch(disconnectCamera());
    await app.tapCamera();
    await advanceTime(3000);

    expect(app.store.getState().camera.recording).toBe(true);
  });

  it('ends the reconnect attempts', async () => {
    const app = await connectUntil('streaming');
    app.camera.powerOff();
    await app.waitForPhase('reconnecting');

    app.store.dispatch(disconnectCamera());
    await advanceTime(1000);

    expect(app.getConnection().status).toBe('idle');
    expect(jest.getTimerCount()).toBe(0);
  });
});
