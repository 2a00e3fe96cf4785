import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, MINIMUM_TOUCH_SIZE, radii} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const CIRCLE_SIZE = 34;

interface IconButtonProps extends Omit<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
}

/** A small round button for headers: close, back, share. */
export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.centered, styles.target]}
    {...touchableProps}>
    <View style={[styles.centered, styles.circle]}>
      <Icon name={icon} size={16} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  // Aligns the circle, not the larger touch target, with the content around it.
  target: {marginHorizontal: (CIRCLE_SIZE - MINIMUM_TOUCH_SIZE) / 2},
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
