import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {type ColorRole, colors, fontScaleLimits, radii} from '../helpers/theme';
import {AppText} from './AppText';
import {Touchable, type TouchableProps} from './Touchable';

const VARIANTS = {
  primary: {backgroundColor: colors.accent, textColor: 'onAccent'},
  secondary: {backgroundColor: colors.raised, textColor: 'text'},
  emphasized: {backgroundColor: colors.raised, textColor: 'accent'},
  danger: {backgroundColor: colors.danger, textColor: 'onDanger'},
  plain: {backgroundColor: 'transparent', textColor: 'textSecondary'},
} satisfies Record<string, {backgroundColor: string; textColor: ColorRole}>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: ButtonVariant;
  /** 44 pt high, for use inside a card. */
  isCompact?: boolean;
}

export const Button: FC<ButtonProps> = ({
  label,
  variant = 'secondary',
  isCompact = false,
  style,
  ...touchableProps
}) => {
  const {backgroundColor, textColor} = VARIANTS[variant];
  return (
    <Touchable
      style={[
        styles.button,
        !isCompact && styles.large,
        {backgroundColor},
        style,
      ]}
      {...touchableProps}>
      <AppText
        variant={isCompact ? 'strong' : 'button'}
        color={textColor}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  large: {minHeight: 50, paddingHorizontal: 20},
  label: {textAlign: 'center'},
});
