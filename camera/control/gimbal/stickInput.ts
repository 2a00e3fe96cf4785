import {clampValue} from '../../../helpers/math';
import type {StickDeflection} from '../../types';
import type {ManualInputSettings} from '../CameraControl';

const CURVE_EXPONENTS = {linear: 1, expo: 1.6};

/** Applies the speed curve, the inversion settings and the selfie negation to manual input. */
export function mapInputToDeflection(
  input: StickDeflection,
  {speedCurve, invertPan, invertTilt}: ManualInputSettings,
  isSelfiePose: boolean,
): StickDeflection {
  const mapAxis = (value: number, isNegated: boolean): number => {
    // Also covers NaN, which a gesture's velocity is when two events share a timestamp.
    if (!value) {
      return 0;
    }
    const magnitude =
      clampValue(Math.abs(value), 0, 1) ** CURVE_EXPONENTS[speedCurve];
    return Math.sign(isNegated ? -value : value) * magnitude;
  };
  return {
    pan: mapAxis(input.pan, invertPan !== isSelfiePose),
    tilt: mapAxis(input.tilt, invertTilt),
  };
}
