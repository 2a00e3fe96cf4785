import {ignoreAbortError} from '../../helpers/async';
import type {CameraState} from '../control/CameraControl';
import type {CameraParts} from '../control/CameraParts';
import {pollUntil} from '../control/pollUntil';
import type {Shot} from '../control/shot';
import type {RecallEngine} from './RecallEngine';

const SETTLE_TIMEOUT_MS = 5000;

function readShot(state: CameraState, zoom: number | null): Shot | null {
  const {pan, tilt, exposureMode, isoSetting} = state;
  if (pan === null || tilt === null || zoom === null) {
    return null;
  }
  // In manual exposure the applied values trail the settings, and may not be ones that can be set.
  const isManual = exposureMode === 'manual';
  return {
    pan,
    tilt,
    zoom,
    exposureMode,
    ev: state.ev,
    iso: isManual ? isoSetting ?? state.iso : state.iso,
    shutter: isManual ? state.shutterSetting ?? state.shutter : state.shutter,
    whiteBalanceMode: state.whiteBalanceMode,
    whiteBalanceK: state.whiteBalanceK,
    afPoint: state.focusPoint,
  };
}

/**
 * Reads a shot once the camera's late reports have caught up with every command. Under the AE/AF
 * lock the shot holds the user's exposure mode and EV, not the manual mode that emulates the lock.
 */
export class ShotCapture {
  private abortController = new AbortController();

  constructor(
    private readonly parts: CameraParts,
    private readonly recall: RecallEngine,
  ) {}

  async captureShot(): Promise<Shot | null> {
    const {link, publisher} = this.parts;
    const hasSettled = await this.waitUntilSettled().catch(ignoreAbortError);
    // The published zoom is the last target, which the camera can stop short of.
    return hasSettled
      ? readShot(publisher.getState(), link.getTelemetry().zoom)
      : null;
  }

  cancelCaptures(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  private async waitUntilSettled(): Promise<boolean> {
    const {gimbal, zoom, pendingSettings} = this.parts;
    const {signal} = this.abortController;
    await pollUntil(() => !this.recall.isRecalling(), {signal});
    const startMs = performance.now();
    return pollUntil(
      () =>
        (gimbal.isAtRest() || gimbal.isSteadySince(startMs)) &&
        zoom.isAtRest() &&
        pendingSettings.areAllChangesConfirmed(),
      {signal, timeoutMs: SETTLE_TIMEOUT_MS},
    );
  }
}
