import {ignoreAbortError, throwIfAborted} from '../../helpers/async';
import type {RecallOptions, RecallResult} from '../control/CameraControl';
import type {CameraParts} from '../control/CameraParts';
import type {Shot} from '../control/shot';
import type {PicturePoint} from '../types';
import {applyExtras} from './applyExtras';
import {GimbalSettingsOverride} from './GimbalSettingsOverride';
import {isAttitudeMatch} from './poseMatch';
import {PoseMove} from './PoseMove';
import {prepareMove} from './prepareMove';

const AUTOFOCUS_DELAY_MS = 3000;

interface ActiveRecall {
  shot: Shot;
  options: RecallOptions;
  abortController: AbortController;
  progress: number;
  /** Null once the user has focused elsewhere. */
  afPoint: PicturePoint | null;
  autofocusTimer: ReturnType<typeof setTimeout>;
  /** Set when the first move starts; settles when the camera has answered every extra. */
  extras: Promise<void> | null;
  resolveResult: (result: RecallResult) => void;
}

/** Runs one recall at a time: the move with one retry, the extras and the autofocus. */
export class RecallEngine {
  private readonly settingsOverride: GimbalSettingsOverride;
  private recall: ActiveRecall | null = null;

  constructor(private readonly parts: CameraParts) {
    this.settingsOverride = new GimbalSettingsOverride(parts.link);
  }

  isRecalling(): boolean {
    return this.recall !== null;
  }

  recallShot(shot: Shot, options: RecallOptions): Promise<RecallResult> {
    // The gimbal settings stay overridden for the new recall.
    this.endRecall('cancelled');
    return new Promise(resolveResult => {
      this.recall = {
        shot,
        options,
        abortController: new AbortController(),
        progress: 0,
        afPoint: shot.afPoint,
        autofocusTimer: setTimeout(
          () => this.sendAutofocus(),
          AUTOFOCUS_DELAY_MS,
        ),
        extras: null,
        resolveResult,
      };
      this.runRecall(this.recall).catch(ignoreAbortError);
    });
  }

  cancelRecall(): void {
    this.endRecall('cancelled');
    this.settingsOverride.restoreSettings();
  }

  cancelAutofocus(): void {
    if (this.recall !== null) {
      this.recall.afPoint = null;
    }
  }

  /** Repeats a restore that the camera has not answered. A running recall restores at its end. */
  restoreGimbalSettings(): void {
    if (!this.isRecalling()) {
      this.settingsOverride.restoreSettings();
    }
  }

  discardGimbalSettings(): void {
    this.settingsOverride.discardUserSettings();
  }

  private async runRecall(recall: ActiveRecall): Promise<void> {
    // Both end in the calling tick; only the tracking must have ended before the gimbal moves.
    const trackingEnd = this.parts.tracker.endTracking();
    this.parts.aeAfLock.releaseLock();
    await trackingEnd;
    const hasArrived =
      (await this.attemptMove(recall)) || (await this.attemptMove(recall));
    await recall.extras;
    throwIfAborted(recall.abortController.signal);
    this.sendAutofocus();
    this.endRecall(hasArrived ? 'arrived' : 'missed');
    this.settingsOverride.restoreSettings();
  }

  private async attemptMove(recall: ActiveRecall): Promise<boolean> {
    const {shot, options} = recall;
    const {signal} = recall.abortController;
    throwIfAborted(signal);
    const plan = await prepareMove(this.parts, this.settingsOverride, {
      pose: shot,
      minimumDurationMs: options.minimumDurationMs * (1 - recall.progress),
      signal,
    });
    throwIfAborted(signal);
    if (plan === null) {
      return false;
    }
    const arrival = new PoseMove(this.parts, plan, progress => {
      if (progress > recall.progress) {
        recall.progress = progress;
        options.onProgress(progress);
      }
    }).runMove(signal);
    recall.extras ??= applyExtras(this.parts, shot, signal).catch(
      ignoreAbortError,
    );
    // A shot beyond the gimbal's travel is missed, although the move reaches the clamped target.
    return (await arrival) && isAttitudeMatch(plan.target, shot);
  }

  private sendAutofocus(): void {
    if (this.recall?.afPoint) {
      this.parts.focus.setFocusPoint(this.recall.afPoint);
    }
  }

  private endRecall(result: RecallResult): void {
    const {recall} = this;
    if (recall === null) {
      return;
    }
    this.recall = null;
    clearTimeout(recall.autofocusTimer);
    recall.abortController.abort();
    if (result === 'cancelled') {
      this.parts.gimbal.stopGimbal();
      this.parts.zoom.stopZoom();
    }
    recall.resolveResult(result);
  }
}
