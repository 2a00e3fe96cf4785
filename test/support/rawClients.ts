import {
  decodeDumlFrame,
  encodeDumlFrame,
  readFrameLength,
} from '../../camera/osmo/duml/frame';
import {createDataView} from '../../helpers/bytes';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {createDatagram, DATAGRAM_TYPES} from '../simulator/codecs/datagrams';
import {NOTIFY_UUID, WRITE_UUID} from '../simulator/link/BleSession';
import {formatHex, parseHex} from './hex';

/** Requests in hex: receiver, command set, command id, payload. */
export const REQUESTS = {
  wake: 'f0 002b 0400',
  pair: '07 0745 02 6964 04 6f736d6f',
  startAccessPoint: '1c 5310 00000000',
  readSsid: '07 0707',
  registerDevice: `48 0081 00415050 ${'00'.repeat(37)} 02 ${'00'.repeat(
    8,
  )} 0208 ${'00'.repeat(10)}`,
  registerPresence: '28 0088 170046237c415050000000000002',
  registerGimbal: '03 03da 05ffffffff',
  subscribeToExposure:
    '28 0099 02020000 df690000 000000 1400 0e00 63616d5f6578706f5f706172616d 00000000',
  prepare: '01 0268 08',
  enable: '08 09a8 00040200000000000000',
  readGimbalSettings: '04 0450 010405',
  setEvToOne: '01 022e 13',
};
const HANDSHAKE_BODY =
  '0010 64006400c005140000640000019001c005140000640014006400c00514000064000101040102';
const BASE_SEQUENCE = 0x1000;

export function encodeRequest(request: string, sequence = 1) {
  const bytes = parseHex(request);
  const [receiver, commandSet, commandId] = bytes;
  return encodeDumlFrame({
    sender: 2,
    receiver,
    sequence,
    flags: 0x40,
    commandSet,
    commandId,
    payload: bytes.subarray(3),
  });
}

/** A client that sends exactly what a test tells it to, so that it can break the protocol's rules. */
abstract class RawClient {
  frames = [];

  abstract send(request: string): void;

  /** Waits 120 ms. Returns the reply's payload in hex, or null when there is none. */
  sendRequest(request: string) {
    this.frames = [];
    this.send(request);
    jest.advanceTimersByTime(120);
    const reply = this.frames.findLast(frame => frame.flags & 0x80);
    return reply ? formatHex(reply.payload) : null;
  }

  /** Returns the payloads that `opcode` pushes during the next `durationMs`. */
  collectPushes(opcode: number, durationMs: number) {
    this.frames = [];
    jest.advanceTimersByTime(durationMs);
    return this.frames
      .filter(
        frame =>
          frame.flags === 0 &&
          frame.commandSet * 256 + frame.commandId === opcode,
      )
      .map(frame => frame.payload);
  }

  protected receiveFrames(bytes: Uint8Array) {
    for (
      let rest = bytes;
      rest.length > 0;
      rest = rest.subarray(readFrameLength(rest))
    ) {
      this.frames.push(
        decodeDumlFrame(rest.subarray(0, readFrameLength(rest))),
      );
    }
  }
}

export class RawBleClient extends RawClient {
  session;

  constructor(camera, {isArmed = true} = {}) {
    super();
    this.session = camera.acceptBleConnection({
      sendNotification: value => this.receiveFrames(value),
      onDisconnect: () => {},
    });
    if (isArmed) {
      this.session.receiveWrite(NOTIFY_UUID, parseHex('0100'), true);
    }
  }

  send(request: string, sequence?: number) {
    this.session.receiveWrite(
      WRITE_UUID,
      encodeRequest(request, sequence),
      false,
    );
  }
}

/** Pairs over BLE and completes the UDP handshake. From then on it acknowledges every 25 ms. */
export class RawUdpClient extends RawClient {
  datagrams = [];
  commandSequence = BASE_SEQUENCE;
  isAcknowledging = {video: true, reply: true};
  private cursors = {video: BASE_SEQUENCE, reply: BASE_SEQUENCE};

  constructor(
    readonly camera,
    readonly port = 50000,
    readonly connectionId = 0x2000,
  ) {
    super();
    const ble = new RawBleClient(camera);
    ble.sendRequest(REQUESTS.pair);
    ble.session.close();
    camera.receiveTcpData(encodeRequest(REQUESTS.pair));
    this.sendDatagram(DATAGRAM_TYPES.handshake, 0, 48, datagram =>
      datagram.set(parseHex(HANDSHAKE_BODY), 8),
    );
    jest.advanceTimersByTime(10);
    setInterval(() => this.sendAck(), 25);
  }

  send(request: string, windowStart = this.commandSequence) {
    const frame = encodeRequest(request);
    this.commandSequence += 8;
    this.sendDatagram(
      DATAGRAM_TYPES.command,
      this.commandSequence,
      20 + frame.length,
      (datagram, view) => {
        view.setUint16(8, windowStart, true);
        datagram.set(frame, 20);
      },
    );
  }

  /** Registers, subscribes and requests live view, leaving out `skippedRequest`. */
  startLiveView({skippedRequest = '', enableDelayMs = 150} = {}) {
    [
      'registerDevice',
      'registerPresence',
      'registerGimbal',
      'subscribeToExposure',
      'prepare',
    ]
      .filter(name => name !== skippedRequest)
      .forEach(name => this.send(REQUESTS[name]));
    jest.advanceTimersByTime(enableDelayMs);
    this.send(REQUESTS.enable);
    jest.advanceTimersByTime(200);
  }

  /** Counts the datagrams of `type` that arrive during the next second. */
  measureRate(type: keyof typeof DATAGRAM_TYPES) {
    this.datagrams = [];
    jest.advanceTimersByTime(1000);
    return this.getDatagrams(type).length;
  }

  getDatagrams(type: keyof typeof DATAGRAM_TYPES) {
    return this.datagrams.filter(
      datagram => datagram[6] === DATAGRAM_TYPES[type],
    );
  }

  private sendAck() {
    this.sendDatagram(DATAGRAM_TYPES.ack, 0, 34, (_datagram, view) => {
      view.setUint16(10, this.cursors.video, true);
      view.setUint16(18, this.cursors.reply, true);
    });
  }

  private sendDatagram(type, sequence, length, fillBody) {
    const {datagram, view} = createDatagram(
      {connectionId: this.connectionId, sequence, type},
      length,
    );
    fillBody(datagram, view);
    this.camera.receiveDatagram(datagram, {
      port: this.port,
      send: reply => this.receiveDatagram(reply),
    });
  }

  private receiveDatagram(datagram: Uint8Array) {
    const type = Object.keys(DATAGRAM_TYPES)[datagram[6]];
    this.datagrams.push(datagram);
    if (this.isAcknowledging[type]) {
      this.cursors[type] = createDataView(datagram).getUint16(4, true);
    }
    if (type === 'reply' || type === 'telemetry') {
      this.receiveFrames(datagram.subarray(type === 'reply' ? 20 : 34));
    }
  }
}

export function connectOverBle(cameraOptions = {}) {
  const camera = new CameraSimulator(cameraOptions);
  return {camera, client: new RawBleClient(camera)};
}

export function connectOverUdp(cameraOptions = {}) {
  const camera = new CameraSimulator(cameraOptions);
  return {camera, client: new RawUdpClient(camera)};
}
