import {
  IconOutline,
  type OutlineGlyphMapType,
} from '@ant-design/icons-react-native';
import type {FC} from 'react';

import {type ColorRole, colors} from '../helpers/theme';

export type IconName = OutlineGlyphMapType;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around it carries the accessibility label. */
export const Icon: FC<IconProps> = ({name, size = 20, color = 'text'}) => (
  <IconOutline
    aria-hidden
    allowFontScaling={false}
    name={name}
    size={size}
    color={colors[color]}
    style={{width: size, height: size, lineHeight: size}}
  />
);
