import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../helpers/theme';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
}

/** A small round button for headers: close, back, share. */
export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.centered, style]}
    {...touchableProps}>
    <View style={[styles.centered, styles.circle]}>
      <Icon name={icon} size={16} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  circle: {
    width: 34,
    height: 34,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
});
