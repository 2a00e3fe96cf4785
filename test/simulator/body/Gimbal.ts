import type {Attitude, StickDeflection} from '../../../camera/types';
import {clampValue, wrapDegrees} from '../../../helpers/math';
import type {BodyContext} from './BodyContext';
import {GimbalAxis} from './GimbalAxis';
import {getStickSpeed} from './stickSpeed';

const STEP_MS = 10;
const HISTORY_MS = 2000;
const DEAD_ZONE_CENTER = -91.5;
/** Degrees per second for each degree between the lens axis and a tracked target. */
const TRACKING_GAIN = 2;
const NO_SPEED: Attitude = {pan: 0, tilt: 0};

interface Move {
  origin: Attitude;
  offset: Attitude;
  startMs: number;
  durationMs: number;
}

/**
 * The motors. Pan is continuous, from -48° to 225°. Motion is integrated on demand, so a gimbal
 * needs no timer. Tracking overrides a timed move, which overrides the stick.
 */
export class Gimbal {
  isFlipped = false;
  private readonly pan = new GimbalAxis(-48, 225);
  private readonly tilt = new GimbalAxis(-43.5, 115);
  private stickSpeed = NO_SPEED;
  private move: Move | null = null;
  private getTrackedDirection: (() => Attitude) | null = null;
  private timeMs = performance.now();
  private readonly history = [{timeMs: -Infinity, pan: 0, tilt: 0}];

  constructor(private readonly context: BodyContext) {}

  /** How often a motor has run into a mechanical stop. */
  get endStopHitCount(): number {
    this.integrateMotion();
    return this.pan.endStopHitCount + this.tilt.endStopHitCount;
  }

  getAttitude(): Attitude {
    this.integrateMotion();
    return {pan: this.pan.angle, tilt: this.tilt.angle};
  }

  getReportedAttitude(): Attitude {
    this.integrateMotion();
    const sampleTimeMs = this.timeMs - this.context.faults.telemetryLatencyMs;
    let index = this.history.length - 1;
    while (index > 0 && this.history[index].timeMs > sampleTimeMs) {
      index--;
    }
    return this.history[index];
  }

  /** The result is not wrapped: it exceeds 180° below the horizon. */
  getNativePitch(tilt: number): number {
    const {faults, profile} = this.context;
    return 180 - tilt + profile.pitchOffsetDegrees + faults.handleTiltDegrees;
  }

  isAtRest(): boolean {
    this.integrateMotion();
    return !this.isActive();
  }

  /** Moves the head by hand. `pan` can be wrapped or continuous. */
  setAttitude(attitude: Partial<Attitude>): void {
    this.cancelMove();
    const yaw = wrapDegrees(attitude.pan ?? this.pan.angle);
    this.pan.moveTo(yaw < DEAD_ZONE_CENTER ? yaw + 360 : yaw);
    this.tilt.moveTo(attitude.tilt ?? this.tilt.angle);
    this.recordSample();
  }

  /** The deflection has no timeout: it holds until the next one. */
  setStick({pan, tilt}: StickDeflection): void {
    this.integrateMotion();
    this.stickSpeed = {
      pan: getStickSpeed(pan, this.context),
      tilt: getStickSpeed(tilt, this.context),
    };
  }

  /** Turns by `offset` at a constant speed, replacing any running move. */
  startMove(offset: Attitude, durationMs: number): void {
    const origin = this.getAttitude();
    const startMs = this.timeMs + this.context.faults.motorLagMs;
    this.move = {origin, offset, startMs, durationMs};
    this.stickSpeed = NO_SPEED;
  }

  cancelMove(): void {
    this.integrateMotion();
    this.move = null;
  }

  followTarget(getDirection: (() => Attitude) | null): void {
    this.integrateMotion();
    this.getTrackedDirection = getDirection;
  }

  private isActive(): boolean {
    return (
      this.move !== null ||
      this.getTrackedDirection !== null ||
      this.stickSpeed.pan !== 0 ||
      this.stickSpeed.tilt !== 0 ||
      this.pan.speed !== 0 ||
      this.tilt.speed !== 0
    );
  }

  private integrateMotion(): void {
    const nowMs = performance.now();
    while (this.timeMs < nowMs && this.isActive()) {
      const stepEndMs = Math.min(this.timeMs + STEP_MS, nowMs);
      const stepMs = stepEndMs - this.timeMs;
      this.timeMs = stepEndMs;
      if (this.getTrackedDirection) {
        this.stepTracking(this.getTrackedDirection(), stepMs);
      } else if (this.move) {
        this.stepMove(this.move);
      } else {
        this.driveMotors(this.stickSpeed, stepMs);
      }
      this.recordSample();
    }
    this.timeMs = nowMs;
  }

  private stepTracking(target: Attitude, stepMs: number): void {
    const pan = TRACKING_GAIN * wrapDegrees(target.pan - this.pan.angle);
    const tilt = TRACKING_GAIN * (target.tilt - this.tilt.angle);
    this.driveMotors({pan, tilt}, stepMs);
    this.move = null;
  }

  private stepMove({origin, offset, startMs, durationMs}: Move): void {
    const progress = clampValue((this.timeMs - startMs) / durationMs, 0, 1);
    this.pan.moveTo(origin.pan + offset.pan * progress);
    this.tilt.moveTo(origin.tilt + offset.tilt * progress);
    if (progress === 1) {
      this.move = null;
    }
  }

  private driveMotors(speed: Attitude, stepMs: number): void {
    const {motorLagMs} = this.context.faults;
    this.pan.driveAtSpeed(speed.pan, stepMs, motorLagMs);
    this.tilt.driveAtSpeed(speed.tilt, stepMs, motorLagMs);
  }

  private recordSample(): void {
    const {history, timeMs} = this;
    history.push({timeMs, pan: this.pan.angle, tilt: this.tilt.angle});
    while (history[1].timeMs < timeMs - HISTORY_MS) {
      history.shift();
    }
  }
}
