import type {GimbalProfile} from '../CameraLink';

/** The middle of the mechanical dead zone, which spans yaw -135° to -48°. */
const DEAD_ZONE_CENTER_DEGREES = -91.5;

function unwrapPan(pan: number): number {
  // Adding in the gimbal's unit of 0.1° keeps a reported angle free of rounding error.
  return pan < DEAD_ZONE_CENTER_DEGREES ? (pan * 10 + 3600) / 10 : pan;
}

/** Measured on the Pocket 4 Pro and assumed for the other models. */
export const GIMBAL_GEOMETRY: Omit<GimbalProfile, 'hasTimedMoves'> = {
  panTravel: {minimum: -48, maximum: 225},
  tiltTravel: {minimum: -43.5, maximum: 115},
  timedTiltRange: {minimum: -44, maximum: 70},
  unwrapPan,
  stickSpeeds: [
    {deflection: 0, degreesPerSecond: 0},
    {deflection: 0.05, degreesPerSecond: 0.07},
    {deflection: 0.1, degreesPerSecond: 0.35},
    {deflection: 0.15, degreesPerSecond: 0.85},
    {deflection: 0.2, degreesPerSecond: 1.75},
    {deflection: 0.3, degreesPerSecond: 4.4},
    {deflection: 0.4, degreesPerSecond: 8.6},
    {deflection: 0.55, degreesPerSecond: 14.6},
    {deflection: 0.7, degreesPerSecond: 18.2},
    {deflection: 0.85, degreesPerSecond: 21},
    {deflection: 1, degreesPerSecond: 42},
  ],
};
