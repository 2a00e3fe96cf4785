import {createCameraDatagram} from '../../../test/support/createCameraDatagram';
import {formatRequest} from '../../../test/support/formatRequest';
import {formatHex, parseHex} from '../../../test/support/hex';
import {createStubUdpChannel} from '../../../test/support/stubUdpChannel';
import {WAKE_REQUEST} from '../ble/sessionMessages';
import {decodeDumlFrame} from '../duml/frame';
import {getCommand} from '../duml/request';
import {parseHeader, parseWindow} from './datagram';
import {registerApp} from './registration';

const REPLY_BODY = `${'00'.repeat(12)} 550f04a20702fcabc0074500018c5f`;
const HANDSHAKE_REPLY = createCameraDatagram('handshake', 0, parseHex('01'));

const createReply = sequence =>
  createCameraDatagram('reply', sequence, parseHex(REPLY_BODY));
const createVideo = sequence =>
  createCameraDatagram('video', sequence, new Uint8Array(13));
const createWindow = ({
  video = '0010',
  reply = '0010',
  command = '0010',
  frames = '',
} = {}) =>
  createCameraDatagram(
    'telemetry',
    0,
    parseHex(
      `${video}${video} 00000000 0000${reply} 00000000 0000${command} 00000000 0000 ${frames}`,
    ),
  );

describe('captured datagrams', () => {
  it('reads the header of a handshake reply', () => {
    expect(parseHeader(parseHex('09804b900000005201'))).toEqual({
      connectionId: 36939,
      sequence: 0,
      type: 0,
    });
  });

  it('reads a window', () => {
    const datagram = parseHex(
      '2280b711b8ff014260a9d8a90000000038cd38cd00000000a0dda0dd000000000000',
    );

    expect(parseWindow(datagram)).toEqual({
      videoStart: 43360,
      video: 43480,
      reply: 52536,
      command: 56736,
    });
  });
});

describe('handshake', () => {
  it('repeats after 350 ms with the next sequence', async () => {
    const {channel, sentDatagrams} = createStubUdpChannel();
    const body =
      '001064006400c005140000640000019001c005140000640014006400c00514000064000101040102';

    channel.performHandshake(new AbortController().signal);
    await jest.advanceTimersByTimeAsync(350);

    expect(sentDatagrams.map(formatHex)).toEqual([
      `30800010000000a0${body}`,
      `30800010080000a8${body}`,
    ]);
  });

  it.each([
    [
      'connected',
      'the reply, then a window',
      [HANDSHAKE_REPLY, createWindow()],
    ],
    [
      'connected',
      'a window, then the reply',
      [createWindow(), HANDSHAKE_REPLY],
    ],
    [
      'connectionHeld',
      'a window of another base sequence',
      [HANDSHAKE_REPLY, createWindow({video: '0820'})],
    ],
    ['noDatagrams', 'only a window', [createWindow()]],
    [
      'noDatagrams',
      'a window that carries frames',
      [HANDSHAKE_REPLY, createWindow({frames: '55'})],
    ],
  ])('ends with %s after %s', async (expected, _, datagrams) => {
    const {channel, receiveDatagram} = createStubUdpChannel();
    const result = channel.performHandshake(new AbortController().signal);

    datagrams.forEach(receiveDatagram);
    await jest.advanceTimersByTimeAsync(3500);

    expect(await result).toBe(expected);
  });
});

