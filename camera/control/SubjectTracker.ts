import {ignoreAbortError, waitForDelay} from '../../helpers/async';
import type {PictureBox} from '../types';
import {isAnswered} from './commandResult';
import type {ControlContext} from './ControlContext';

const POLL_PERIOD_MS = 500;
/** The camera gets this many polls to find the subject. */
const MAXIMUM_IDLE_POLL_COUNT = 6;
/** As a fraction of the picture. The official app sends no smaller box. */
const MINIMUM_BOX_SIDE = 0.09;

/** Starts and ends the camera's subject tracking, and follows its state by polling. */
export class SubjectTracker {
  private abortController: AbortController | null = null;
  private hasSubject = false;
  /** Also true for tracking that was started on the camera's own screen. */
  private mayBeTracking = false;
  private isClearUnanswered = false;

  constructor(private readonly context: ControlContext) {
    context.link.events.on('trackingBox', box => {
      this.mayBeTracking = true;
      if (this.hasSubject) {
        this.publishBox(box);
      }
    });
  }

  startTracking(drawnBox: PictureBox): void {
    const box = {
      ...drawnBox,
      width: Math.max(drawnBox.width, MINIMUM_BOX_SIDE),
      height: Math.max(drawnBox.height, MINIMUM_BOX_SIDE),
    };
    this.stopPolling();
    this.abortController = new AbortController();
    this.mayBeTracking = true;
    this.isClearUnanswered = false;
    this.publishBox(box);
    this.trackSubject(box, this.abortController.signal).catch(ignoreAbortError);
  }

  /** Sends the command in the calling tick, and resolves on its reply. */
  async endTracking(): Promise<void> {
    if (!this.mayBeTracking && !this.isClearUnanswered) {
      return;
    }
    this.stopPolling();
    this.mayBeTracking = false;
    this.isClearUnanswered = true;
    this.publishBox(null);
    const result = await this.context.link.clearTracking();
    if (isAnswered(result)) {
      this.isClearUnanswered = false;
    }
  }

  /** Tracking that was ended during an outage still moves the gimbal, and no stick stop ends it. */
  resendUnansweredClear(): void {
    if (this.isClearUnanswered) {
      this.endTracking();
    }
  }

  private async trackSubject(
    box: PictureBox,
    signal: AbortSignal,
  ): Promise<void> {
    const {link, features, publisher} = this.context;
    const result = await link.setTrackingBox(box);
    if (result === 'accepted') {
      await this.pollWhileTracking(signal);
    }
    if (signal.aborted) {
      return;
    }
    if (result === 'accepted') {
      publisher.publishNotice({
        type: this.hasSubject ? 'trackingLost' : 'subjectNotFound',
      });
    }
    features.reportResult('tracking', result);
    this.endTracking();
  }

  private async pollWhileTracking(signal: AbortSignal): Promise<void> {
    let remainingIdleCount = MAXIMUM_IDLE_POLL_COUNT;
    while (remainingIdleCount > 0) {
      await waitForDelay(POLL_PERIOD_MS, signal);
      const isLocked = await this.context.link.readTrackingLock();
      if (isLocked === false) {
        remainingIdleCount -= 1;
      } else if (isLocked && !signal.aborted) {
        this.hasSubject = true;
        remainingIdleCount = 1;
      }
    }
  }

  private stopPolling(): void {
    this.abortController?.abort();
    this.hasSubject = false;
  }

  private publishBox(trackingBox: PictureBox | null): void {
    const {publisher} = this.context;
    if (
      JSON.stringify(trackingBox) !==
      JSON.stringify(publisher.getState().trackingBox)
    ) {
      publisher.setOverrides('tracking', {trackingBox});
    }
  }
}
