import {connectOverUdp, REQUESTS} from '../../support/rawClients';

const ZOOM_TO_FOUR = '01 02b8 0a4e 6403';
const SPOT_METERING = '01 0222 02';
const START_RECORDING = '01 0202 01';
/** Centre (0.25, 0.25), sides of 0.25: the subject starts inside it. */
const TRACK_SUBJECT = `01 02a6 010000 0100 ${'0000803e'.repeat(4)}`;
const CLEAR_TRACKING = `01 02a6 ${'00'.repeat(21)}`;
const POLL_TRACKING = '01 02a5 00';

describe('zoom', () => {
  it.each([
    ['Pocket 4 Pro', {}, 4],
    ['Pocket 4 Pro', {colorMode: 'D-Log2'}, 1],
    ['Pocket 3', {format: '4K'}, 2],
  ])(
    'on a %s with %j accepts 4× and reaches %d×',
    (model, settings, expected) => {
      const {camera, client} = connectOverUdp({model, settings});

      expect(client.sendRequest(ZOOM_TO_FOUR)).toBe('00');
      jest.advanceTimersByTime(280);

      expect(camera.getPose().zoom).toBe(expected);
    },
  );

  it('continues at a rate without a repeat', () => {
    const {camera, client} = connectOverUdp();

    client.send('01 02b8 01480100');
    jest.advanceTimersByTime(5000);

    expect(camera.getPose().zoom).toBeCloseTo(2.83);
  });
});

describe('settings', () => {
  it('replies before the value applies', () => {
    const {camera, client} = connectOverUdp({faults: {settingDelayMs: 500}});

    expect(client.sendRequest(REQUESTS.setEvToOne)).toBe('00');
    expect(camera.settings.ev).toBe(0);
    jest.advanceTimersByTime(380);

    expect(camera.settings.ev).toBe(1);
  });

  it.each([
    [{settings: {exposureMode: 'manual'}}, '00', 0],
    [{settings: {isPlayback: true}}, 'e0', 0],
    [{faults: {commands: {setEv: 'wrongState'}}}, 'd9', 0],
    [{faults: {commands: {setEv: 'replyLost'}}}, null, 1],
  ])(
    'with %j answers EV +1 with %s and holds EV %d',
    (options, expectedReply, expectedEv) => {
      const {camera, client} = connectOverUdp(options);

      expect(client.sendRequest(REQUESTS.setEvToOne)).toBe(expectedReply);
      expect(camera.settings.ev).toBe(expectedEv);
    },
  );

  it.each([
    ['an unknown command', 'e0', '01 02ff 00'],
    ['a focus point of 20 bytes', 'e3', `01 0230 ${'00'.repeat(20)}`],
    ['a focus point without spot metering', null, `01 0230 ${'00'.repeat(21)}`],
  ])('answers %s with %s', (_title, expected, request) => {
    expect(connectOverUdp().client.sendRequest(request)).toBe(expected);
  });

  it('leaves a repeat of spot metering unanswered', () => {
    const {client} = connectOverUdp();

    expect(client.sendRequest(SPOT_METERING)).toBe('00');
    expect(client.sendRequest(SPOT_METERING)).toBeNull();
  });
});

describe('recording', () => {
  it('reports starting for 0.6 s, then recording', () => {
    const {client} = connectOverUdp();

    client.send(START_RECORDING);
    const flags = client.collectPushes(0x0280, 700).map(payload => payload[0]);

    expect(flags).toEqual([0x41, 0x41, 0x41, 0x41, 0x41, 0x41, 0x81]);
  });

  it('is refused without a card', () => {
    const {client} = connectOverUdp({settings: {storage: 'missing'}});

    expect(client.sendRequest(START_RECORDING)).toBe('e8');
  });
});

describe('tracking', () => {
  it('turns the gimbal to the subject', () => {
    const {camera, client} = connectOverUdp();

    client.send(TRACK_SUBJECT);
    jest.advanceTimersByTime(5000);

    expect(camera.getPose()).toEqual({
      pan: expect.closeTo(-28),
      tilt: expect.closeTo(14),
      zoom: 1,
    });
  });

  it('pushes one more box after it is cleared', () => {
    const {client} = connectOverUdp();
    client.send(TRACK_SUBJECT);
    jest.advanceTimersByTime(1000);

    client.send(CLEAR_TRACKING);

    expect(client.collectPushes(0x0289, 1000)).toHaveLength(1);
  });

  it('reports idle after the subject is lost', () => {
    const {camera, client} = connectOverUdp();
    client.sendRequest(TRACK_SUBJECT);
    expect(client.sendRequest(POLL_TRACKING)).toBe('00010000');

    camera.faults.isSubjectLost = true;

    expect(client.sendRequest(POLL_TRACKING)).toBe('00000000');
  });
});
