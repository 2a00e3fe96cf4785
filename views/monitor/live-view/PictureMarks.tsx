import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, ZoomIn} from 'react-native-reanimated';

import type {PicturePoint} from '../../../camera/types';
import type {Rect} from '../../../helpers/geometry';
import {colors, radii} from '../../../helpers/theme';
import {useCameraValue} from '../../../store/hooks';
import {getRectStyle} from '../layout/getRectStyle';
import {createSquare} from '../layout/rects';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';
import {CornerFrame} from './CornerFrame';
import {LabelledFrame} from './LabelledFrame';
import {
  mapToViewPoint,
  mapToViewRect,
  type PictureTransform,
} from './pictureTransform';
import type {GestureMarks} from './useLiveViewGestures';

const RETICLE_SIZE = 60;
const RETICLE_ENTERING = ZoomIn.duration(150);

interface PictureMarksProps extends GestureMarks {
  transform: PictureTransform;
}

/** The focus reticle, the AE/AF lock, the tracked subject and the box that a finger is drawing. */
export const PictureMarks: FC<PictureMarksProps> = ({
  transform,
  tapPoint,
  lockPoint,
  holdRect,
}) => {
  const aeAfLocked = useCameraValue('aeAfLocked');
  const trackingBox = useCameraValue('trackingBox');
  const canFocus = useIsFeatureAvailable('focusPoint');
  const holdStyle = useAnimatedStyle(() => {
    const rect = holdRect.get();
    return rect === null ? {opacity: 0} : {opacity: 1, ...getRectStyle(rect)};
  });
  const getReticleRect = (point: PicturePoint): Rect =>
    createSquare(mapToViewPoint(transform, point), RETICLE_SIZE);

  return (
    <View style={[StyleSheet.absoluteFill, overlayStyles.pointerEventsNone]}>
      {trackingBox !== null && (
        <LabelledFrame
          rect={mapToViewRect(transform, trackingBox)}
          label={messages.liveView.tracking}
          color="success"
          bounds={transform.visibleRect}
        />
      )}
      {aeAfLocked && (
        <LabelledFrame
          rect={getReticleRect(lockPoint)}
          label={messages.liveView.aeAfLock}
          color="accent"
          bounds={transform.visibleRect}
        />
      )}
      {canFocus && tapPoint !== null && (
        <Animated.View
          key={`${tapPoint.x},${tapPoint.y}`}
          role="img"
          aria-label={messages.liveView.focusReticle}
          entering={RETICLE_ENTERING}
          style={getRectStyle(getReticleRect(tapPoint))}>
          <CornerFrame color="text" />
        </Animated.View>
      )}
      <Animated.View style={[styles.holdMarker, holdStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  holdMarker: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: radii.badge,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.scrim,
  },
});
