import type {FC} from 'react';

import {Touchable, type TouchableProps} from '../../components/Touchable';
import {overlayStyles} from './overlayStyles';
import {RoundIcon, type RoundIconProps} from './RoundIcon';

interface RoundButtonProps extends RoundIconProps, TouchableProps {
  label: string;
}

export const RoundButton: FC<RoundButtonProps> = ({
  label,
  icon,
  isActive,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[overlayStyles.round, overlayStyles.centered, style]}
    {...touchableProps}>
    <RoundIcon icon={icon} isActive={isActive} />
  </Touchable>
);
