import type {FC} from 'react';
import {Text, type TextProps} from 'react-native';

import {
  type ColorRole,
  colors,
  fontScaleLimits,
  type TextVariant,
  typography,
} from '../helpers/theme';

/** Large variants scale less than body text does, as they do in the system's own apps. */
const MAXIMUM_FONT_SIZE = 33;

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
    maxFontSizeMultiplier={Math.min(
      fontScaleLimits.content,
      MAXIMUM_FONT_SIZE / typography[variant].fontSize,
    )}
    style={[typography[variant], {color: colors[color]}, style]}
    {...textProps}
  />
);
