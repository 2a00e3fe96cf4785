import {type FC, useEffect} from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import {useBackPress} from '../../components/useBackPress';
import type {Rect} from '../../helpers/geometry';
import {MOTION_DURATION_MS} from '../../helpers/theme';
import {useAppDispatch} from '../../store/hooks';
import {setCleanView} from '../../store/monitor';
import {getRectStyle} from './layout/getRectStyle';
import {messages} from './messages';
import {RoundButton} from './RoundButton';

const VISIBLE_DURATION_MS = 3000;
/** Unobtrusive on a mirrored screen, but still visible. */
const FADED_OPACITY = 0.35;

/** Ends clean view, as does Android Back. */
export const RestoreButton: FC<{rect: Rect}> = ({rect}) => {
  const dispatch = useAppDispatch();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const showControls = (): void => {
    dispatch(setCleanView(false));
  };

  useBackPress(showControls);
  useEffect(() => {
    const fade = withTiming(FADED_OPACITY, {duration: MOTION_DURATION_MS});
    opacity.set(withDelay(VISIBLE_DURATION_MS, fade, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View style={[getRectStyle(rect), fadeStyle]}>
      <RoundButton
        label={messages.showControls}
        icon="fullscreen-exit"
        onPress={showControls}
      />
    </Animated.View>
  );
};
