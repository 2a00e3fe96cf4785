import {createNanoEvents} from 'nanoevents';

import type {
  CameraCommands,
  CameraLink,
  CameraLinkEvents,
  CommandResult,
  GimbalProfile,
  GimbalSettings,
} from '../../camera/CameraLink';
import {LinkError, type LinkErrorCode} from '../../camera/LinkError';
import {GIMBAL_GEOMETRY} from '../../camera/osmo/gimbalGeometry';
import {type CameraTelemetry, INITIAL_TELEMETRY} from '../../camera/telemetry';
import type {DiscoveredCamera} from '../../camera/types';
import {waitForValue} from '../../helpers/async';
import type {Unsubscribe} from '../../helpers/events';

type StepName =
  | 'connectBluetooth'
  | 'pairCamera'
  | 'readWifiCredentials'
  | 'joinWifi'
  | 'openDatalink';
type CommandName = keyof CameraCommands;

export const FAKE_CAMERA: DiscoveredCamera = {
  id: 'fake-camera',
  name: 'Scripted Camera',
  model: 'Pocket 4 Pro',
  verified: true,
  rssiDbm: -50,
};

/** A scripted link with no protocol under it: it records commands and reports what a test tells it to. */
export class FakeCameraLink implements CameraLink {
  readonly events = createNanoEvents<CameraLinkEvents>();
  /** A step succeeds at once unless it is listed. `stall` never settles until aborted. */
  readonly stepFaults: Partial<Record<StepName, LinkErrorCode | 'stall'>> = {};
  /** A command is accepted unless it is listed. */
  readonly commandResults: Partial<Record<CommandName, CommandResult>> = {};
  readonly sentCommands: [name: CommandName, ...values: unknown[]][] = [];
  private telemetry = INITIAL_TELEMETRY;
  private isConnected = false;

  sendStick = this.createCommand('sendStick');
  stopGimbal = this.createCommand('stopGimbal');
  interruptMove = this.createCommand('interruptMove');
  sendZoomTarget = this.createCommand('sendZoomTarget');
  stopZoom = this.createCommand('stopZoom');
  recenterGimbal = this.createCommand('recenterGimbal');
  setGimbalSettings = this.createCommand('setGimbalSettings');
  setExposureMode = this.createCommand('setExposureMode');
  setEv = this.createCommand('setEv');
  setIso = this.createCommand('setIso');
  setShutter = this.createCommand('setShutter');
  setWhiteBalance = this.createCommand('setWhiteBalance');
  setFocusMode = this.createCommand('setFocusMode');
  setFocusPoint = this.createCommand('setFocusPoint');
  setTrackingBox = this.createCommand('setTrackingBox');
  clearTracking = this.createCommand('clearTracking');
  setRecording = this.createCommand('setRecording');
  requestKeyframe = this.createCommand('requestKeyframe');
  exitPlayback = this.createCommand('exitPlayback');

  reportTelemetry(changes: Partial<CameraTelemetry>): void {
    this.telemetry = {...this.telemetry, ...changes};
    this.events.emit('telemetry', changes);
    const {pan, tilt, zoom} = this.telemetry;
    if (pan !== null && tilt !== null) {
      this.events.emit('attitude', {pan, tilt});
    }
    if (zoom !== null) {
      this.events.emit('zoomReported');
    }
  }

  dropLink(): void {
    this.isConnected = false;
    this.events.emit('bluetoothLost');
    this.events.emit('datalinkLost');
  }

  startScan(onCamera: (camera: DiscoveredCamera) => void): Unsubscribe {
    const timer = setTimeout(() => onCamera(FAKE_CAMERA));
    return () => clearTimeout(timer);
  }

  async connectBluetooth(_camera: unknown, signal: AbortSignal): Promise<void> {
    await this.runStep('connectBluetooth', signal);
    this.isConnected = true;
  }

  pairCamera(_pairingId: string, signal: AbortSignal): Promise<void> {
    return this.runStep('pairCamera', signal);
  }

  async readWifiCredentials(signal: AbortSignal): Promise<{ssid: string}> {
    await this.runStep('readWifiCredentials', signal);
    return {ssid: FAKE_CAMERA.name};
  }

  joinWifi(signal: AbortSignal): Promise<void> {
    return this.runStep('joinWifi', signal);
  }

  async openDatalink(signal: AbortSignal): Promise<void> {
    await this.runStep('openDatalink', signal);
    this.events.emit('trafficResumed');
  }

  closeDatalink(): void {}

  closeBluetooth(): void {
    this.isConnected = false;
  }

  disconnect(): void {
    this.closeBluetooth();
    this.reportTelemetry(INITIAL_TELEMETRY);
  }

  isBluetoothConnected(): boolean {
    return this.isConnected;
  }

  async probeBluetoothControl(): Promise<boolean> {
    return this.isConnected;
  }

  moveToAngle(...values: unknown[]): boolean {
    this.sentCommands.push(['moveToAngle', ...values]);
    return true;
  }

  async readGimbalSettings(): Promise<GimbalSettings> {
    return {mode: 'follow', speed: 'default', isTiltLocked: false};
  }

  async readTrackingLock(): Promise<boolean> {
    return true;
  }

  getTelemetry(): CameraTelemetry {
    return this.telemetry;
  }

  getGimbalProfile(): GimbalProfile {
    return {...GIMBAL_GEOMETRY, hasTimedMoves: true};
  }

  private createCommand(
    name: CommandName,
  ): (...values: unknown[]) => Promise<CommandResult> {
    return async (...values) => {
      this.sentCommands.push([name, ...values]);
      return this.commandResults[name] ?? 'accepted';
    };
  }

  private async runStep(step: StepName, signal: AbortSignal): Promise<void> {
    const fault = this.stepFaults[step];
    if (fault === 'stall') {
      await waitForValue(() => () => {}, {signal});
    } else if (fault) {
      throw new LinkError(fault, `${step} was scripted to fail`);
    }
  }
}
