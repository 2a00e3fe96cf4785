import {decodeDumlFrame} from '../../../camera/osmo/duml/frame';
import {createDataView} from '../../../helpers/bytes';
import type {CameraBody} from '../body/CameraBody';
import {answerRequest, executeBodyCommand} from '../body/executeCommand';
import {
  countDatagramsBetween,
  DATA_OFFSET,
  DATAGRAM_TYPES,
  type DatagramHeader,
  WINDOW_LENGTH,
  WINDOW_SIZE,
} from '../codecs/datagrams';
import {decodeCommand} from '../codecs/decodeCommand';
import {
  ACCEPTED,
  encodeRefusal,
  type Reply,
  REPLY_DELAY_MS,
} from '../codecs/replies';
import {type Command, isControlCommand} from '../commands';
import {createRandomBytes} from '../random';
import {TimerGroup} from '../TimerGroup';
import {LiveView} from '../video/LiveView';
import type {StreamOptions} from '../video/VideoEncoder';
import type {DatagramSender} from './DatagramSender';
import type {PairingState} from './PairingState';
import {PushStream} from './PushStream';
import {Registration} from './Registration';

export const CAMERA_UDP_PORT = 9004;
const WINDOW_PERIOD_MS = 100;
const SILENCE_TIMEOUT_MS = 30000;
/** Half of the sequence space, in datagrams. A command further ahead is an old one. */
const NEWER_LIMIT = 4096;

interface SessionOptions {
  pairing: PairingState;
  stream: StreamOptions;
  /** The camera still holds an earlier connection and ignores this one's commands. */
  isHeld: boolean;
  /** The encoder is still running for the previous connection. */
  isStreaming: boolean;
}

/** One UDP connection, from its handshake on. It never sends from within `receiveDatagram`. */
export class DatalinkSession {
  isOpen = true;
  readonly liveView: LiveView;
  private readonly timers = new TimerGroup();
  private readonly registration = new Registration();
  private readonly pushes: PushStream;
  private lastDatagramMs = performance.now();

  constructor(
    private readonly body: CameraBody,
    readonly sender: DatagramSender,
    private readonly options: SessionOptions,
  ) {
    const {registration, timers} = this;
    this.liveView = new LiveView(
      {body, sender, registration, timers},
      options.stream,
      options.isStreaming,
    );
    this.pushes = new PushStream(body, timers, frames =>
      sender.sendTelemetry(frames),
    );
    timers.scheduleRepeating(WINDOW_PERIOD_MS, () => {
      if (performance.now() - this.lastDatagramMs > SILENCE_TIMEOUT_MS) {
        this.close();
      } else {
        sender.sendTelemetry();
      }
    });
  }

  receiveDatagram(
    {sequence, type}: DatagramHeader,
    datagram: Uint8Array,
  ): void {
    this.lastDatagramMs = performance.now();
    if (type === DATAGRAM_TYPES.handshake) {
      this.timers.scheduleOnce(REPLY_DELAY_MS, () => {
        this.sender.sendHandshakeReply(createRandomBytes(this.body.random, 5));
        this.sender.sendTelemetry();
      });
    }
    if (this.options.isHeld) {
      return;
    }
    if (type === DATAGRAM_TYPES.ack && datagram.length === WINDOW_LENGTH) {
      const view = createDataView(datagram);
      this.sender.video.acknowledged = view.getUint16(10, true);
      this.sender.replies.acknowledged = view.getUint16(18, true);
      this.liveView.resumeSending();
    } else if (type === DATAGRAM_TYPES.command) {
      this.receiveCommand(sequence, datagram);
    }
  }

  close(): void {
    this.isOpen = false;
    this.timers.cancelAll();
  }

  private receiveCommand(sequence: number, datagram: Uint8Array): void {
    const {body, sender} = this;
    const advance = countDatagramsBetween(sender.lastCommandSequence, sequence);
    const isNewer =
      Number.isInteger(advance) && advance > 0 && advance < NEWER_LIMIT;
    const frame = isNewer && decodeDumlFrame(datagram.subarray(DATA_OFFSET));
    if (!frame) {
      return;
    }
    sender.lastCommandSequence = sequence;
    const command = decodeCommand(frame, body.profile);
    body.events.emit('command', command, 'datalink');

    const windowStart = createDataView(datagram).getUint16(8, true);
    const isInWindow =
      countDatagramsBetween(windowStart, sequence) <= WINDOW_SIZE;
    if (!this.isOpen || (!isInWindow && isControlCommand(command))) {
      return;
    }
    const reply = answerRequest(frame, body.faults.commands[command.name], () =>
      this.executeCommand(command, frame.receiver),
    );
    if (reply) {
      this.timers.scheduleOnce(REPLY_DELAY_MS, () => sender.sendReply(reply));
    }
  }

  private executeCommand(command: Command, receiver: number): Reply {
    this.registration.recordCommand(command.name);
    if (isControlCommand(command)) {
      this.liveView.handleControlCommand(command.name);
    }
    switch (command.name) {
      case 'registerDevice':
      case 'registerPresence':
      case 'registerGimbal':
        return null;
      case 'subscribe':
        return this.pushes.addSubscription(command.key);
      case 'enableLiveView':
        return this.enableLiveView(command.isFallback);
      default:
        return executeBodyCommand(this.body, command, receiver);
    }
  }

  private enableLiveView(isFallback: boolean): Reply {
    const {faults, settings} = this.body;
    const {bleToken, tcpToken} = this.options.pairing;
    if (settings.isPlayback) {
      return encodeRefusal('unsupported');
    }
    if (
      !this.registration.isComplete() ||
      tcpToken === null ||
      tcpToken !== bleToken ||
      this.sender.peer.port === CAMERA_UDP_PORT ||
      faults.busy === 'videoUnanswered' ||
      faults.needsFormatChange
    ) {
      return null;
    }
    this.liveView.requestKeyframe(isFallback);
    return ACCEPTED;
  }
}
