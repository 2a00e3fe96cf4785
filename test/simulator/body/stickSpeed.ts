import type {BodyContext} from './BodyContext';

const DEFLECTIONS = [0, 0.05, 0.1, 0.15, 0.2, 0.3, 0.4, 0.55, 0.7, 0.85, 1];
const SPEEDS = [0, 0.07, 0.35, 0.85, 1.75, 4.4, 8.6, 14.6, 18.2, 21, 42];
const FAST_SETTING_SCALE = 67 / 42;

/** Returns degrees per second for a `deflection` in -1…1. */
export function getStickSpeed(
  deflection: number,
  {faults, settings}: BodyContext,
): number {
  if (deflection === 0) {
    return 0;
  }
  const magnitude = Math.abs(deflection);
  const upper = DEFLECTIONS.findIndex(value => value >= magnitude);
  const lower = upper - 1;
  const fraction =
    (magnitude - DEFLECTIONS[lower]) /
    (DEFLECTIONS[upper] - DEFLECTIONS[lower]);
  const speed = SPEEDS[lower] + fraction * (SPEEDS[upper] - SPEEDS[lower]);
  const settingScale = settings.gimbalSpeed === 'fast' ? FAST_SETTING_SCALE : 1;
  return Math.sign(deflection) * speed * settingScale * faults.stickSpeedScale;
}
