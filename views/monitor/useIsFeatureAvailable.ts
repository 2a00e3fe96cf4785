import type {CameraFeature} from '../../camera/control/CameraControl';
import {selectIsFeatureSupported} from '../../store/camera';
import {selectIsControlAvailable} from '../../store/connection';
import {useAppSelector} from '../../store/hooks';

/** False while commands cannot reach the camera, and after it answered "unsupported" to `feature`. */
export function useIsFeatureAvailable(feature: CameraFeature): boolean {
  return useAppSelector(
    state =>
      selectIsControlAvailable(state) &&
      selectIsFeatureSupported(state, feature),
  );
}
