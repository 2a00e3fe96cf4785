import {clampValue} from '../../../helpers/math';
import {getShutterSeconds} from '../codecs/shutter';
import type {CameraSettings} from '../settings';

/** The colour temperature of the studio's light, which automatic white balance finds. */
export const SCENE_KELVIN = 4300;
/** ISO × seconds for a correct exposure of the studio: ISO 400 at 1/50. */
const METERED_EXPOSURE = 8;

interface AppliedExposure {
  iso: number;
  shutter: string;
  /** The brightness of the picture relative to a correct exposure. */
  stops: number;
}

function meterIso(shutter: string, stops: number): number {
  const iso = (METERED_EXPOSURE * 2 ** stops) / getShutterSeconds(shutter);
  return clampValue(Math.round(iso / 10) * 10, 100, 6400);
}

export function getAppliedExposure(settings: CameraSettings): AppliedExposure {
  if (settings.exposureMode === 'auto') {
    const shutter = settings.ev < -2 ? '1/100' : '1/50';
    return {iso: meterIso(shutter, settings.ev), shutter, stops: settings.ev};
  }
  const {shutter} = settings;
  const iso = settings.iso === 'auto' ? meterIso(shutter, 0) : settings.iso;
  const exposure = iso * getShutterSeconds(shutter);
  return {iso, shutter, stops: Math.log2(exposure / METERED_EXPOSURE)};
}

export function getAppliedKelvin({whiteBalance}: CameraSettings): number {
  return whiteBalance === 'auto' ? SCENE_KELVIN : whiteBalance;
}
