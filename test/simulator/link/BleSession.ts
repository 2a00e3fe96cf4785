import {type DumlFrame, encodeDumlFrame} from '../../../camera/osmo/duml/frame';
import {scanFrames} from '../../../camera/osmo/duml/scanFrames';
import {concatenateBytes} from '../../../helpers/bytes';
import type {CameraBody} from '../body/CameraBody';
import {answerRequest, executeBodyCommand} from '../body/executeCommand';
import {encodeText, hasBytesAt} from '../codecs/bytes';
import {decodeCommand} from '../codecs/decodeCommand';
import {ADDRESS, FLAGS_REQUEST} from '../codecs/frames';
import {
  ACCEPTED,
  encodeRefusal,
  type Reply,
  REPLY_DELAY_MS,
} from '../codecs/replies';
import type {Command} from '../commands';
import {TimerGroup} from '../TimerGroup';
import type {AccessPoint} from './AccessPoint';
import type {PairingState} from './PairingState';
import {PushStream} from './PushStream';

export const SERVICE_UUID = '0000fff0-0000-1000-8000-00805f9b34fb';
export const NOTIFY_UUID = '0000fff4-0000-1000-8000-00805f9b34fb';
export const WRITE_UUID = '0000fff5-0000-1000-8000-00805f9b34fb';

/** Clients leave 120 ms; the margin allows for timer jitter. */
const MINIMUM_WRITE_INTERVAL_MS = 100;
const IDLE_TIMEOUT_MS = 5500;
const APPROVAL_TIMEOUT_MS = 3000;
const APPROVAL_SEQUENCE = 4;
const PAIRING_REPLIES = {approved: [0, 1], prompted: [0, 2], refused: [0, 6]};

export interface BlePeer {
  sendNotification(value: Uint8Array): void;
  /** Called when the camera ends the connection. */
  onDisconnect(): void;
}

/** One BLE connection, as the camera sees it. */
export class BleSession {
  isOpen = true;
  private readonly timers = new TimerGroup();
  private readonly pushes: PushStream;
  private isArmed = false;
  private isPaired = false;
  private pendingIdentifier: string | null = null;
  private partialFrame: Uint8Array = new Uint8Array(0);
  private lastWriteMs = -Infinity;
  private cancelIdleTimer?: () => void;
  private cancelApprovalTimer?: () => void;

  constructor(
    private readonly body: CameraBody,
    private readonly pairing: PairingState,
    private readonly accessPoint: AccessPoint,
    private readonly peer: BlePeer,
  ) {
    this.pushes = new PushStream(body, this.timers, frames => {
      if (body.faults.sendsBlePushes) {
        peer.sendNotification(frames);
      }
    });
  }

  receiveWrite(uuid: string, value: Uint8Array, hasResponse: boolean): void {
    if (uuid === NOTIFY_UUID && hasResponse && hasBytesAt(value, 0, [1, 0])) {
      this.isArmed = true;
    }
    const nowMs = performance.now();
    const isPaced = nowMs - this.lastWriteMs >= MINIMUM_WRITE_INTERVAL_MS;
    if (uuid !== WRITE_UUID || hasResponse || !this.isArmed || !isPaced) {
      return;
    }
    this.lastWriteMs = nowMs;
    const {frames, remainder} = scanFrames(
      concatenateBytes([this.partialFrame, value]),
    );
    if (this.body.faults.joinsBleWrites) {
      this.partialFrame = remainder;
    }
    for (const frame of frames) {
      this.restartIdleTimer();
      this.receiveFrame(frame);
    }
  }

  approvePairing(): void {
    if (!this.isOpen || this.pendingIdentifier === null) {
      return;
    }
    this.completePairing(this.pendingIdentifier);
    this.cancelApprovalTimer = this.timers.scheduleOnce(
      APPROVAL_TIMEOUT_MS,
      () => this.disconnect(),
    );
    this.peer.sendNotification(
      encodeDumlFrame({
        sender: ADDRESS.wifi,
        receiver: ADDRESS.app,
        sequence: APPROVAL_SEQUENCE,
        flags: FLAGS_REQUEST,
        commandSet: 0x07,
        commandId: 0x46,
        payload: Uint8Array.of(1),
      }),
    );
  }

