import {createNanoEvents} from 'nanoevents';

import type {Pose} from '../../../camera/types';
import type {Size} from '../../../helpers/geometry';
import {wrapDegrees} from '../../../helpers/math';
import type {Command, CommandTransport} from '../commands';
import {createDefaultFaults} from '../faults';
import type {ModelProfile} from '../profiles';
import type {RandomSource} from '../random';
import {type CameraSettings, createDefaultSettings} from '../settings';
import {TimerGroup} from '../TimerGroup';
import {Gimbal} from './Gimbal';
import {Lens} from './Lens';
import {getStreamShape, STREAM_SIZES} from './optics';
import {Recorder} from './Recorder';
import {Subject} from './Subject';
import {Tracker} from './Tracker';

const FLIP_DURATION_MS = 1000;

interface CameraEvents {
  /** Every command that arrives, also one that the camera then ignores or refuses. */
  command: (command: Command, transport: CommandTransport) => void;
  /** Every Annex B access unit that the encoder produces. */
  accessUnit: (data: Uint8Array) => void;
}

/** The camera without its radios: mechanics, optics and settings. */
export class CameraBody {
  readonly events = createNanoEvents<CameraEvents>();
  readonly faults = createDefaultFaults();
  readonly settings: CameraSettings;
  readonly subject = new Subject();
  readonly gimbal: Gimbal = new Gimbal(this);
  readonly lens: Lens = new Lens(this);
  readonly recorder: Recorder = new Recorder(this);
  readonly tracker: Tracker = new Tracker(this);
  readonly timers = new TimerGroup();
  isSpotMetering = false;
  relativeMoveCount = 0;

  constructor(readonly profile: ModelProfile, readonly random: RandomSource) {
    this.settings = createDefaultSettings(profile.defaultFormat);
  }

  /** The true pose, with pan in -180…180. Telemetry reports it later. */
  getPose(): Pose {
    const {pan, tilt} = this.gimbal.getAttitude();
    return {pan: wrapDegrees(pan), tilt, zoom: this.lens.getZoom()};
  }

  /** Moves the camera by hand, at once. */
  setPose({zoom, ...attitude}: Partial<Pose>): void {
    this.gimbal.setAttitude(attitude);
    if (zoom !== undefined) {
      this.lens.setZoom(zoom);
    }
  }

  /** False while anything drives the gimbal, even against a stop, or the zoom is moving. */
  isAtRest(): boolean {
    return this.gimbal.isAtRest() && this.lens.isAtRest();
  }

  getStreamSize(): Size {
    return STREAM_SIZES[getStreamShape(this.settings.format)];
  }

  /** Turns to or from the selfie pose, as the camera's own button does. */
  flipGimbal(): void {
    const {gimbal} = this;
    const {pan} = gimbal.getAttitude();
    const targetPan = Math.abs(wrapDegrees(pan)) <= 90 ? 180 : 0;
    gimbal.startMove({pan: targetPan - pan, tilt: 0}, FLIP_DURATION_MS);
    this.timers.scheduleOnce(FLIP_DURATION_MS, () => {
      gimbal.isFlipped = !gimbal.isFlipped;
    });
  }

  /** Ends everything that does not survive a loss of power. */
  protected resetVolatileState(): void {
    this.timers.cancelAll();
    this.tracker.clearTracking();
    this.gimbal.cancelMove();
    this.gimbal.setStick({pan: 0, tilt: 0});
    this.lens.stopZoom();
    this.recorder.setRecording(false);
    this.settings.isPlayback = false;
    this.isSpotMetering = false;
    this.relativeMoveCount = 0;
  }
}
