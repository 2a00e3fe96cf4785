import {clampValue} from '../../../helpers/math';
import type {CameraTelemetry} from '../../telemetry';
import {findNearestOption, parseShutterSeconds, roundEv} from './stops';

/** The manual settings that stand in for a metered exposure. */
export interface LockedExposure {
  iso: number;
  shutter: string;
  /** The compensation that the metered exposure included. */
  ev: number;
  /** Fastest first. */
  shutterOptions: readonly string[];
}

/** The listed ISO and shutter nearest to the applied ones; null when the camera has not reported them. */
export function findLockedExposure(
  telemetry: CameraTelemetry,
): LockedExposure | null {
  const {iso, isoOptions, shutter, frameRate, ev} = telemetry;
  if (iso === null || shutter === null) {
    return null;
  }
  const seconds = parseShutterSeconds(shutter);
  // A model's default list also holds shutters that are longer than a frame.
  const longestSeconds = Math.max(
    seconds,
    frameRate ? 1 / frameRate : Infinity,
  );
  const shutterOptions = telemetry.shutterOptions.filter(
    option => parseShutterSeconds(option) <= longestSeconds,
  );
  if (isoOptions.length === 0 || shutterOptions.length === 0) {
    return null;
  }
  return {
    iso: findNearestOption(isoOptions, iso, Number),
    shutter: findNearestOption(shutterOptions, seconds, parseShutterSeconds),
    ev: ev ?? 0,
    shutterOptions,
  };
}

/** The shutter that gives the compensation `ev`. The returned `ev` differs where the shutter list ends. */
export function shiftShutter(
  locked: LockedExposure,
  ev: number,
): {shutter: string; ev: number} {
  const {shutterOptions} = locked;
  const lockedSeconds = parseShutterSeconds(locked.shutter);
  const seconds = clampValue(
    lockedSeconds * 2 ** (ev - locked.ev),
    parseShutterSeconds(shutterOptions[0]),
    parseShutterSeconds(shutterOptions[shutterOptions.length - 1]),
  );
  return {
    shutter: findNearestOption(shutterOptions, seconds, parseShutterSeconds),
    ev: roundEv(locked.ev + Math.log2(seconds / lockedSeconds)),
  };
}
