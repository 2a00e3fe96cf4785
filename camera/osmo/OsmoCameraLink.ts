import type {
  CameraLink,
  CommandResult,
  GimbalProfile,
  GimbalSettings,
} from '../CameraLink';
import type {CameraTelemetry} from '../telemetry';
import type {
  Attitude,
  ExposureMode,
  FocusMode,
  IsoSetting,
  PictureBox,
  PicturePoint,
  StickDeflection,
  WhiteBalanceSetting,
} from '../types';
import {
  createEvRequest,
  createExposureModeRequest,
  createFocusModeRequest,
  createIsoRequest,
  createShutterRequest,
  createWhiteBalanceRequest,
} from './commands/cameraSettings';
import {
  CLEAR_TRACKING_REQUEST,
  parseTrackingLock,
  READ_TRACKING_LOCK_REQUEST,
} from './commands/focusAndTracking';
import {
  INTERRUPT_MOVE_REQUEST,
  RECENTER_REQUEST,
  STOP_GIMBAL_REQUEST,
} from './commands/gimbalMotion';
import {STOP_ZOOM_REQUEST} from './commands/zoom';
import {GIMBAL_GEOMETRY} from './gimbalGeometry';
import {OsmoConnector} from './OsmoConnector';

/** CameraLink for the DJI Osmo Pocket. docs/protocol.md describes what it sends. */
export class OsmoCameraLink extends OsmoConnector implements CameraLink {
  getTelemetry(): CameraTelemetry {
    return this.telemetry.values;
  }

  getGimbalProfile(): GimbalProfile {
    return {
      ...GIMBAL_GEOMETRY,
      hasTimedMoves: this.telemetry.model.hasTimedMoves,
    };
  }

  sendStick(deflection: StickDeflection): void {
    this.commands.sendStick(deflection);
  }

  stopGimbal(): void {
    this.dispatcher.sendRequest(STOP_GIMBAL_REQUEST);
  }

  moveToAngle(target: Attitude, durationMs: number): boolean {
    return this.commands.moveToAngle(target, durationMs);
  }

  interruptMove(): void {
    if (this.telemetry.model.hasTimedMoves) {
      this.dispatcher.sendRequest(INTERRUPT_MOVE_REQUEST);
    }
  }

  sendZoomTarget(zoom: number): Promise<CommandResult> {
    return this.commands.sendZoomTarget(zoom);
  }

  stopZoom(): void {
    this.dispatcher.sendRequest(STOP_ZOOM_REQUEST);
  }

  recenterGimbal(): Promise<CommandResult> {
    return this.commands.sendCommand(RECENTER_REQUEST);
  }

  readGimbalSettings(): Promise<GimbalSettings | null> {
    return this.commands.readGimbalSettings();
  }

  setGimbalSettings(settings: Partial<GimbalSettings>): Promise<CommandResult> {
    return this.commands.setGimbalSettings(settings);
  }

  setExposureMode(mode: ExposureMode): Promise<CommandResult> {
    return this.commands.sendSetting(createExposureModeRequest(mode));
  }

  setEv(ev: number): Promise<CommandResult> {
    return this.commands.sendSetting(createEvRequest(ev));
  }

  setIso(iso: IsoSetting): Promise<CommandResult> {
    return this.commands.sendSetting(createIsoRequest(iso));
  }

  setShutter(shutter: string): Promise<CommandResult> {
    return this.commands.sendSetting(createShutterRequest(shutter));
  }

  setWhiteBalance(whiteBalance: WhiteBalanceSetting): Promise<CommandResult> {
    return this.commands.sendSetting(
      createWhiteBalanceRequest(whiteBalance, this.telemetry.tint),
    );
  }

  setFocusMode(mode: FocusMode): Promise<CommandResult> {
    return this.commands.sendSetting(createFocusModeRequest(mode));
  }

  setFocusPoint(point: PicturePoint): Promise<CommandResult> {
    return this.commands.setFocusPoint(point);
  }

  setTrackingBox(box: PictureBox): Promise<CommandResult> {
    return this.commands.setTrackingBox(box);
  }

  clearTracking(): Promise<CommandResult> {
    return this.commands.sendCommand(CLEAR_TRACKING_REQUEST);
  }

  readTrackingLock(): Promise<boolean | null> {
    return this.commands.readValue(
      READ_TRACKING_LOCK_REQUEST,
      parseTrackingLock,
    );
  }

  setRecording(isRecording: boolean): Promise<CommandResult> {
    // A recording must not start in the temporary format of a format toggle.
    this.liveView.restoreFormat();
    return this.commands.setRecording(isRecording);
  }

  requestKeyframe(): void {
    this.liveView.requestKeyframe();
  }

  exitPlayback(): void {
    this.liveView.exitPlayback();
  }
}
