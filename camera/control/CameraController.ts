import type {Subscribable} from '../../helpers/events';
import type {CameraLink} from '../CameraLink';
import {RecallEngine} from '../recall/RecallEngine';
import {ShotCapture} from '../recall/ShotCapture';
import type {
  ExposureMode,
  FocusMode,
  IsoSetting,
  PictureBox,
  PicturePoint,
  StickDeflection,
  WhiteBalanceSetting,
} from '../types';
import type {
  CameraControl,
  CameraControlEvents,
  CameraState,
  ManualInputSettings,
  RecallOptions,
  RecallResult,
} from './CameraControl';
import {createCameraParts, type CameraParts} from './CameraParts';
import {GimbalController} from './gimbal/GimbalController';
import type {Shot} from './shot';
import {ZoomController} from './zoom/ZoomController';

/** Routes each operation to its part, after ending the operations that it replaces. */
export class CameraController implements CameraControl {
  readonly events: Subscribable<CameraControlEvents>;
  private readonly parts: CameraParts;
  private readonly manualGimbal: GimbalController;
  private readonly manualZoom: ZoomController;
  private readonly recall: RecallEngine;
  private readonly capture: ShotCapture;

  constructor(link: CameraLink) {
    const parts = createCameraParts(link);
    this.parts = parts;
    this.events = parts.publisher.events;
    this.recall = new RecallEngine(parts);
    this.capture = new ShotCapture(parts, this.recall);
    this.manualGimbal = new GimbalController(link, parts.gimbal, () => {
      this.cancelPresetOperations();
      parts.tracker.endTracking();
    });
    this.manualZoom = new ZoomController(parts.zoom, () =>
      this.cancelPresetOperations(),
    );
    link.events.on('datalinkLost', () => this.stopMotion());
    link.events.on('trafficResumed', () => {
      parts.gimbal.resendStops();
      parts.zoom.stopZoom();
      parts.tracker.resendUnansweredClear();
      parts.pendingSettings.resendPersistentChanges();
      this.recall.restoreGimbalSettings();
    });
  }

  getState(): CameraState {
    return this.parts.publisher.getState();
  }

  setManualInputSettings(settings: ManualInputSettings): void {
    this.manualGimbal.setSettings(settings);
  }

  setStickInput(input: StickDeflection): void {
    this.manualGimbal.setInput(input);
  }

  releaseStick(): void {
    this.manualGimbal.releaseInput();
  }

  setZoomInput(speed: number): void {
    this.manualZoom.setInput(speed);
  }

  releaseZoom(): void {
    this.manualZoom.releaseInput();
  }

  releaseManualInput(): void {
    this.releaseStick();
    this.releaseZoom();
  }

  stopMotion(): void {
    this.cancelPresetOperations();
    this.manualGimbal.stopGimbal();
    this.manualZoom.stopZoom();
    this.parts.tracker.endTracking();
  }

  recenterGimbal(): void {
    const {features, gimbal, tracker} = this.parts;
    if (features.isSupported('recenter')) {
      this.releaseStick();
      this.cancelPresetOperations();
      tracker.endTracking();
      gimbal
        .recenterGimbal()
        .then(result => features.reportResult('recenter', result));
    }
  }

  focusAtPoint(point: PicturePoint): void {
    this.recall.cancelAutofocus();
    this.parts.tracker.endTracking();
    this.parts.aeAfLock.releaseLock();
    this.parts.focus.setFocusPoint(point);
  }

  startTracking(box: PictureBox): void {
    if (this.parts.features.isSupported('tracking')) {
      this.releaseStick();
      this.cancelPresetOperations();
      this.parts.gimbal.recordTrackingStart();
      this.parts.tracker.startTracking(box);
    }
  }

  lockAeAf(point: PicturePoint): void {
    this.recall.cancelAutofocus();
    this.parts.tracker.endTracking();
    this.parts.aeAfLock.engageLock(point);
  }

  setEv(ev: number): void {
    const {aeAfLock, exposure} = this.parts;
    (aeAfLock.isHoldingExposure() ? aeAfLock : exposure).setEv(ev);
  }

  setExposureMode(mode: ExposureMode): void {
    this.parts.exposure.setExposureMode(mode);
    this.parts.aeAfLock.releaseLock('exposureMode');
  }

  setIso(iso: IsoSetting): void {
    const {aeAfLock, exposure} = this.parts;
    exposure.setIso(iso);
    if (aeAfLock.isHoldingIso()) {
      aeAfLock.releaseLock('iso');
    }
  }

  setShutter(shutter: string): void {
    this.parts.exposure.setShutter(shutter);
  }

  setWhiteBalance(whiteBalance: WhiteBalanceSetting): void {
    this.parts.exposure.setWhiteBalance(whiteBalance);
  }

  setFocusMode(mode: FocusMode): void {
    this.parts.focus.setFocusMode(mode);
    this.parts.aeAfLock.releaseLock('focusMode');
  }

  toggleRecording(): void {
    this.parts.recording.toggleRecording();
  }

  captureShot(): Promise<Shot | null> {
    return this.capture.captureShot();
  }

  recallShot(shot: Shot, options: RecallOptions): Promise<RecallResult> {
    this.releaseManualInput();
    this.capture.cancelCaptures();
    return this.recall.recallShot(shot, options);
  }

  cancelRecall(): void {
    this.recall.cancelRecall();
  }

  releaseCamera(): void {
    this.stopMotion();
    this.recall.discardGimbalSettings();
    this.parts.aeAfLock.releaseLock();
    this.parts.pendingSettings.discardAllChanges();
    this.parts.features.resetFeatures();
  }

  /** A capture that outlived the start of a new move would store that move's end. */
  private cancelPresetOperations(): void {
    this.capture.cancelCaptures();
    this.recall.cancelRecall();
  }
}
