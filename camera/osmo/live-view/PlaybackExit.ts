import {STATUS_UNSUPPORTED} from '../commands/replyStatus';
import type {RequestDispatcher} from '../commands/RequestDispatcher';
import {EXIT_PLAYBACK_REQUEST} from './liveViewRequests';

const EXIT_TIMEOUT_MS = 5000;
/** The fallback holds live view requests, which must be 2 s apart. */
const REQUEST_INTERVAL_MS = 2000;

/** Asks the camera to leave playback, but only for a short time after the user has asked for the picture. */
export class PlaybackExit {
  private deadlineMs = -Infinity;
  private nextRequestAtMs = -Infinity;

  constructor(
    private readonly dispatcher: RequestDispatcher,
    private readonly sendFallback: () => void,
  ) {}

  start(): void {
    this.deadlineMs = performance.now() + EXIT_TIMEOUT_MS;
  }

  stop(): void {
    this.deadlineMs = -Infinity;
    this.nextRequestAtMs = -Infinity;
  }

  /** Call it repeatedly while the camera reports playback. */
  async sendRequestIfDue(): Promise<void> {
    const nowMs = performance.now();
    if (nowMs < this.nextRequestAtMs || nowMs > this.deadlineMs) {
      return;
    }
    this.nextRequestAtMs = nowMs + REQUEST_INTERVAL_MS;
    const outcome = await this.dispatcher.fetchOutcome(EXIT_PLAYBACK_REQUEST);
    if (typeof outcome !== 'string' && outcome[0] === STATUS_UNSUPPORTED) {
      this.sendFallback();
    }
  }
}
