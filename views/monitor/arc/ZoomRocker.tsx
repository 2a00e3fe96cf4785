import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {Adjustable} from '../../../components/Adjustable';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {formatZoom} from '../../../helpers/format';
import type {Point, Rect} from '../../../helpers/geometry';
import {colors} from '../../../helpers/theme';
import {useServices} from '../../../services/ServicesContext';
import {selectCameraState} from '../../../store/camera';
import {useAppSelector} from '../../../store/hooks';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import type {TouchHandlers} from '../touch/FingerTracker';
import {TouchArea} from '../touch/TouchArea';
import {useInputPulse} from '../touch/useInputPulse';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';
import {computeZoomInput} from './deflection';

const ACTION_SPEED = 0.5;

export const ZoomRocker: FC<{rect: Rect}> = ({rect}) => {
  const {control} = useServices();
  const zoomText = useAppSelector(state =>
    formatZoom(selectCameraState(state).zoom),
  );
  const disabled = !useIsFeatureAvailable('zoom');
  const scheduleRelease = useInputPulse(disabled);
  const heldSpeed = useSharedValue(0);
  const halfHeight = rect.height / 2;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: heldSpeed.get() === 0 ? 0 : 1,
    transform: [{translateY: heldSpeed.get() < 0 ? halfHeight : 0}],
  }));

  const applyTouch = ({y}: Point): void => {
    const speed = computeZoomInput(y, rect.height);
    control.setZoomInput(speed);
    heldSpeed.set(speed);
  };

  const handlers: TouchHandlers = {
    onStart: applyTouch,
    onMove: ([point]) => applyTouch(point),
    onEnd: () => {
      control.releaseZoom();
      heldSpeed.set(0);
    },
  };

  const stepZoom = (direction: number): void => {
    control.setZoomInput(direction * ACTION_SPEED);
    scheduleRelease(() => control.releaseZoom());
  };

  return (
    <View style={getRectStyle(rect)}>
      {/* Outside Adjustable, so that it stays opaque when the rocker is disabled. */}
      <View
        style={[
          StyleSheet.absoluteFill,
          overlayStyles.surface,
          overlayStyles.round,
        ]}
      />
      <Adjustable
        label={messages.arc.zoom}
        valueText={zoomText}
        disabled={disabled}
        onStep={stepZoom}
        style={StyleSheet.absoluteFill}>
        <TouchArea
          handlers={handlers}
          disabled={disabled}
          style={[overlayStyles.round, styles.rocker]}>
          <Animated.View style={[styles.highlight, highlightStyle]} />
          <Icon name="plus" size={16} />
          <AppText
            variant="smallNumber"
            color="accent"
            allowFontScaling={false}>
            {zoomText}
          </AppText>
          <Icon name="minus" size={16} />
        </TouchArea>
      </Adjustable>
    </View>
  );
};

const styles = StyleSheet.create({
  rocker: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 12,
    overflow: 'hidden',
  },
  highlight: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: '50%',
    backgroundColor: colors.overlayBorder,
  },
});
