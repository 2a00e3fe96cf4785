import {getDistance, type Point, type Rect} from '../../../helpers/geometry';
import {createRectBetween} from '../layout/rects';
import type {TouchHandlers} from '../touch/FingerTracker';
import {
  createDragMotion,
  createPinchMotion,
  type FingerMotion,
  type MotionControl,
} from './FingerMotion';
import {type TapListener, TapSequence} from './TapSequence';

const HOLD_DURATION_MS = 500;
/** A touch that moves less than this, in points, is stationary. */
const TOUCH_SLOP = 10;

interface LiveViewListener extends TapListener {
  /** Taps and holds count only on the picture; drags and pinches also on the black bars. */
  isOnPicture(point: Point): boolean;
  onHold(point: Point): void;
  onHoldRelease(point: Point): void;
  onBoxChange(box: Rect): void;
  onBoxRelease(box: Rect): void;
  /** Follows every `onHold`, whether it was released or cancelled. */
  onHoldEnd(): void;
}

type Phase =
  | {name: 'idle'}
  | {
      name: 'pressed';
      origin: Point;
      motion: FingerMotion;
      holdTimer: ReturnType<typeof setTimeout>;
    }
  | {name: 'drag' | 'pinch'; motion: FingerMotion}
  | {name: 'hold'; origin: Point; box: Rect | null};

/**
 * Decides which gesture a touch on the live view is. A touch is in one phase at a time, so two
 * gestures never send together, and only `leavePhase` releases a phase's input.
 * Composed native recognizers would differ by platform on when a second finger ends a drag.
 */
export class LiveViewRecognizer implements TouchHandlers {
  readonly tracksAllFingers = true;
  private phase: Phase = {name: 'idle'};
  private readonly taps: TapSequence;

  constructor(
    private readonly control: MotionControl,
    private readonly listener: LiveViewListener,
  ) {
    this.taps = new TapSequence(listener);
  }

  onStart(origin: Point): void {
    this.taps.beginTouch(origin);
    this.phase = {
      name: 'pressed',
      origin,
      motion: createDragMotion(this.control, origin),
      holdTimer: setTimeout(() => this.startHold(origin), HOLD_DURATION_MS),
    };
  }

  onMove(points: Point[]): void {
    const {phase} = this;
    if (points.length === 1 && phase.name !== 'pinch') {
      this.moveOneFinger(points[0]);
    } else if (points.length !== 2) {
      this.enterPhase({name: 'idle'});
    } else if (phase.name === 'pinch') {
      phase.motion.moveFingers(points);
    } else {
      const motion = createPinchMotion(this.control, points);
      this.enterPhase({name: 'pinch', motion});
    }
  }

  onEnd(isCancelled: boolean): void {
    const {phase, listener} = this;
    const isTap =
      !isCancelled &&
      phase.name === 'pressed' &&
      listener.isOnPicture(phase.origin);
    if (isTap) {
      this.leavePhase();
      this.taps.addTap(phase.origin);
      return;
    }
    this.enterPhase({name: 'idle'});
    if (!isCancelled && phase.name === 'hold') {
      if (phase.box === null) {
        listener.onHoldRelease(phase.origin);
      } else {
        listener.onBoxRelease(phase.box);
      }
    }
  }

  private moveOneFinger(point: Point): void {
    const {phase} = this;
    const hasLeftOrigin =
      'origin' in phase && getDistance(phase.origin, point) >= TOUCH_SLOP;
    if (phase.name === 'pressed' && hasLeftOrigin) {
      this.enterPhase({name: 'drag', motion: phase.motion});
      phase.motion.moveFingers([point]);
    } else if (phase.name === 'drag') {
      phase.motion.moveFingers([point]);
    } else if (phase.name === 'hold' && (hasLeftOrigin || phase.box !== null)) {
      phase.box = createRectBetween(phase.origin, point);
      this.listener.onBoxChange(phase.box);
    }
  }

  private startHold(origin: Point): void {
    if (this.listener.isOnPicture(origin)) {
      this.enterPhase({name: 'hold', origin, box: null});
      this.listener.onHold(origin);
    }
  }

  /** From here on the touch cannot be a tap. */
  private enterPhase(phase: Phase): void {
    this.leavePhase();
    this.taps.confirmSingleTap();
    this.phase = phase;
  }

  private leavePhase(): void {
    const {phase} = this;
    this.phase = {name: 'idle'};
    switch (phase.name) {
      case 'pressed':
        clearTimeout(phase.holdTimer);
        break;
      case 'drag':
      case 'pinch':
        phase.motion.endMotion();
        break;
      case 'hold':
        this.listener.onHoldEnd();
        break;
    }
  }
}
