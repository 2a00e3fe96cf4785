import {ignoreAbortError, waitForDelay} from '../../../helpers/async';
import type {CameraTelemetry} from '../../telemetry';
import type {PicturePoint} from '../../types';
import {isFailure} from '../commandResult';
import type {ControlContext} from '../ControlContext';
import type {FocusController} from '../FocusController';
import {pollUntil} from '../pollUntil';
import {runCommandSequence} from '../runCommandSequence';
import {CONFIRMATION_TIMEOUT_MS} from '../state/PendingSettings';
import type {ExposureController} from './ExposureController';
import {
  findLockedExposure,
  shiftShutter,
  type LockedExposure,
} from './lockedExposure';
import {roundEv} from './stops';

/** The focus point also moves the metering. This is the time to adapt and report the new exposure. */
const METERING_DELAY_MS = 1200;

interface UserSettings
  extends Pick<CameraTelemetry, 'exposureMode' | 'focusMode' | 'ev'> {
  /** Present only for automatic ISO in manual exposure. */
  isoSetting?: 'auto';
}

type RestoredFeature = 'exposureMode' | 'iso' | 'focusMode';

interface ActiveLock {
  /** Shown in place of the settings that emulate the lock. */
  userSettings: UserSettings;
  /** Set once the camera holds it. Stays null for a lock that began in manual exposure. */
  exposure: LockedExposure | null;
  abortController: AbortController;
}

/** The camera has no AE/AF lock, so this emulates one with AF-S and manual exposure. */
export class AeAfLock {
  private lock: ActiveLock | null = null;

  constructor(
    private readonly context: ControlContext,
    private readonly exposure: ExposureController,
    private readonly focus: FocusController,
  ) {
    context.link.events.on('telemetry', ({exposureMode}) => {
      if (exposureMode === 'auto' && this.lock?.exposure) {
        this.releaseLock();
      }
    });
  }

  /** Replaces an earlier lock, and meters again. */
  engageLock(point: PicturePoint): void {
    this.releaseLock();
    const {exposureMode, focusMode, ev, isoSetting} =
      this.context.publisher.getState();
    const lock: ActiveLock = {
      userSettings: {exposureMode, focusMode, ev},
      exposure: null,
      abortController: new AbortController(),
    };
    if (exposureMode === 'manual' && isoSetting === 'auto') {
      lock.userSettings.isoSetting = isoSetting;
    }
    this.setLock(lock);
    this.sendLockCommands(lock, point).catch(ignoreAbortError);
  }

  /** Restores the earlier modes in the calling tick, except for `keptFeature`, which the caller has just set. */
  releaseLock(keptFeature?: RestoredFeature): void {
    if (this.lock === null) {
      return;
    }
    const {exposureMode, focusMode, isoSetting} = this.lock.userSettings;
    const restoreFeature = (
      feature: RestoredFeature,
      sendCommand: () => void,
    ): void => {
      if (feature !== keptFeature) {
        sendCommand();
        this.context.pendingSettings.makeChangePersistent(feature);
      }
    };
    this.lock.abortController.abort();
    if (exposureMode === 'auto') {
      restoreFeature('exposureMode', () =>
        this.exposure.setExposureMode('auto'),
      );
    }
    if (isoSetting === 'auto') {
      restoreFeature('iso', () => this.exposure.setIso('auto'));
    }
    if (focusMode === 'AF-C') {
      restoreFeature('focusMode', () => this.focus.setFocusMode('AF-C'));
    }
    this.setLock(null);
  }

  /** Whether the lock replaces automatic exposure, so that the camera's own EV has no effect. */
  isHoldingExposure(): boolean {
    return this.lock?.userSettings.exposureMode === 'auto';
  }

  /** Whether the lock replaces automatic ISO in manual exposure. */
  isHoldingIso(): boolean {
    return this.lock?.userSettings.isoSetting === 'auto';
  }

  /** Shifts the shutter by the stops that `ev` differs from the compensation at the time of the lock. */
  setEv(ev: number): void {
    const {lock} = this;
    if (lock === null) {
      return;
    }
    lock.userSettings.ev = roundEv(ev);
    if (lock.exposure !== null) {
      const shifted = shiftShutter(lock.exposure, lock.userSettings.ev);
      if (shifted.ev !== lock.userSettings.ev) {
        lock.userSettings.ev = shifted.ev;
        this.context.publisher.publishNotice({type: 'evLimitedByShutter'});
      }
      this.exposure.setShutter(shifted.shutter);
    }
    this.setLock(lock);
  }

  private async sendLockCommands(
    lock: ActiveLock,
    point: PicturePoint,
  ): Promise<void> {
    const results = await runCommandSequence(
      [
        () => this.focus.setFocusMode('AF-S'),
        () => this.focus.setFocusPoint(point),
      ],
      lock.abortController.signal,
    );
    const isMetering = this.isHoldingExposure() || this.isHoldingIso();
    const isLocked =
      !results.some(isFailure) &&
      (!isMetering || (await this.lockExposure(lock)));
    if (!isLocked) {
      this.releaseLock();
      this.context.publisher.publishNotice({type: 'lockFailed'});
    }
  }

  private async lockExposure(lock: ActiveLock): Promise<boolean> {
    const {link} = this.context;
    const {signal} = lock.abortController;
    await waitForDelay(METERING_DELAY_MS, signal);
    const metered = findLockedExposure(link.getTelemetry());
    if (metered === null) {
      return false;
    }
    if (this.isHoldingIso()) {
      const [result] = await runCommandSequence(
        [() => this.exposure.setIso(metered.iso)],
        signal,
      );
      return !isFailure(result);
    }
    const results = await runCommandSequence(
      [
        () => this.exposure.setExposureMode('manual'),
        () => this.exposure.setIso(metered.iso),
        () => this.exposure.setShutter(metered.shutter),
      ],
      signal,
    );
    const isManual = (): boolean =>
      link.getTelemetry().exposureMode === 'manual';
    if (
      results.some(isFailure) ||
      !(await pollUntil(isManual, {signal, timeoutMs: CONFIRMATION_TIMEOUT_MS}))
    ) {
      return false;
    }
    lock.exposure = metered;
    // Applies an EV change made while the lock was engaging.
    const {ev} = lock.userSettings;
    if (ev !== null && ev !== metered.ev) {
      this.setEv(ev);
    }
    return true;
  }

  private setLock(lock: ActiveLock | null): void {
    this.lock = lock;
    this.context.publisher.setOverrides(
      'aeAfLock',
      lock ? {...lock.userSettings, aeAfLocked: true} : {},
    );
  }
}
