import type {FC, PropsWithChildren} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {Icon, type IconName} from '../../../components/Icon';
import {type ColorRole, colors, radii} from '../../../helpers/theme';
import {ControlText} from '../ControlText';

const TONES = {
  danger: {backgroundColor: colors.danger, color: 'onDanger'},
  caution: {backgroundColor: colors.accentSurface, color: 'accent'},
  active: {backgroundColor: colors.accent, color: 'onAccent'},
} satisfies Record<string, {backgroundColor: string; color: ColorRole}>;

export interface BannerProps extends PropsWithChildren {
  tone: keyof typeof TONES;
  icon: IconName;
  text: string;
  /** Read by a screen reader instead of `text`. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Its children follow the text. */
export const Banner: FC<BannerProps> = ({
  tone,
  icon,
  text,
  label,
  style,
  children,
}) => {
  const {backgroundColor, color} = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor}, style]}>
      <Icon name={icon} size={14} color={color} />
      <ControlText
        aria-label={label}
        color={color}
        numberOfLines={2}
        style={styles.text}>
        {text}
      </ControlText>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 9,
    borderRadius: radii.button,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    fontSize: 12,
    lineHeight: 15,
  },
});
