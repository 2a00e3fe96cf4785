import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';

import {
  type ColorRole,
  colors,
  type TextVariant,
  typography,
} from '../helpers/theme';

const MAXIMUM_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

/** Text inside a control of fixed size must lower `maxFontSizeMultiplier`. */
export const AppText: FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
    style={[typography[variant], {color: colors[color]}, style]}
    {...textProps}
  />
);
