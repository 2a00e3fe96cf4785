import {recordCommands} from '../simulator/recordCommands';
import {advanceTime} from '../support/fakeClock';
import {connectUntil} from '../support/launchStore';
import {createShot} from '../support/setUpControl';
import {recordChanges} from './recordChanges';

describe.each(['Pocket 4 Pro', 'Pocket 3'])('on a %s', model => {
  it('labels a picture that froze after a format change, then restores it', async () => {
    const faults = {stallAfterFormatChange: 'handshake'};
    const app = await connectUntil('streaming', {model, faults});
    const statuses = recordChanges(app.store, 'status');
    await advanceTime(500);

    app.camera.settings.format = '2.7K';
    await advanceTime(1100);
    expect(app.isPictureLive()).toBe(false);

    await advanceTime(4000);
    expect(app.isPictureLive()).toBe(true);
    expect(statuses).toEqual(['streaming']);
  });

  it('follows new parameter sets to a portrait picture', async () => {
    const app = await connectUntil('streaming', {model});

    app.camera.settings.format = 'portrait 1080p';
    await advanceTime(1000);

    expect(app.store.getState().video).toEqual({
      pictureSize: {width: 720, height: 1280},
      isFrozen: false,
    });
  });

  it('restarts a decoder that has failed', async () => {
    const app = await connectUntil('streaming', {model});

    app.decoder.stop();
    await advanceTime(6000);

    expect(app.decoder.startCount).toBe(2);
    expect(app.isPictureLive()).toBe(true);
  });

  it('restores the picture within 1 s after 20 s in the background', async () => {
    const app = await connectUntil('streaming', {model});
    app.lifecycle.setVisibility('background');
    await advanceTime(20000);

    app.lifecycle.setVisibility('active');
    expect(app.isPictureLive()).toBe(false);

    await advanceTime(1000);
    expect(app.isPictureLive()).toBe(true);
    expect(app.getConnection().status).toBe('streaming');
  });

  it('suspends recovery during playback and resumes after it', async () => {
    const app = await connectUntil('streaming', {model});
    await advanceTime(500);
    const requests = recordCommands(app.camera, ({name}) =>
      ['enableLiveView', 'exitPlayback', 'switchView'].includes(name),
    );

    app.camera.settings.isPlayback = true;
    await advanceTime(10000);
    expect(requests).toEqual([]);

    app.camera.settings.isPlayback = false;
    await advanceTime(1500);
    expect(app.isPictureLive()).toBe(true);
  });
});

it('keeps decoding during a visit to Settings', async () => {
  const app = await connectUntil('streaming');

  app.navigator.selectTab('Settings');
  await advanceTime(12000);
  app.navigator.selectTab('Monitor');

  expect(app.isPictureLive()).toBe(true);
  expect(app.decoder.startCount).toBe(1);
});

describe('in the background', () => {
  it('sends the stops without waiting for a timer', async () => {
    const app = await connectUntil('streaming');
    app.services.control.setStickInput({pan: 0.5, tilt: 0});
    const commands = recordCommands(app.camera);

    app.lifecycle.setVisibility('background');

    expect(commands).toEqual([{name: 'stopGimbal'}, {name: 'stopZoom'}]);
  });

  it('releases the sockets and the decoder', async () => {
    const app = await connectUntil('streaming');

    app.lifecycle.setVisibility('background');
    await advanceTime(300);

    expect(app.transports.countOpenResources()).toMatchObject({
      tcpSockets: 0,
      udpSockets: 0,
    });
    expect(app.decoder.configuration).toBeNull();
  });

  it('survives the system ending both BLE and Wi-Fi', async () => {
    const app = await connectUntil('streaming');
    app.lifecycle.setVisibility('background');
    app.camera.disconnectBluetooth();
    app.camera.accessPoint.removeClient();
    await advanceTime(60000);

    app.lifecycle.setVisibility('active');
    await advanceTime(6000);

    expect(app.isPictureLive()).toBe(true);
  });
});

it('releases the stick and tears nothing down under a system dialog', async () => {
  const app = await connectUntil('streaming');
  const statuses = recordChanges(app.store, 'status');
  app.services.control.setStickInput({pan: 0.2, tilt: 0});

  app.lifecycle.setVisibility('inactive');
  await advanceTime(2000);
  app.lifecycle.setVisibility('active');

  expect(app.camera.isAtRest()).toBe(true);
  expect(app.isPictureLive()).toBe(true);
  expect(statuses).toEqual(['streaming']);
});

it('stops a stick-driven recall before a system dialog pauses the timers', async () => {
  const app = await connectUntil('streaming', {model: 'Pocket 3'});
  const recall = app.services.control.recallShot(createShot({pan: 90}), {
    minimumDurationMs: 4000,
    onProgress: () => {},
  });
  await advanceTime(2000);
  expect(app.camera.isAtRest()).toBe(false);

  app.lifecycle.setVisibility('inactive');
  await advanceTime(10);

  expect(app.camera.isAtRest()).toBe(true);
  expect(await recall).toBe('cancelled');
});
