import {clampValue} from '../../../helpers/math';
import {EV_RANGE} from '../../types';

/** Rounds to an exact third of a stop within EV_RANGE. */
export function roundEv(ev: number): number {
  const thirds = Math.round(
    clampValue(ev, EV_RANGE.minimum, EV_RANGE.maximum) * 3,
  );
  // Turns -0 and NaN into 0.
  return thirds / 3 || 0;
}

/** Parses a shutter such as "1/50", "1/12.5" or "4". */
export function parseShutterSeconds(shutter: string): number {
  const [numerator, denominator = 1] = shutter.split('/').map(Number);
  return numerator / denominator;
}

/** Returns the option whose value is the fewest stops from `value`. `options` must not be empty. */
export function findNearestOption<Option>(
  options: readonly Option[],
  value: number,
  getValue: (option: Option) => number,
): Option {
  const getStopCount = (option: Option): number =>
    Math.abs(Math.log2(getValue(option) / value));
  return options.reduce((nearest, option) =>
    getStopCount(option) < getStopCount(nearest) ? option : nearest,
  );
}
