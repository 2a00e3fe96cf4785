import {
  connectOverUdp,
  encodeRequest,
  RawUdpClient,
  REQUESTS,
} from '../../support/rawClients';
import {CameraSimulator} from '../CameraSimulator';

const HEVC_IDR_TYPE = 20;

function startStreaming(cameraOptions = {}) {
  const {camera, client} = connectOverUdp(cameraOptions);
  const keyframes = [];
  camera.events.on(
    'accessUnit',
    data => data[4] >> 1 === HEVC_IDR_TYPE && keyframes.push(data),
  );
  client.startLiveView();
  return {camera, client, keyframes};
}

describe('starting', () => {
  it('sends 25 pictures a second to a client that follows the protocol', () => {
    expect(startStreaming().client.measureRate('video')).toBe(25);
  });

  it.each([
    {skippedRequest: 'registerDevice'},
    {skippedRequest: 'registerPresence'},
    {skippedRequest: 'registerGimbal'},
    {skippedRequest: 'subscribeToExposure'},
    {skippedRequest: 'prepare'},
    {enableDelayMs: 0},
  ])('sends no video to a client with %j', mistake => {
    const {client} = connectOverUdp();

    client.startLiveView(mistake);

    expect(client.measureRate('video')).toBe(0);
  });

  it('sends no video when the TCP token differs from the BLE token', () => {
    const {camera, client} = connectOverUdp();
    camera.receiveTcpData(encodeRequest('07 0745 02 6964 01 78'));

    client.startLiveView();

    expect(client.measureRate('video')).toBe(0);
  });

  it('sends only telemetry to local port 9004', () => {
    const client = new RawUdpClient(new CameraSimulator(), 9004);

    client.startLiveView();

    expect(client.measureRate('video')).toBe(0);
    expect(client.measureRate('telemetry')).toBe(20);
  });

  it('sends inter pictures of the old stream after a new handshake', () => {
    const {camera, keyframes} = startStreaming();

    const secondClient = new RawUdpClient(camera, 50001, 0x3000);

    expect(secondClient.measureRate('video')).toBe(25);
    expect(keyframes).toHaveLength(1);
  });

  it('can need a format change before the first picture', () => {
    const {client} = startStreaming({
      model: 'Pocket 3',
      settings: {format: '4K'},
      faults: {needsFormatChange: true},
    });
    expect(client.measureRate('video')).toBe(0);

    client.sendRequest('01 0218 0a02000000');
    client.startLiveView();

    expect(client.measureRate('video')).toBe(25);
  });
});

describe('keyframes', () => {
  it.each([
    [2000, 4],
    [1000, 1],
  ])(
    'after three more requests %d ms apart has sent %d',
    (intervalMs, expected) => {
      const {client, keyframes} = startStreaming();

      for (let index = 0; index < 3; index++) {
        jest.advanceTimersByTime(intervalMs);
        client.send(REQUESTS.enable);
      }
      jest.advanceTimersByTime(200);

      expect(keyframes).toHaveLength(expected);
    },
  );

  it('sends none without a request', () => {
    const {keyframes} = startStreaming();

    jest.advanceTimersByTime(8000);

    expect(keyframes).toHaveLength(1);
  });

  it('sends one after a format change', () => {
    const {camera, keyframes} = startStreaming();

    camera.settings.format = 'portrait 1080p';
    jest.advanceTimersByTime(40);

    expect(keyframes).toHaveLength(2);
  });
});

describe('stalls', () => {
  it('stops video, but not telemetry, when video is not acknowledged', () => {
    const {client} = startStreaming();

    client.isAcknowledging.video = false;
    jest.advanceTimersByTime(4000);

    expect(client.measureRate('video')).toBe(0);
    expect(client.measureRate('telemetry')).toBe(20);
  });

  it('pauses video from 9 s after a registration until the next one', () => {
    const {client} = startStreaming();
    jest.advanceTimersByTime(9000);
    expect(client.measureRate('video')).toBe(0);

    client.send(REQUESTS.registerPresence);

    expect(client.measureRate('video')).toBe(25);
  });

  it('stops video and refuses a request in playback', () => {
    const {camera, client} = startStreaming();

    camera.settings.isPlayback = true;

    expect(client.sendRequest(REQUESTS.enable)).toBe('e0');
    expect(client.measureRate('video')).toBe(0);
  });

  it('can pause video after a setting command', () => {
    const {client} = startStreaming({faults: {videoPauseAfterCommandMs: 1001}});

    client.send(REQUESTS.setEvToOne);

    expect(client.measureRate('video')).toBe(0);
    expect(client.measureRate('video')).toBe(25);
  });

  it('stops video after 15 s of a centred stick', () => {
    const {client} = startStreaming();
    setInterval(() => client.send(REQUESTS.registerPresence), 1000);

    setInterval(() => client.send('04 0401 00040000000400802200'), 50);
    jest.advanceTimersByTime(15100);

    expect(client.measureRate('video')).toBe(0);
  });

  it.each([
    ['Pocket 4 Pro', 25],
    ['Pocket 3', 0],
  ])(
    'on a stalled %s, a request brings %d pictures a second',
    (model, expected) => {
      const {camera, client} = startStreaming({model});
      camera.stallVideo('enable');
      jest.advanceTimersByTime(2000);

      client.startLiveView();

      expect(client.measureRate('video')).toBe(expected);
    },
  );
});
