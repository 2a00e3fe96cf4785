import type {BleAdvertisement} from '../../camera/osmo/ble/BleTransport';
import {decodeDumlFrame} from '../../camera/osmo/duml/frame';
import type {CameraIdentity, CameraModel} from '../../camera/types';
import {CameraBody} from './body/CameraBody';
import {decodeHex} from './codecs/bytes';
import {decodeDatagramHeader, SEQUENCE_STEP} from './codecs/datagrams';
import {decodeCommand} from './codecs/decodeCommand';
import {decodeHandshake} from './codecs/handshake';
import type {CameraFaults, StallRecovery} from './faults';
import {AccessPoint} from './link/AccessPoint';
import {type BlePeer, BleSession} from './link/BleSession';
import {DatagramSender, type UdpPeer} from './link/DatagramSender';
import {DatalinkSession} from './link/DatalinkSession';
import {createPairingState} from './link/PairingState';
import {MODEL_PROFILES} from './profiles';
import {createRandomSource} from './random';
import type {CameraSettings} from './settings';
import type {StreamOptions} from './video/VideoEncoder';

/** How far the window of a held connection is from the base that a new handshake proposes. */
const HELD_SEQUENCE_OFFSET = 0x0c80;

export interface CameraSimulatorOptions {
  model?: CameraModel;
  id?: string;
  name?: string;
  seed?: number;
  faults?: Partial<CameraFaults>;
  settings?: Partial<CameraSettings>;
  stream?: Partial<StreamOptions>;
}

/** An Osmo Pocket at the level of its wire protocol. It runs no timer while it has no connection. */
export class CameraSimulator extends CameraBody {
  identity: CameraIdentity;
  readonly accessPoint: AccessPoint;
  readonly stream: StreamOptions;
  isPoweredOn = true;
  private pairing = createPairingState();
  private bleSession: BleSession | null = null;
  private datalink: DatalinkSession | null = null;

  constructor({
    model = 'Pocket 4 Pro',
    seed = 1,
    ...options
  }: CameraSimulatorOptions = {}) {
    super(MODEL_PROFILES[model], createRandomSource(seed));
    const {id = this.profile.defaultId, name = this.profile.defaultName} =
      options;
    this.identity = {id, name, model, verified: this.profile.isVerified};
    this.accessPoint = new AccessPoint(this, name);
    this.stream = {
      bitRate: 100000,
      accessUnits: null,
      firstSequence: null,
      ...options.stream,
    };
    Object.assign(this.faults, options.faults);
    Object.assign(this.settings, options.settings);
  }

  powerOff(): void {
    this.isPoweredOn = false;
    this.resetVolatileState();
    this.accessPoint.stop();
    this.datalink?.close();
    this.datalink = null;
    this.pairing = createPairingState(this.pairing.approvedIdentifiers);
    this.disconnectBluetooth();
  }

  powerOn(): void {
    this.isPoweredOn = true;
  }

  /** Changes the BLE name and the SSID, which stops the network. */
  setName(name: string): void {
    this.identity = {...this.identity, name};
    this.accessPoint.stop();
    this.accessPoint.ssid = name;
  }

  /** Accepts the pairing prompt on the camera's screen, if one is open. */
  approvePairing(): void {
    this.bleSession?.approvePairing();
  }

  /** Drops BLE only; the datalink continues. */
  disconnectBluetooth(): void {
    this.bleSession?.disconnect();
  }

  /** Stops video, while telemetry continues, until the client performs `recovery`. */
  stallVideo(recovery: StallRecovery): void {
    this.datalink?.liveView.stallUntil(recovery);
  }

  /** The name and the manufacturer data are separate reports. */
  getAdvertisements(): BleAdvertisement[] {
    if (!this.isAdvertising()) {
      return [];
    }
    const {id: deviceId, name} = this.identity;
    const rssiDbm = this.profile.rssiDbm + Math.round(this.random() * 4 - 2);
    const manufacturerData = decodeHex(this.profile.manufacturerData);
    return [
      {deviceId, rssiDbm, name: null, manufacturerData},
      {deviceId, rssiDbm, name, manufacturerData: null},
    ];
  }

  /** Returns null while the camera leaves connection requests unanswered. */
  acceptBleConnection(peer: BlePeer): BleSession | null {
    if (!this.isAdvertising() || this.faults.busy === 'connectUnanswered') {
      return null;
    }
    this.bleSession = new BleSession(
      this,
      this.pairing,
      this.accessPoint,
      peer,
    );
    return this.bleSession;
  }

  receiveTcpData(data: Uint8Array): void {
    const frame = decodeDumlFrame(data);
    const command = frame && decodeCommand(frame, this.profile);
    if (command?.name === 'requestPairing') {
      this.pairing.tcpToken = command.token;
    }
  }

  /** The newest handshake wins, and everything is sent to the `peer` that made it. */
  receiveDatagram(datagram: Uint8Array, peer: UdpPeer): void {
    const header = this.isPoweredOn && decodeDatagramHeader(datagram);
    if (!header) {
      return;
    }
    if (
      !this.datalink?.isOpen ||
      this.datalink.sender.connectionId !== header.connectionId
    ) {
      const baseSequence = decodeHandshake(datagram);
      if (baseSequence === null) {
        return;
      }
      this.replaceDatalink(peer, header.connectionId, baseSequence);
    }
    this.datalink?.receiveDatagram(header, datagram);
  }

  private isAdvertising(): boolean {
    return (
      this.isPoweredOn &&
      this.faults.busy !== 'noAdvertisement' &&
      !this.bleSession?.isOpen
    );
  }

  private replaceDatalink(
    peer: UdpPeer,
    connectionId: number,
    baseSequence: number,
  ): void {
    const {pairing, stream} = this;
    const isHeld = this.faults.isConnectionHeld;
    const windowBase =
      (baseSequence + (isHeld ? HELD_SEQUENCE_OFFSET : 0)) & 0xffff;
    const sender = new DatagramSender(peer, connectionId, windowBase);
    if (stream.firstSequence !== null) {
      sender.video.sent = (stream.firstSequence - SEQUENCE_STEP) & 0xffff;
    }
    const isStreaming =
      !isHeld && this.datalink !== null && this.datalink.liveView.isStreaming;
    this.datalink?.close();
    this.datalink = new DatalinkSession(this, sender, {
      pairing,
      stream,
      isHeld,
      isStreaming,
    });
  }
}
