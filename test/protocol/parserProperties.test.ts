import fc from 'fast-check';
import {createNanoEvents} from 'nanoevents';

import {identifyModel} from '../../camera/osmo/ble/advertisement';
import {
  parseCredentialReply,
  parsePairingStatus,
} from '../../camera/osmo/ble/sessionMessages';
import {parseTrackingLock} from '../../camera/osmo/commands/focusAndTracking';
import {
  parseGimbalParameters,
  parseSelfieFlip,
} from '../../camera/osmo/commands/gimbalSettings';
import {decodeDumlFrame} from '../../camera/osmo/duml/frame';
import {scanFrames} from '../../camera/osmo/duml/scanFrames';
import {AccessUnitAssembler} from '../../camera/osmo/live-view/AccessUnitAssembler';
import {receiveVideo} from '../../camera/osmo/live-view/receiveVideo';
import {ReorderBuffer} from '../../camera/osmo/live-view/ReorderBuffer';
import {TelemetryState} from '../../camera/osmo/telemetry/TelemetryState';
import {concatenateBytes} from '../../helpers/bytes';
import {createCameraDatagram} from '../support/createCameraDatagram';
import {formatHex, parseHex} from '../support/hex';
import {
  createStubUdpChannel,
  STUB_BASE_SEQUENCE,
} from '../support/stubUdpChannel';

// For a long run: PROPERTY_RUNS=125000 npx jest parserProperties
fc.configureGlobal({
  seed: 1,
  numRuns: Number(process.env.PROPERTY_RUNS ?? 300),
});

const FRAME_HEX = '551204c70402211300042700000800006d1c';
const ROUTING_HEX = '00'.repeat(12);
const PICTURE_HEX = '000001ff 02000000 1122334455667788 aabb';

function flipBit(bytes, bitIndex) {
  return bytes.map((byte, index) =>
    index === (bitIndex >> 3) % bytes.length
      ? byte ^ (1 << (bitIndex & 7))
      : byte,
  );
}

/** Generates the output of `validBytes` unchanged, truncated or with bits flipped, or arbitrary bytes. */
function corruptBytes(validBytes) {
  return fc.oneof(
    fc.uint8Array({maxLength: 100, size: 'max'}),
    fc
      .tuple(validBytes, fc.nat())
      .map(([bytes, length]) => bytes.slice(0, length % (bytes.length + 1))),
    fc
      .tuple(validBytes, fc.array(fc.nat(), {maxLength: 4}))
      .map(([bytes, bitIndexes]) => bitIndexes.reduce(flipBit, bytes)),
  );
}

const corruptSamples = (...samples) =>
  corruptBytes(fc.constantFrom(...samples.map(parseHex)));

function createSubscriptionPush(key, value) {
  const header = [2, 6, ...Array(11).fill(0), key.length, 0];
  return Uint8Array.from([
    ...header,
    ...Buffer.from(key),
    ...Array(6).fill(0),
    value.length,
    0,
    ...value,
  ]);
}

const isWellFormed = value =>
  typeof value === 'object' && value !== null
    ? Object.values(value).every(isWellFormed)
    : value !== undefined &&
      (typeof value !== 'number' || Number.isFinite(value));

it('rejects a DUML frame with any one bit flipped', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      bitIndex =>
        decodeDumlFrame(flipBit(parseHex(FRAME_HEX), bitIndex)) === null,
    ),
  );
});

it('reads frames again after any BLE notifications', () => {
  fc.assert(
    fc.property(
      fc.array(corruptSamples(FRAME_HEX, FRAME_HEX + FRAME_HEX)),
      notifications => {
        // One corrupt frame in 65,536 passes the CRC16 and can consume the start of the next one.
        const validFrames = parseHex(FRAME_HEX + FRAME_HEX);
        const {frames} = [...notifications, validFrames].reduce(
          ({remainder}, value) =>
            scanFrames(concatenateBytes([remainder, value])),
          {remainder: new Uint8Array(0)},
        );

        expect(formatHex(frames.at(-1).payload)).toBe('0000080000');
      },
    ),
  );
});

it('parses any advertisement or reply into well-formed values', () => {
  const payloads = corruptSamples(
    'aa08000000ee000400000020da000010',
    '0001040101050100',
    '00000138000101',
    '0005436166c3a9',
  );

  fc.assert(
    fc.property(payloads, fc.string(), (payload, name) =>
      isWellFormed([
        identifyModel(name, payload),
        parsePairingStatus({
          commandSet: 0x07,
          commandId: 0x45,
          flags: 0xc0,
          payload,
        }),
        parseCredentialReply(payload),
        parseGimbalParameters(payload),
        parseSelfieFlip(payload),
        parseTrackingLock(payload),
      ]),
    ),
  );
});

