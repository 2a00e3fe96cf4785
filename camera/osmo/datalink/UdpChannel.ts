import {createNanoEvents} from 'nanoevents';

import {waitForValue} from '../../../helpers/async';
import {startRateLoop} from '../../../helpers/rateLoop';
import type {LinkError} from '../../LinkError';
import type {DumlChannel, DumlChannelEvents} from '../duml/DumlChannel';
import {encodeRequest, type DumlRequest} from '../duml/request';
import {scanFrames} from '../duml/scanFrames';
import {
  DATAGRAM_TYPE,
  encodeAck,
  encodeCommand,
  encodeHandshake,
  HEADER_LENGTH,
  parseHeader,
  VIDEO_DATA_OFFSET,
} from './datagram';
import type {CameraAddress, SocketFactory, UdpSocket} from './network';
import {ReceiveState, type HandshakeResult} from './ReceiveState';
import {getNextSequence, SEQUENCE_STEP} from './sequence';

const FIRST_DUML_SEQUENCE = 0xa000;
const HANDSHAKE_INTERVAL_MS = 350;
const HANDSHAKE_ATTEMPT_COUNT = 10;
const ACK_INTERVAL_MS = 25;
/** Longer than two telemetry periods, and shorter than a gap that can swallow every repeat of a stop. */
const OUTAGE_THRESHOLD_MS = 225;
export const SILENCE_TIMEOUT_MS = 2000;

interface UdpChannelEvents extends DumlChannelEvents {
  /** Follows the events that the datagram's contents caused. */
  datagram: () => void;
  handshakeResult: (result: HandshakeResult) => void;
  videoFragment: (sequence: number, data: Uint8Array) => void;
  outageEnd: () => void;
  silenceTimeout: () => void;
  error: (error: LinkError) => void;
}

function getRandomInteger(minimum: number, maximum: number): number {
  return minimum + Math.floor(Math.random() * (maximum - minimum + 1));
}

/** One UDP socket to the camera: handshake, ACKs, commands, and the routing of what arrives. */
export class UdpChannel implements DumlChannel {
  readonly events = createNanoEvents<UdpChannelEvents>();
  private readonly baseSequence =
    getRandomInteger(0x1000 / SEQUENCE_STEP, 0xeff8 / SEQUENCE_STEP) *
    SEQUENCE_STEP;
  private readonly connectionId = getRandomInteger(0x1000, 0xfffd);
  private readonly received = new ReceiveState(this.baseSequence);
  private socket: UdpSocket | null;
  private commandSequence = this.baseSequence;
  private commandCount = 0;
  private nextDumlSequence = FIRST_DUML_SEQUENCE;
  /** Counted in ACK ticks, so that a blocked or paused JS thread does not look like a silent camera. */
  private silenceMs = 0;
  private lastDatagramAtMs = performance.now();

  /** Throws LinkError `socketFailed`. */
  constructor(sockets: SocketFactory, address: CameraAddress) {
    this.socket = sockets.openUdpSocket(address.host, address.udpPort, {
      onDatagram: datagram => this.handleDatagram(datagram),
      onError: error => this.events.emit('error', error),
    });
  }

  async performHandshake(signal: AbortSignal): Promise<HandshakeResult> {
    for (let attempt = 0; attempt < HANDSHAKE_ATTEMPT_COUNT; attempt++) {
      this.socket?.send(
        encodeHandshake(
          this.connectionId,
          attempt * SEQUENCE_STEP,
          this.baseSequence,
        ),
      );
      const result = await waitForValue<HandshakeResult>(
        reportResult => this.events.on('handshakeResult', reportResult),
        {signal, timeoutMs: HANDSHAKE_INTERVAL_MS},
      );
      if (result) {
        return result;
      }
    }
    return 'noDatagrams';
  }

  startAckLoop(): void {
    this.repeatUntilClosed(ACK_INTERVAL_MS, () => this.runAckTick());
  }

  /** Continues while timers are paused, because the video stops without ACKs and heartbeats. */
  repeatUntilClosed(periodMs: number, onTick: () => void): void {
    const stopLoop = startRateLoop(periodMs, onTick, onWakeup =>
      this.events.on('datagram', onWakeup),
    );
    this.events.on('close', stopLoop);
  }

  sendAck(): void {
    this.socket?.send(encodeAck(this.connectionId, this.received.getCursors()));
  }

  sendRequest(
    request: DumlRequest,
    sequence: number = this.nextDumlSequence++ & 0xffff,
  ): number {
    this.commandSequence = getNextSequence(this.commandSequence);
    this.commandCount++;
    this.socket?.send(
      encodeCommand(
        this.connectionId,
        this.commandSequence,
        this.commandCount,
        encodeRequest(request, sequence),
      ),
    );
    return sequence;
  }

  getFirstVideoSequence(): number {
    return getNextSequence(this.received.getInitialVideoCursor());
  }

  /** False during an outage, and after a JS stall until the queued datagrams are delivered. */
  hasRecentDatagram(): boolean {
    return performance.now() - this.lastDatagramAtMs < OUTAGE_THRESHOLD_MS;
  }

  canRetransmit(): boolean {
    return this.hasRecentDatagram();
  }

  close(): void {
    this.socket?.close();
    this.socket = null;
    this.events.emit('close');
  }

  private runAckTick(): void {
    this.sendAck();
    this.silenceMs += ACK_INTERVAL_MS;
    if (this.silenceMs >= SILENCE_TIMEOUT_MS) {
      this.events.emit('silenceTimeout');
    }
  }

  private handleDatagram(datagram: Uint8Array): void {
    const header = parseHeader(datagram);
    if (header?.connectionId !== this.connectionId) {
      return;
    }
    const wasInOutage = this.silenceMs >= OUTAGE_THRESHOLD_MS;
    this.silenceMs = 0;
    this.lastDatagramAtMs = performance.now();
    if (wasInOutage) {
      this.events.emit('outageEnd');
    }
    switch (header.type) {
      case DATAGRAM_TYPE.video:
        this.received.recordVideo(header.sequence);
        this.events.emit(
          'videoFragment',
          header.sequence,
          datagram.subarray(VIDEO_DATA_OFFSET),
        );
        break;
      case DATAGRAM_TYPE.handshake:
        this.received.recordHandshakeReply();
        this.emitHandshakeResult();
        break;
      case DATAGRAM_TYPE.telemetry:
        this.received.recordTelemetry(datagram);
        this.emitHandshakeResult();
        this.emitFrames(datagram);
        break;
      case DATAGRAM_TYPE.reply:
        this.received.recordReply(header.sequence);
        this.emitFrames(datagram);
        break;
    }
    this.events.emit('datagram');
  }

  private emitHandshakeResult(): void {
    const result = this.received.getHandshakeResult();
    if (result) {
      this.events.emit('handshakeResult', result);
    }
  }

  /** Sources disagree on the offset of the first frame, so the whole body is scanned. */
  private emitFrames(datagram: Uint8Array): void {
    for (const frame of scanFrames(datagram.subarray(HEADER_LENGTH)).frames) {
      this.events.emit('frame', frame);
    }
  }
}
