import {INITIAL_TELEMETRY, type CameraTelemetry} from '../../telemetry';
import type {DumlFrame} from '../duml/frame';
import {getCommand, isReply} from '../duml/request';
import type {LinkEmitter} from '../LinkEmitter';
import {MODEL_PROFILES, type ModelProfile} from '../models';
import {
  parseExposure,
  parseIsoOptions,
  parseShutterOptions,
} from './exposureValues';
import {
  ATTITUDE_PUSH,
  FLIP_STATE_PUSH,
  parseAttitude,
  parseFlipState,
  type AttitudeReport,
} from './gimbalPushes';
import {
  parseImageEffect,
  parseLensState,
  parseVideoFormat,
  type SubscriptionReport,
  type VideoFormat,
} from './imageValues';
import {parseTrackingBox, TRACKING_BOX_PUSH} from './pictureCoordinates';
import {
  BATTERY_PUSH,
  parseBattery,
  parseStatus,
  parseStorage,
  STATUS_PUSH,
  STORAGE_PUSH,
} from './statusPushes';
import {parseSubscriptionPush, SUBSCRIPTION_COMMAND} from './subscriptions';

type ValueParser = (
  value: Uint8Array,
  model: ModelProfile,
) => SubscriptionReport;

const VALUE_PARSERS = new Map<string, ValueParser>([
  ['cam_lens_state', parseLensState],
  ['cam_expo_param', parseExposure],
  ['cam_image_effect', parseImageEffect],
  ['cam_video_param_v2', parseVideoFormat],
  ['camcap_iso', parseIsoOptions],
  ['camcap_shutter', parseShutterOptions],
]);

export const PARSED_SUBSCRIPTION_KEYS = Array.from(VALUE_PARSERS.keys());

const SELFIE_YAW_DEGREES = 90;

function isSameValue(first: unknown, second: unknown): boolean {
  return (
    first === second ||
    (typeof first === 'object' &&
      JSON.stringify(first) === JSON.stringify(second))
  );
}

/** What is known about the camera. It reads pushes and emits the fields that they change. */
export class TelemetryState {
  /** Until a camera is chosen, the profile with no model-specific commands. */
  model = MODEL_PROFILES['Pocket 4'];
  values = INITIAL_TELEMETRY;
  attitude: (AttitudeReport & {receivedAtMs: number}) | null = null;
  videoFormat: VideoFormat | null = null;
  tint = 0;
  private flipBit: boolean | null = null;
  private isSelfieFlipOff = false;

  constructor(private readonly events: LinkEmitter) {}

  setModel(model: ModelProfile): void {
    // A reconnect keeps the lists that the camera has already sent.
    if (model !== this.model || this.values.isoOptions.length === 0) {
      this.model = model;
      this.updateValues({
        isoOptions: model.isoOptions,
        shutterOptions: model.shutterOptions,
      });
    }
  }

  /** Records the camera's Selfie Flip setting, which is read on request and never pushed. */
  setSelfieFlip(isEnabled: boolean): void {
    this.isSelfieFlipOff = !isEnabled;
    this.setSelfiePose(this.values.isSelfiePose);
  }

  reset(): void {
    this.attitude = null;
    this.videoFormat = null;
    this.tint = 0;
    this.flipBit = null;
    this.isSelfieFlipOff = false;
    this.updateValues(INITIAL_TELEMETRY);
  }

  handleFrame(frame: DumlFrame): void {
    if (isReply(frame)) {
      return;
    }
    const {payload} = frame;
    switch (getCommand(frame)) {
      case ATTITUDE_PUSH:
        return this.handleAttitude(payload);
      case FLIP_STATE_PUSH:
        return this.handleFlipState(payload);
      case STATUS_PUSH:
        return this.updateValues(parseStatus(payload));
      case STORAGE_PUSH:
        return this.updateValues(parseStorage(payload));
      case BATTERY_PUSH:
        return this.updateValues(parseBattery(payload));
      case TRACKING_BOX_PUSH:
        return this.handleTrackingBox(payload);
      case SUBSCRIPTION_COMMAND:
        return this.handleSubscriptionPush(payload);
    }
  }

  private handleAttitude(payload: Uint8Array): void {
    const report = parseAttitude(payload);
    if (!report) {
      return;
    }
    if (!this.attitude) {
      this.setSelfiePose(Math.abs(report.yawDegrees) > SELFIE_YAW_DEGREES);
    }
    this.attitude = {...report, receivedAtMs: performance.now()};
    const attitude = {pan: report.yawDegrees, tilt: report.tiltDegrees};
    this.updateValues(attitude);
    this.events.emit('attitude', attitude);
  }

  /** The first flip bit can be stale, so the first yaw decides the pose until the bit changes. */
  private handleFlipState(payload: Uint8Array): void {
    const flipBit = parseFlipState(payload);
    if (flipBit === null) {
      return;
    }
    if (this.flipBit !== null && flipBit !== this.flipBit) {
      this.setSelfiePose(flipBit);
    }
    this.flipBit = flipBit;
  }

  private handleTrackingBox(payload: Uint8Array): void {
    const box = parseTrackingBox(payload);
    if (box) {
      this.events.emit('trackingBox', box);
    }
  }

  private handleSubscriptionPush(payload: Uint8Array): void {
    const push = parseSubscriptionPush(payload);
    const report =
      push && VALUE_PARSERS.get(push.key)?.(push.value, this.model);
    if (!report) {
      return;
    }
    const {
      tint = this.tint,
      videoFormat = this.videoFormat,
      ...values
    } = report;
    this.tint = tint;
    this.videoFormat = videoFormat;
    this.updateValues(values);
    if (values.zoom) {
      this.events.emit('zoomReported');
    }
  }

  private setSelfiePose(isSelfiePose: boolean): void {
    this.updateValues({
      isSelfiePose,
      isPictureMirrored: isSelfiePose && this.isSelfieFlipOff,
    });
  }

  private updateValues(values: Partial<CameraTelemetry>): void {
    const changedEntries = Object.entries(values).filter(
      ([name, value]) =>
        !isSameValue(value, this.values[name as keyof CameraTelemetry]),
    );
    if (changedEntries.length > 0) {
      const changes = Object.fromEntries(changedEntries);
      this.values = {...this.values, ...changes};
      this.events.emit('telemetry', changes);
    }
  }
}
