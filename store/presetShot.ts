import type {Shot} from '../camera/control/shot';
import {ZOOM_RANGE} from '../camera/types';
import {clampValue, type Range} from '../helpers/math';
import type {PresetSettings} from './presetSettings';

export const PRESET_TILT_RANGE: Range = {minimum: -90, maximum: 90};

/** The camera can tilt and zoom further than a preset holds. */
export function clampShot(shot: Shot): Shot {
  return {
    ...shot,
    tilt: clampValue(
      shot.tilt,
      PRESET_TILT_RANGE.minimum,
      PRESET_TILT_RANGE.maximum,
    ),
    zoom: clampValue(shot.zoom, ZOOM_RANGE.minimum, ZOOM_RANGE.maximum),
  };
}

/** Sets each extra whose toggle is off to null. Applies both when storing and when recalling. */
export function filterExtras(shot: Shot, settings: PresetSettings): Shot {
  const ev = settings.includeEv ? shot.ev : null;
  const iso = settings.includeIso ? shot.iso : null;
  const shutter = settings.includeShutter ? shot.shutter : null;
  // EV needs Auto to act, but must not switch to Manual with an arbitrary ISO and shutter.
  const needsExposureMode =
    iso !== null ||
    shutter !== null ||
    (ev !== null && shot.exposureMode === 'auto');
  return {
    pan: shot.pan,
    tilt: shot.tilt,
    zoom: shot.zoom,
    exposureMode: needsExposureMode ? shot.exposureMode : null,
    ev,
    iso,
    shutter,
    whiteBalanceMode: settings.includeWb ? shot.whiteBalanceMode : null,
    whiteBalanceK: settings.includeWb ? shot.whiteBalanceK : null,
    afPoint: settings.includeAf ? shot.afPoint : null,
  };
}
