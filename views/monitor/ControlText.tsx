import type {FC} from 'react';

import {AppText, type AppTextProps} from '../../components/AppText';
import {CONTROL_FONT_SCALE} from './overlayStyles';

/** One line of text inside a control of fixed size. */
export const ControlText: FC<AppTextProps> = props => (
  <AppText
    variant="label"
    numberOfLines={1}
    maxFontSizeMultiplier={CONTROL_FONT_SCALE}
    {...props}
  />
);
