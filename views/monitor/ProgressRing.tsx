import {type FC, useEffect} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {clampValue} from '../../helpers/math';
import {colors} from '../../helpers/theme';
import {overlayStyles} from './overlayStyles';

interface RingHalfProps {
  /** 0 is the right half, which fills first. */
  index: 0 | 1;
  progress: SharedValue<number>;
}

/** Clips to one half of the ring, into which a half circle rotates. */
const RingHalf: FC<RingHalfProps> = ({index, progress}) => {
  const rotationStyle = useAnimatedStyle(() => {
    const halfTurns = clampValue(progress.get() * 2, index, index + 1);
    // The top and right borders end 135° after twelve o'clock.
    return {transform: [{rotate: `${halfTurns * 180 - 135}deg`}]};
  });
  const sideStyle = index === 0 ? styles.right : styles.left;
  return (
    <View style={[styles.clip, sideStyle]}>
      <Animated.View
        style={[
          overlayStyles.round,
          styles.halfCircle,
          sideStyle,
          rotationStyle,
        ]}
      />
    </View>
  );
};

interface ProgressRingProps {
  /** From 0 to 1. The ring starts empty and moves to each new value in `durationMs`. */
  progress: number;
  durationMs: number;
  /** Gives the ring a square frame. */
  style: StyleProp<ViewStyle>;
}

/** Fills clockwise from twelve o'clock. */
export const ProgressRing: FC<ProgressRingProps> = ({
  progress,
  durationMs,
  style,
}) => {
  const shownProgress = useSharedValue(0);
  useEffect(() => {
    shownProgress.set(
      withTiming(progress, {
        duration: durationMs,
        easing: Easing.linear,
        // Reduce Motion would skip to the end and so misreport the progress.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [shownProgress, progress, durationMs]);

  return (
    <View style={[style, overlayStyles.pointerEventsNone]}>
      <RingHalf index={0} progress={shownProgress} />
      <RingHalf index={1} progress={shownProgress} />
    </View>
  );
};

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    width: '50%',
    height: '100%',
    overflow: 'hidden',
  },
  halfCircle: {
    position: 'absolute',
    width: '200%',
    height: '100%',
    borderWidth: 3,
    borderColor: 'transparent',
    borderTopColor: colors.accent,
    borderRightColor: colors.accent,
  },
  left: {left: 0},
  right: {right: 0},
});
