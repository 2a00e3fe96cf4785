import {getAngularDistance, isSameAttitude} from '../control/gimbal/attitude';
import {
  FEEDBACK_DELAY_MS,
  NOISE_DEGREES,
  type ReceivedAttitude,
} from '../control/gimbal/AttitudeMonitor';
import type {GimbalDriver} from '../control/gimbal/GimbalDriver';
import type {Attitude} from '../types';
import type {GimbalMove, MoveStatus} from './GimbalMove';
import {planSegment, type Segment} from './planSegment';

/** The next segment starts once the reported attitude is this near to the end of the current one. */
const WAYPOINT_TOLERANCE_DEGREES = 2;
const STALL_TIMEOUT_MS = 300;
/** The smallest rotation that the reports show as motion. */
const DETECTABLE_DEGREES = NOISE_DEGREES + 0.1;
/** Counted from the planned end of a segment. */
const ARRIVAL_TIMEOUT_MS = 1200;

interface SentSegment extends Segment {
  sentAtMs: number;
}

function hasStalled(segment: SentSegment, report: ReceivedAttitude): boolean {
  // With easing, the distance from either end of a segment grows with the square of the time.
  const undetectableMs =
    segment.durationMs *
    Math.min(1, Math.sqrt(DETECTABLE_DEGREES / segment.lengthDegrees));
  const lastMotionMs = Math.max(
    report.changedAtMs,
    segment.sentAtMs + FEEDBACK_DELAY_MS,
  );
  return report.receivedAtMs - lastMotionMs > STALL_TIMEOUT_MS + undetectableMs;
}

/**
 * Lets the camera run the move, one segment at a time. The command has no reply, so each segment
 * is planned from the reported attitude, and planned again when the reports show no motion.
 */
export class TimedMove implements GimbalMove {
  private segment: SentSegment | null = null;

  constructor(
    private readonly gimbal: GimbalDriver,
    private readonly target: Attitude,
    private readonly earliestEndMs: number,
  ) {}

  advanceMove(report: ReceivedAttitude): MoveStatus {
    if (
      isSameAttitude(report.attitude, this.target) &&
      this.gimbal.isAtRest()
    ) {
      return {phase: 'arrived', remainingDegrees: 0};
    }
    if (this.isSegmentDue(report)) {
      this.sendSegment(report.attitude);
    }
    return this.estimateStatus(report);
  }

  private isSegmentDue(report: ReceivedAttitude): boolean {
    const {segment} = this;
    if (segment === null || hasStalled(segment, report)) {
      return true;
    }
    return (
      !isSameAttitude(segment.end, this.target) &&
      getAngularDistance(report.attitude, segment.end) <=
        WAYPOINT_TOLERANCE_DEGREES
    );
  }

  private sendSegment(start: Attitude): void {
    const sentAtMs = performance.now();
    const segment = planSegment(
      start,
      this.target,
      this.earliestEndMs - sentAtMs,
    );
    if (this.segment === null && !this.gimbal.isAtRest()) {
      // The gimbal can be farther from the target than reported. The added time keeps the speed limit.
      segment.durationMs += FEEDBACK_DELAY_MS;
    }
    if (this.gimbal.moveToAngle(segment.end, segment.durationMs)) {
      this.segment = {...segment, sentAtMs};
    }
  }

  private estimateStatus({attitude}: ReceivedAttitude): MoveStatus {
    const {segment, target} = this;
    if (segment === null) {
      return {
        phase: 'moving',
        remainingDegrees: getAngularDistance(attitude, target),
      };
    }
    const remainingMs =
      segment.sentAtMs + segment.durationMs - performance.now();
    const remainingFraction = Math.max(0, remainingMs / segment.durationMs);
    return {
      phase: remainingMs < -ARRIVAL_TIMEOUT_MS ? 'failed' : 'moving',
      remainingDegrees:
        remainingFraction * segment.lengthDegrees +
        getAngularDistance(segment.end, target),
    };
  }
}
