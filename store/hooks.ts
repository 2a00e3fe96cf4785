import {useDispatch, useSelector} from 'react-redux';

import type {CameraState} from '../camera/control/CameraControl';
import {selectCameraState} from './camera';
import type {RootState} from './rootReducer';
import type {AppDispatch} from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Reads one field, so that a component renders only when that field changes. */
export function useCameraValue<Field extends keyof CameraState>(
  field: Field,
): CameraState[Field] {
  return useAppSelector(state => selectCameraState(state)[field]);
}
