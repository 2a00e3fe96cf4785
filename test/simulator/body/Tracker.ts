import type {
  Attitude,
  PictureBox,
  PicturePoint,
  Pose,
} from '../../../camera/types';
import type {Size} from '../../../helpers/geometry';
import {clampValue} from '../../../helpers/math';
import type {BodyContext} from './BodyContext';
import type {Gimbal} from './Gimbal';
import {projectDirection, unprojectPoint} from './optics';
import type {Subject} from './Subject';

/** Boxes are still pushed for this long after tracking is cleared. */
const LATE_PUSH_MS = 70;
/** The Pocket 3 pushes a box even with tracking off. */
const POCKET_3_IDLE_BOX = {
  centerX: 0.52,
  centerY: 0.385,
  width: 0.187,
  height: 0.395,
};

interface TrackerContext extends BodyContext {
  readonly gimbal: Gimbal;
  readonly subject: Subject;
  getPose(): Pose;
  getStreamSize(): Size;
}

function containsPoint(box: PictureBox, point: PicturePoint | null): boolean {
  return (
    point !== null &&
    Math.abs(point.x - box.centerX) <= box.width / 2 &&
    Math.abs(point.y - box.centerY) <= box.height / 2
  );
}

export class Tracker {
  private target: {box: PictureBox; getDirection: () => Attitude} | null = null;
  private latePush: {box: PictureBox; untilMs: number} | null = null;

  constructor(private readonly context: TrackerContext) {}

  /** Locks on the subject when `box` contains it, else on the part of the set at its centre. */
  startTracking(box: PictureBox): void {
    const {context} = this;
    const {gimbal, subject} = context;
    const boxDirection = unprojectPoint(
      {x: box.centerX, y: box.centerY},
      context.getPose(),
      context.getStreamSize(),
    );
    const getDirection = containsPoint(
      box,
      this.locateDirection(subject.getDirection()),
    )
      ? () => subject.getDirection()
      : () => boxDirection;
    this.target = {box, getDirection};
    gimbal.followTarget(getDirection);
  }

  clearTracking(): void {
    const box = this.getTargetBox();
    this.latePush = box && {box, untilMs: performance.now() + LATE_PUSH_MS};
    this.releaseTarget();
  }

  isLocked(): boolean {
    return this.getTargetBox() !== null;
  }

  /** The box to push now, or null when there is none. */
  getReportedBox(): PictureBox | null {
    const {faults, profile} = this.context;
    const box = this.getTargetBox();
    if (box || faults.isSubjectLost) {
      return box;
    }
    if (this.latePush && performance.now() < this.latePush.untilMs) {
      return this.latePush.box;
    }
    return profile.hasPocket3Firmware ? POCKET_3_IDLE_BOX : null;
  }

  /** Releases a target that can no longer be seen. */
  private getTargetBox(): PictureBox | null {
    if (!this.target) {
      return null;
    }
    const center = this.locateDirection(this.target.getDirection());
    if (!center || this.context.faults.isSubjectLost) {
      this.releaseTarget();
      return null;
    }
    return {
      ...this.target.box,
      centerX: clampValue(center.x, 0, 1),
      centerY: clampValue(center.y, 0, 1),
    };
  }

  private releaseTarget(): void {
    this.target = null;
    this.context.gimbal.followTarget(null);
  }

  private locateDirection(direction: Attitude): PicturePoint | null {
    return projectDirection(
      direction,
      this.context.getPose(),
      this.context.getStreamSize(),
    );
  }
}