describe('telemetry', () => {
  const subscriptionPushes = fc
    .tuple(
      fc.constantFrom(
        'cam_expo_param',
        'cam_lens_state',
        'cam_image_effect',
        'cam_video_param_v2',
        'camcap_iso',
        'camcap_shutter',
        'constructor',
      ),
      corruptSamples(
        '00003c80000013010000000702c80010400600003c800000',
        'b1c6b5453ff714f73e00d9002c0ad900',
        '0108000006030405060708',
        '0113000002000101001e00050380be000c8005010000',
      ),
    )
    .map(([key, value]) => createSubscriptionPush(key, value));

  it.each([
    [
      'status',
      fc.constantFrom(0x0405, 0x0427, 0x0280, 0x0289, 0x02dc, 0x0d02),
      corruptSamples('3e'.repeat(23), '3e'.repeat(50), 'ff'.repeat(60)),
    ],
    [
      'subscription',
      fc.constant(0x0099),
      fc.oneof(subscriptionPushes, corruptBytes(subscriptionPushes)),
    ],
  ])('stays well-formed after any %s push', (_, commands, payloads) => {
    fc.assert(
      fc.property(commands, payloads, (command, payload) => {
        const events = createNanoEvents();
        const reports = [];
        ['telemetry', 'attitude', 'trackingBox'].forEach(name =>
          events.on(name, report => reports.push(report)),
        );

        new TelemetryState(events).handleFrame({
          commandSet: command >> 8,
          commandId: command & 0xff,
          flags: 0,
          payload,
        });

        return isWellFormed(reports);
      }),
    );
  });
});

const sequences = fc.oneof(
  {
    weight: 20,
    arbitrary: fc.nat(40).map(index => STUB_BASE_SEQUENCE + 8 * index),
  },
  {weight: 1, arbitrary: fc.nat(0xffff)},
);

it('reads the next reply after any datagrams', () => {
  const validDatagrams = fc
    .tuple(
      fc.constantFrom('handshake', 'telemetry', 'video', 'reply', 'ack'),
      sequences,
      corruptSamples(
        ROUTING_HEX + FRAME_HEX,
        ROUTING_HEX + PICTURE_HEX,
        '00'.repeat(26),
      ),
    )
    .map(fields => createCameraDatagram(...fields));

  fc.assert(
    fc.property(
      fc.array(fc.oneof(validDatagrams, corruptBytes(validDatagrams))),
      datagrams => {
        const {channel, receiveDatagram} = createStubUdpChannel();
        receiveVideo(channel, {onAccessUnit: () => {}, onLoss: () => {}});
        datagrams.forEach(receiveDatagram);
        jest.runAllTimers();
        const payloads = [];
        channel.events.on('frame', frame =>
          payloads.push(formatHex(frame.payload)),
        );

        receiveDatagram(
          createCameraDatagram('reply', 0, parseHex(ROUTING_HEX + FRAME_HEX)),
        );

        expect(payloads).toEqual(['0000080000']);
      },
    ),
  );
});

it('never buffers more than 16 fragments', () => {
  fc.assert(
    fc.property(fc.array(sequences, {maxLength: 60, size: 'max'}), arrivals => {
      const buffer = new ReorderBuffer(STUB_BASE_SEQUENCE, {
        pushFragment: () => deliveredCount++,
        handleLoss: () => {},
      });
      let deliveredCount = 0;
      arrivals.forEach(sequence =>
        buffer.pushFragment(sequence, new Uint8Array(1)),
      );
      deliveredCount = 0;

      jest.runAllTimers();

      return deliveredCount <= 16;
    }),
  );
});

it('never buffers more than 4 MiB of a picture', () => {
  const fragments = corruptSamples(
    PICTURE_HEX,
    '000001ff 00004000 1122334455667788',
  );

  fc.assert(
    fc.property(fc.array(fragments), arrivals => {
      const assembler = new AccessUnitAssembler({
        onAccessUnit: () => {},
        onLoss: () => {},
      });

      return arrivals.every(fragment => {
        assembler.pushFragment(fragment);
        return (assembler.accessUnit?.length ?? 0) <= 4 * 1024 * 1024;
      });
    }),
  );
});
