import type {FC} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  DISABLED_OPACITY,
  MINIMUM_TOUCH_SIZE,
  PRESSED_OPACITY,
} from '../helpers/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every button: minimum touch size, and the pressed and disabled looks. */
export const Touchable: FC<TouchableProps> = ({
  style,
  disabled,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: MINIMUM_TOUCH_SIZE, minHeight: MINIMUM_TOUCH_SIZE},
  pressed: {opacity: PRESSED_OPACITY},
  disabled: {opacity: DISABLED_OPACITY},
});
