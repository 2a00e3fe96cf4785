import {recordCommands} from '../simulator/recordCommands';
import {advanceTime} from '../support/fakeClock';
import {connectUntil, launchStore} from '../support/launchStore';
import {installPhoneTimers} from '../support/phoneTimers';
import {createShot} from '../support/setUpControl';
import {recordChanges} from './recordChanges';

const {pauseTimers, resumeTimers, stallThread} = installPhoneTimers();

it.each(['Pocket 4 Pro', 'Pocket 3'])(
  'recalls a pose on a %s with timers that fire on display frames',
  async model => {
    const {services, camera} = await connectUntil('streaming', {model});

    const recall = services.control.recallShot(createShot({pan: 20, zoom: 2}), {
      minimumDurationMs: 0,
      onProgress: () => {},
    });
    await advanceTime(4000);

    expect(await recall).toBe('arrived');
    expect(camera.getPose().pan).toBeCloseTo(20, 0);
  },
);

describe('a stall of the JS thread', () => {
  it('starts neither a reconnect nor video recovery', async () => {
    const {store, camera, transports} = await connectUntil('streaming');
    await advanceTime(200);
    const statuses = recordChanges(store, 'status');
    const requests = recordCommands(
      camera,
      ({name}) => name === 'enableLiveView',
    );

    await stallThread(transports.conditions, 3000);
    await advanceTime(1000);

    expect(statuses).toEqual(['streaming']);
    expect(requests).toEqual([]);
  });

  it('does not turn a recovery handshake into link loss', async () => {
    const app = await connectUntil('streaming', {model: 'Pocket 3'});
    await advanceTime(2000);
    const statuses = recordChanges(app.store, 'status');
    app.services.cameraLink.requestKeyframe();

    await stallThread(app.transports.conditions, 3000);
    await advanceTime(1000);

    expect(statuses).toEqual(['streaming']);
    expect(app.isPictureLive()).toBe(true);
  });

  it('does not revert a setting whose report is queued', async () => {
    const {services, transports} = await connectUntil('streaming');
    const onNotice = jest.fn();
    services.control.events.on('notice', onNotice);
    services.control.setEv(1);

    await stallThread(transports.conditions, 3000);
    await advanceTime(2000);

    expect(onNotice).not.toHaveBeenCalled();
  });
});

describe('while Android pauses the timers', () => {
  it('keeps the picture live behind a system dialog', async () => {
    const {decoder} = await connectUntil('streaming');
    pauseTimers();
    await advanceTime(10000);
    const initialCount = decoder.inputCount;

    await advanceTime(1000);

    expect(decoder.inputCount - initialCount).toBe(25);
  });

  it.each(['inactive', 'background'])(
    'repeats a lost stop when the app becomes %s',
    async visibility => {
      const app = await connectUntil('streaming');
      app.services.control.setStickInput({pan: 0.5, tilt: 0});
      app.transports.dropNextDatagram('stopGimbal');

      pauseTimers();
      app.lifecycle.setVisibility(visibility);
      await advanceTime(300);

      expect(app.camera.isAtRest()).toBe(true);
    },
  );

  it('closes the datalink in the background', async () => {
    const {lifecycle, transports} = await connectUntil('streaming');

    pauseTimers();
    lifecycle.setVisibility('background');
    await advanceTime(500);

    expect(transports.countOpenResources().udpSockets).toBe(0);
  });

  it('does not count the pause against a connection step', async () => {
    const app = await launchStore();
    const statuses = recordChanges(app.store, 'status');
    await app.tapCamera();
    await app.waitForPhase('wifi');

    pauseTimers();
    await advanceTime(16000);
    await resumeTimers();
    await advanceTime(3000);

    expect(statuses).toEqual(['idle', 'pairing', 'wifi', 'streaming']);
  });
});
