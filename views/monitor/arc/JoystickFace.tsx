import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {Icon} from '../../../components/Icon';
import type {Point} from '../../../helpers/geometry';
import {colors} from '../../../helpers/theme';
import {overlayStyles} from '../overlayStyles';
import {KNOB_SIZE_FRACTION} from './deflection';

const DIRECTIONS = ['up', 'down', 'left', 'right'] as const;

interface JoystickFaceProps {
  size: number;
  /** Within the unit circle; null while the joystick is not held. */
  knobOffset: SharedValue<Point | null>;
  disabled: boolean;
}

export const JoystickFace: FC<JoystickFaceProps> = ({
  size,
  knobOffset,
  disabled,
}) => {
  const knobSize = Math.round(size * KNOB_SIZE_FRACTION);
  const travel = (size - knobSize) / 2;
  const knobStyle = useAnimatedStyle(() => {
    const offset = knobOffset.get();
    return {
      backgroundColor: offset === null ? colors.text : colors.accent,
      transform: [
        {translateX: (offset?.x ?? 0) * travel},
        {translateY: (offset?.y ?? 0) * travel},
      ],
    };
  });

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        overlayStyles.centered,
        disabled && overlayStyles.dimmed,
      ]}>
      {DIRECTIONS.map(direction => (
        <View key={direction} style={[styles.arrow, styles[direction]]}>
          <Icon name={direction} size={11} />
        </View>
      ))}
      <Animated.View
        style={[
          overlayStyles.round,
          {width: knobSize, height: knobSize},
          knobStyle,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  arrow: {position: 'absolute'},
  up: {top: 6},
  down: {bottom: 6},
  left: {left: 6},
  right: {right: 6},
});