describe('ACK', () => {
  it.each([
    [
      'repeats the window before any video',
      [createWindow({video: '0820', reply: '1030', command: '1840'})],
      ['0820', '1030', '1840'],
    ],
    [
      'follows video across a gap',
      [createVideo(0x1008), createVideo(0x1020)],
      ['2010', '0010', '0010'],
    ],
    [
      'follows video across wrap-around',
      [createVideo(0xfff8), createVideo(0)],
      ['0000', '0010', '0010'],
    ],
    [
      'ignores late video',
      [createVideo(0x1010), createVideo(0x1008)],
      ['1010', '0010', '0010'],
    ],
    [
      'ignores a stale reply window',
      [createReply(0x1018), createWindow()],
      ['0010', '1810', '0010'],
    ],
  ])('%s', (_, datagrams, expectedCursors) => {
    const {channel, receiveDatagram, sentDatagrams} = createStubUdpChannel();
    datagrams.forEach(receiveDatagram);

    channel.sendAck();

    const blocks = expectedCursors.map(cursor => `${cursor}${cursor}00000000`);
    expect(formatHex(sentDatagrams[0])).toBe(
      `22800010000004b6${blocks.join('')}0000`,
    );
  });

  it.each([
    ['skips video that was sent and never arrived', 200, '2813', '2813'],
    ['does not skip video that can be in flight', 199, '2813', '0810'],
    ['does not skip more than two send windows', 200, '5016', '0810'],
    ['does not follow a stale video window', 200, '0010', '0810'],
  ])('%s', (_, videoSilenceMs, lastSentSequence, expectedCursor) => {
    const {channel, receiveDatagram, sentDatagrams} = createStubUdpChannel();
    receiveDatagram(createVideo(0x1008));
    jest.advanceTimersByTime(videoSilenceMs);
    receiveDatagram(createWindow({video: lastSentSequence}));

    channel.sendAck();

    expect(formatHex(sentDatagrams[0].subarray(10, 12))).toBe(expectedCursor);
  });
});

it('advances the transport sequence, the command counter and the DUML sequence', () => {
  const {channel, sentDatagrams} = createStubUdpChannel();

  channel.sendRequest(WAKE_REQUEST);
  channel.sendRequest(WAKE_REQUEST);

  expect(sentDatagrams.map(datagram => datagram.subarray(0, 28))).toEqual([
    parseHex('23800010081005ae 0010 0810 00000000 01 010000 550f04a202f0 00a0'),
    parseHex('23800010101005b6 0810 1010 00000000 02 010000 550f04a202f0 01a0'),
  ]);
});

it('registers with an ACK before and after each step', () => {
  const {channel, sentDatagrams} = createStubUdpChannel();

  registerApp(channel);

  const frames = sentDatagrams.map(datagram =>
    decodeDumlFrame(datagram.subarray(20)),
  );
  expect(
    frames.map(frame =>
      frame ? formatRequest({...frame, command: getCommand(frame)}) : 'ACK',
    ),
  ).toEqual([
    'ACK',
    `00/81 48 80 00415050${'00'.repeat(37)}02${'00'.repeat(8)}0208${'00'.repeat(
      10,
    )}`,
    'ACK',
    '00/88 28 40 170046237c415050000000000002',
    'ACK',
    '03/da 03 40 05ffffffff',
    'ACK',
    expect.stringContaining('00/99 28 40 02020000df690000'),
    ...Array(16).fill(expect.stringContaining('00/99 28 40')),
    'ACK',
  ]);
});

it.each([
  ['no bytes', ''],
  ['half a header', '23800010'],
  ['a wrong checksum', `23800010081003a9 ${REPLY_BODY}`],
  ['a wrong length', `24800010081003af ${REPLY_BODY}`],
  ['another connection id', `23800110081003a9 ${REPLY_BODY}`],
  ['an unknown type', `23800010081009a2 ${REPLY_BODY}`],
  ['a corrupt frame', `23800010081003a8 ${REPLY_BODY.replace('8c5f', '8c5e')}`],
])('drops a datagram with %s and reads the next', (_, hex) => {
  const {channel, receiveDatagram} = createStubUdpChannel();
  const sequences = [];
  channel.events.on('frame', frame => sequences.push(frame.sequence));

  receiveDatagram(parseHex(hex));
  receiveDatagram(parseHex(`23800010081003a8 ${REPLY_BODY}`));

  expect(sequences).toEqual([44028]);
});