  /** Ends the connection from the camera's side. */
  disconnect(): void {
    if (this.isOpen) {
      this.close();
      this.peer.onDisconnect();
    }
  }

  close(): void {
    if (this.isOpen && this.isPaired) {
      this.pairing.closedAtMs = performance.now();
    }
    this.isOpen = false;
    this.timers.cancelAll();
  }

  private receiveFrame(frame: DumlFrame): void {
    const {events, faults, profile} = this.body;
    const command = decodeCommand(frame, profile);
    events.emit('command', command, 'ble');
    const reply = answerRequest(frame, faults.commands[command.name], () =>
      this.executeCommand(command, frame),
    );
    if (reply && this.isOpen) {
      this.timers.scheduleOnce(REPLY_DELAY_MS, () =>
        this.peer.sendNotification(reply),
      );
    }
  }

  private executeCommand(command: Command, frame: DumlFrame): Reply {
    const {faults, profile} = this.body;
    switch (command.name) {
      case 'wakeCamera':
        this.pairing.isAwake = true;
        return ACCEPTED;
      case 'keepAlive':
        return [0, 0, 1, 1, 1];
      case 'requestPairing':
        this.pairing.bleToken = command.token;
        return this.answerPairing(command.identifier);
      case 'acknowledgeApproval':
        if (frame.sequence === APPROVAL_SEQUENCE) {
          this.cancelApprovalTimer?.();
        }
        return null;
      case 'startAccessPoint':
        if (this.isPaired && this.pairing.isAwake && !faults.isUnactivated) {
          this.accessPoint.start();
        }
        return profile.hasPocket3Firmware
          ? encodeRefusal('unsupported')
          : [1, 0, 0, 0];
      case 'readSsid':
        return this.answerCredential(this.accessPoint.ssid);
      case 'readPassword':
        return this.answerCredential(this.accessPoint.password);
      case 'subscribe':
        return this.pushes.addSubscription(command.key);
      case 'unknown':
        return encodeRefusal('unsupported');
      default:
        return faults.obeysBleCommands && this.isPaired
          ? executeBodyCommand(this.body, command, frame.receiver)
          : null;
    }
  }

  private answerPairing(identifier: string): Reply {
    const {approval, busy, pairingCooldownMs} = this.body.faults;
    if (busy === 'pairingDisconnects') {
      this.timers.scheduleOnce(REPLY_DELAY_MS, () => this.disconnect());
      return null;
    }
    if (busy === 'pairingUnanswered') {
      return null;
    }
    if (
      busy === 'pairingRefused' ||
      performance.now() - this.pairing.closedAtMs < pairingCooldownMs
    ) {
      return PAIRING_REPLIES.refused;
    }
    if (
      approval === 'automatic' ||
      this.pairing.approvedIdentifiers.has(identifier)
    ) {
      this.completePairing(identifier);
      return PAIRING_REPLIES.approved;
    }
    this.pendingIdentifier = identifier;
    return approval === 'prompt' ? PAIRING_REPLIES.prompted : null;
  }

  private completePairing(identifier: string): void {
    this.pairing.approvedIdentifiers.add(identifier);
    this.pendingIdentifier = null;
    this.isPaired = true;
    this.restartIdleTimer();
  }

  private answerCredential(credential: string): Reply {
    if (this.body.faults.busy === 'credentialsWithheld') {
      return encodeRefusal('withheld');
    }
    const bytes = encodeText(
      this.isPaired && this.accessPoint.isStarted() ? credential : '',
    );
    return [0, bytes.length, ...bytes];
  }

  private restartIdleTimer(): void {
    this.cancelIdleTimer?.();
    if (this.isPaired) {
      this.cancelIdleTimer = this.timers.scheduleOnce(IDLE_TIMEOUT_MS, () =>
        this.disconnect(),
      );
    }
  }
}
