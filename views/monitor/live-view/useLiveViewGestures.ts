import {useState} from 'react';
import {type SharedValue, useSharedValue} from 'react-native-reanimated';

import type {PicturePoint} from '../../../camera/types';
import type {Point, Rect} from '../../../helpers/geometry';
import {useServices} from '../../../services/ServicesContext';
import {useAppDispatch} from '../../../store/hooks';
import {toggleFocusCheck} from '../../../store/monitorThunks';
import {createSquare} from '../layout/rects';
import type {TouchHandlers} from '../touch/FingerTracker';
import {useLatestRef} from '../useLatestRef';
import {useTimeout} from '../useTimeout';
import {LiveViewRecognizer} from './LiveViewRecognizer';
import {
  isOnPicture,
  mapToPictureBox,
  mapToPicturePoint,
  type PictureTransform,
} from './pictureTransform';

/** Large enough to show around a fingertip. */
const HOLD_MARKER_SIZE = 72;
const RETICLE_DURATION_MS = 2000;

export interface GestureMarks {
  /** A recent single tap. */
  tapPoint: PicturePoint | null;
  /** The last long press. */
  lockPoint: PicturePoint;
  /** Under the finger during a hold, in view points. */
  holdRect: SharedValue<Rect | null>;
}

/** Turns the live view's gestures into camera operations, through the current transform. */
export function useLiveViewGestures(
  transform: PictureTransform,
): GestureMarks & {handlers: TouchHandlers} {
  const {control, haptics} = useServices();
  const dispatch = useAppDispatch();
  const [tapPoint, setTapPoint] = useState<PicturePoint | null>(null);
  const [lockPoint, setLockPoint] = useState<PicturePoint>({x: 0.5, y: 0.5});
  const holdRect = useSharedValue<Rect | null>(null);
  const transformRef = useLatestRef(transform);
  useTimeout(() => setTapPoint(null), RETICLE_DURATION_MS, tapPoint);

  const [handlers] = useState(() => {
    const mapPoint = (point: Point): PicturePoint =>
      mapToPicturePoint(transformRef.current, point);
    return new LiveViewRecognizer(control, {
      isOnPicture: point => isOnPicture(transformRef.current, point),
      onFirstTap: point => setTapPoint(mapPoint(point)),
      onSingleTap: point => control.focusAtPoint(mapPoint(point)),
      onDoubleTap: point => {
        setTapPoint(null);
        dispatch(toggleFocusCheck(mapPoint(point)));
      },
      onHold: point => {
        haptics.playEffect('tick');
        holdRect.set(createSquare(point, HOLD_MARKER_SIZE));
      },
      onHoldRelease: point => {
        haptics.playEffect('impact');
        setLockPoint(mapPoint(point));
        control.lockAeAf(mapPoint(point));
      },
      onBoxChange: box => holdRect.set(box),
      onBoxRelease: box =>
        control.startTracking(mapToPictureBox(transformRef.current, box)),
      onHoldEnd: () => holdRect.set(null),
    });
  });

  return {handlers, tapPoint, lockPoint, holdRect};
}
