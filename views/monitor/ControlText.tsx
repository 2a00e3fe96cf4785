import type {FC} from 'react';

import {AppText, type AppTextProps} from '../../components/AppText';
import {fontScaleLimits} from '../../helpers/theme';

/** One line of text inside a control of fixed size. */
export const ControlText: FC<AppTextProps> = props => (
  <AppText
    variant="label"
    numberOfLines={1}
    maxFontSizeMultiplier={fontScaleLimits.fixed}
    {...props}
  />
);
