type RecoveryAction = 'enable' | 'register' | 'handshake';
type VideoFault = 'noVideo' | 'noKeyframe' | 'stalled' | 'pictureLost';

interface RecoveryStep {
  /** Counted from the previous live view request. */
  delayMs: number;
  action: RecoveryAction;
}

/** More frequent requests keep restarting the camera's encoder. */
const REQUEST_INTERVAL_MS = 2000;

/** Each plan ends in a handshake, after which recovery starts again from `noVideo`. */
const RECOVERY_PLANS: Record<VideoFault, readonly RecoveryStep[]> = {
  noVideo: [
    {delayMs: 8000, action: 'enable'},
    {delayMs: 8000, action: 'handshake'},
  ],
  noKeyframe: [
    {delayMs: 5000, action: 'enable'},
    {delayMs: 16000, action: 'handshake'},
  ],
  stalled: [
    {delayMs: REQUEST_INTERVAL_MS, action: 'register'},
    {delayMs: 1500, action: 'handshake'},
  ],
  pictureLost: [
    {delayMs: REQUEST_INTERVAL_MS, action: 'enable'},
    {delayMs: REQUEST_INTERVAL_MS, action: 'enable'},
    {delayMs: REQUEST_INTERVAL_MS, action: 'handshake'},
  ],
};

const STALL_TIMEOUT_MS = 2000;
const STALL_TIMEOUT_AFTER_SETTING_MS = 6000;
const SETTING_GRACE_PERIOD_MS = 4000;
/** A held joystick or zoom control sends a command every 50 ms. */
const MOTION_GRACE_PERIOD_MS = 250;

interface CommandActivity {
  readonly lastMotionAtMs: number;
  readonly lastSettingAtMs: number;
}

/** Decides what is wrong with the video and which recovery step is due. It sends nothing and has no timer. */
export class StallRecovery {
  /** Null while the picture is live. */
  fault: VideoFault | null = 'noVideo';
  private stepIndex = 0;
  private lastRequestAtMs = performance.now();
  private lastAccessUnitAtMs = performance.now();
  /** An access unit arrived, and neither a loss nor a keyframe request has followed it. */
  private isLastAccessUnitDecoded = false;

  /** Create it when the first live view request of a stream is sent. */
  constructor(private readonly activity: CommandActivity) {}

  /** Returns whether the picture is live, which the absence of a keyframe request shows one access unit later. */
  recordAccessUnit(): boolean {
    const isLive = this.isLastAccessUnitDecoded;
    this.isLastAccessUnitDecoded = true;
    this.lastAccessUnitAtMs = performance.now();
    if (isLive || this.fault === 'stalled') {
      this.setFault(null);
    } else if (this.fault === 'noVideo') {
      this.setFault('noKeyframe');
    }
    return isLive;
  }

  recordUndecodablePicture(): void {
    this.isLastAccessUnitDecoded = false;
    this.setFault(this.fault ?? 'pictureLost');
  }

  recordLoss(): void {
    this.isLastAccessUnitDecoded = false;
    this.setFault('pictureLost');
  }

  getTimeSinceRequestMs(): number {
    return performance.now() - this.lastRequestAtMs;
  }

  /** Returns the action that is due, if any, and counts it as performed. */
  takeDueAction(): RecoveryAction | null {
    if (this.fault === null && this.isStalled()) {
      this.setFault('stalled');
    }
    const step = this.fault && RECOVERY_PLANS[this.fault][this.stepIndex];
    const isDeferred = this.isControlHeld() && this.fault !== 'pictureLost';
    if (!step || isDeferred || this.getTimeSinceRequestMs() < step.delayMs) {
      return null;
    }
    this.stepIndex++;
    this.lastRequestAtMs = performance.now();
    return step.action;
  }

  private isControlHeld(): boolean {
    return (
      performance.now() - this.activity.lastMotionAtMs < MOTION_GRACE_PERIOD_MS
    );
  }

  private isStalled(): boolean {
    const nowMs = performance.now();
    const isApplyingSetting =
      nowMs - this.activity.lastSettingAtMs < SETTING_GRACE_PERIOD_MS;
    const timeoutMs = isApplyingSetting
      ? STALL_TIMEOUT_AFTER_SETTING_MS
      : STALL_TIMEOUT_MS;
    return nowMs - this.lastAccessUnitAtMs >= timeoutMs;
  }

  private setFault(fault: VideoFault | null): void {
    if (fault !== this.fault) {
      this.fault = fault;
      this.stepIndex = 0;
    }
  }
}
