import {createNanoEvents} from 'nanoevents';

import {runCancellableTask} from '../../helpers/async';
import type {Unsubscribe} from '../../helpers/events';
import type {CameraConnector, CameraLinkEvents} from '../CameraLink';
import type {LinkError} from '../LinkError';
import type {CameraIdentity, DiscoveredCamera} from '../types';
import {BleSession} from './ble/BleSession';
import {probeControl} from './ble/probeControl';
import {scanCameras} from './ble/scanCameras';
import {CommandSender} from './commands/CommandSender';
import {RequestDispatcher} from './commands/RequestDispatcher';
import {Datalink} from './datalink/Datalink';
import {WifiSession} from './datalink/WifiSession';
import {LiveView} from './live-view/LiveView';
import {MODEL_PROFILES} from './models';
import type {OsmoTransports} from './OsmoTransports';
import {TelemetryState} from './telemetry/TelemetryState';

/** Composes the parts of the link and implements the connection steps. OsmoCameraLink adds the commands. */
export class OsmoConnector implements CameraConnector {
  readonly events = createNanoEvents<CameraLinkEvents>();
  protected readonly telemetry = new TelemetryState(this.events);
  protected readonly dispatcher = new RequestDispatcher(
    () => this.datalink.getRegisteredChannel() ?? this.ble.getPairedChannel(),
  );
  protected readonly commands = new CommandSender(
    this.dispatcher,
    this.telemetry,
  );
  protected readonly liveView: LiveView;
  private readonly ble: BleSession;
  private readonly wifi: WifiSession;
  private readonly datalink: Datalink;
  private cameraId = '';
  private pairingId = '';
  /** Aborts on `disconnect`. */
  private lifetime = new AbortController();

  constructor(private readonly transports: OsmoTransports) {
    const {events, telemetry, dispatcher, commands} = this;
    const datalink = new Datalink(transports, events);
    this.datalink = datalink;
    this.wifi = new WifiSession(transports.wifi, events);
    this.liveView = new LiveView({
      datalink,
      dispatcher,
      commands,
      telemetry,
      events,
    });
    this.ble = new BleSession(transports.ble, events, frame => {
      // Both transports carry the same pushes, with different delays.
      if (!datalink.getRegisteredChannel()) {
        telemetry.handleFrame(frame);
      }
    });

    datalink.events.on('channel', channel =>
      channel.events.on('frame', frame => telemetry.handleFrame(frame)),
    );
    datalink.events.on('ready', () => commands.refreshSelfieFlip());
    events.on('telemetry', changes => {
      if (changes.isSelfiePose) {
        commands.refreshSelfieFlip();
      }
    });
    // No command from before an outage or a handshake may arrive after the stops that follow it.
    events.on('trafficResumed', () => {
      dispatcher.stopRetransmissions();
      this.ble.getPairedChannel()?.discardQueuedValues();
    });
  }

  startScan(
    onCamera: (camera: DiscoveredCamera) => void,
    onError: (error: LinkError) => void,
  ): Unsubscribe {
    return scanCameras(this.transports.ble, onCamera, onError);
  }

  async connectBluetooth(
    camera: CameraIdentity,
    signal: AbortSignal,
  ): Promise<void> {
    if (camera.id !== this.cameraId) {
      this.cameraId = camera.id;
      this.wifi.forgetCredentials();
    }
    this.telemetry.setModel(MODEL_PROFILES[camera.model]);
    this.liveView.selectCamera(camera.id);
    await this.runStep(signal, stepSignal =>
      this.ble.connect(camera.id, stepSignal),
    );
  }

  async pairCamera(pairingId: string, signal: AbortSignal): Promise<void> {
    this.pairingId = pairingId;
    await this.runStep(signal, stepSignal =>
      this.ble.pair(pairingId, stepSignal),
    );
  }

  async readWifiCredentials(signal: AbortSignal): Promise<{ssid: string}> {
    const credentials = await this.runStep(signal, stepSignal =>
      this.ble.readCredentials(stepSignal),
    );
    return {ssid: this.wifi.updateCredentials(credentials)};
  }

  async joinWifi(signal: AbortSignal): Promise<void> {
    await this.runStep(signal, stepSignal => this.wifi.join(stepSignal));
  }

  openDatalink(signal: AbortSignal): Promise<void> {
    this.closeDatalink();
    return this.datalink.open(this.pairingId, signal);
  }

  closeDatalink(): void {
    this.commands.flushSettings();
    this.liveView.stop();
    this.datalink.close();
  }

  closeBluetooth(): void {
    this.ble.close();
  }

  disconnect(): void {
    this.lifetime.abort();
    this.lifetime = new AbortController();
    this.closeDatalink();
    this.closeBluetooth();
    this.wifi.leaveNetwork();
    this.wifi.forgetCredentials();
    this.liveView.reset();
    this.telemetry.reset();
  }

  isBluetoothConnected(): boolean {
    return this.ble.isConnected();
  }

  async probeBluetoothControl(): Promise<boolean> {
    const channel = this.ble.getPairedChannel();
    return channel !== null && probeControl(channel);
  }

  /** Runs a step that ends with `signal` or with `disconnect`. */
  private runStep<Result>(
    signal: AbortSignal,
    step: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    return runCancellableTask(step, [signal, this.lifetime.signal]);
  }
}
