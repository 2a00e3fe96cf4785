import type {CameraBody} from '../body/CameraBody';
import type {CommandName} from '../commands';
import type {StallRecovery} from '../faults';
import type {DatagramSender} from '../link/DatagramSender';
import type {Registration} from '../link/Registration';
import type {TimerGroup} from '../TimerGroup';
import {type Fragment, Fragmenter} from './Fragmenter';
import {
  FRAME_PERIOD_MS,
  type StreamOptions,
  VideoEncoder,
} from './VideoEncoder';

/** A request this soon after another restarts the encoder, unless both belong to one burst. */
const RESTART_INTERVAL_MS = {minimum: 50, maximum: 1500};
const RESTART_DURATION_MS = 1100;
const KEYFRAME_DELAY_MS = {minimum: 25, maximum: 167};
/** Stops that arrive less than `gapMs` apart for `durationMs` stall the video. */
const STOP_STREAM = {gapMs: 200, durationMs: 15000};

interface LiveViewContext {
  body: CameraBody;
  sender: DatagramSender;
  registration: Registration;
  timers: TimerGroup;
}

/** The video of one connection. Keyframes are not periodic, and nothing is sent twice. */
export class LiveView {
  private readonly encoder: VideoEncoder;
  private readonly fragmenter: Fragmenter;
  private readonly queue: Fragment[] = [];
  private format: string;
  private imageMode: string;
  private isKeyframeDue = false;
  private hasSentKeyframe = false;
  private needsHandshake = false;
  private requestedAtMs = -Infinity;
  private pausedUntilMs = -Infinity;
  private stopStream = {firstMs: 0, lastMs: -Infinity};
  private cancelKeyframeTimer?: () => void;

  constructor(
    private readonly context: LiveViewContext,
    options: StreamOptions,
    public isStreaming: boolean,
  ) {
    this.encoder = new VideoEncoder(context.body, options);
    this.fragmenter = new Fragmenter(context.body.random);
    this.format = context.body.settings.format;
    this.imageMode = this.getImageMode();
    context.timers.scheduleRepeating(FRAME_PERIOD_MS, () => this.sendPicture());
  }

  requestKeyframe(isFallback: boolean): void {
    const {body, timers} = this.context;
    const ignoresRepeats = body.profile.hasPocket3Firmware && !isFallback;
    if (this.needsHandshake || (ignoresRepeats && this.hasSentKeyframe)) {
      return;
    }
    const intervalMs = performance.now() - this.requestedAtMs;
    const isRestart =
      intervalMs > RESTART_INTERVAL_MS.minimum &&
      intervalMs < RESTART_INTERVAL_MS.maximum;
    this.requestedAtMs = performance.now();
    this.isStreaming &&= !isRestart;
    this.cancelKeyframeTimer?.();
    this.cancelKeyframeTimer = timers.scheduleOnce(
      isRestart ? RESTART_DURATION_MS : this.drawKeyframeDelay(),
      () => {
        this.isStreaming = true;
        this.isKeyframeDue = true;
        this.sendPicture();
      },
    );
  }

  stallUntil(recovery: StallRecovery): void {
    this.cancelKeyframeTimer?.();
    this.isStreaming = false;
    this.needsHandshake ||= recovery === 'handshake';
  }

  handleControlCommand(name: CommandName): void {
    const nowMs = performance.now();
    const {firstMs, lastMs} = this.stopStream;
    this.pausedUntilMs =
      nowMs + this.context.body.faults.videoPauseAfterCommandMs;
    if (name === 'moveStick') {
      this.stopStream.lastMs = -Infinity;
    } else if (name === 'stopGimbal') {
      const isContinued = nowMs - lastMs < STOP_STREAM.gapMs;
      this.stopStream = {firstMs: isContinued ? firstMs : nowMs, lastMs: nowMs};
      if (nowMs - this.stopStream.firstMs >= STOP_STREAM.durationMs) {
        this.stallUntil('enable');
      }
    }
  }

  /** Continues a picture that was waiting for an acknowledgement. */
  resumeSending(): void {
    if (this.queue.length > 0) {
      this.context.timers.scheduleOnce(1, () => this.flushQueue());
    }
  }

  private sendPicture(): void {
    const {body, registration} = this.context;
    this.followSettings();
    const isPaused =
      performance.now() < this.pausedUntilMs || registration.isExpired();
    if (!this.isStreaming || isPaused || this.queue.length > 0) {
      return;
    }
    for (const accessUnit of this.encoder.encodePicture(this.isKeyframeDue)) {
      this.queue.push(...this.fragmenter.splitAccessUnit(accessUnit));
      body.events.emit('accessUnit', accessUnit);
    }
    this.hasSentKeyframe ||= this.isKeyframeDue;
    this.isKeyframeDue = false;
    this.flushQueue();
  }

  private flushQueue(): void {
    const {sender} = this.context;
    while (sender.isVideoWindowOpen()) {
      const fragment = this.queue.shift();
      if (!fragment) {
        return;
      }
      sender.sendFragment(fragment);
    }
  }

  /** A change of format, colour or lens brings new parameter sets without a request. */
  private followSettings(): void {
    const {faults, settings} = this.context.body;
    if (settings.isPlayback) {
      this.stallUntil('enable');
    }
    if (settings.format !== this.format) {
      this.format = settings.format;
      this.isKeyframeDue = true;
      faults.needsFormatChange = false;
      if (faults.stallAfterFormatChange) {
        this.stallUntil(faults.stallAfterFormatChange);
      }
    }
    const imageMode = this.getImageMode();
    this.isKeyframeDue ||= imageMode !== this.imageMode;
    this.imageMode = imageMode;
  }

  private getImageMode(): string {
    const {lens, settings} = this.context.body;
    return `${settings.colorMode} ${lens.isTelephoto() ? 'telephoto' : 'wide'}`;
  }

  private drawKeyframeDelay(): number {
    const {faults, random} = this.context.body;
    const {minimum, maximum} = KEYFRAME_DELAY_MS;
    return (
      faults.keyframeDelayMs ??
      Math.round(minimum + random() * (maximum - minimum))
    );
  }
}
