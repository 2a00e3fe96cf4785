import type {FC} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {
  type ColorRole,
  colors,
  fontScaleLimits,
  MINIMUM_TOUCH_SIZE,
  radii,
} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface NoticeIcon {
  name: IconName;
  color: ColorRole;
}

interface NoticeBarProps {
  icon: NoticeIcon;
  text: string;
  textRole?: 'alert';
  action?: {label: string; onPress: () => void};
  style?: StyleProp<ViewStyle>;
}

export const NoticeBar: FC<NoticeBarProps> = ({
  icon,
  text,
  textRole,
  action,
  style,
}) => (
  <View style={[styles.bar, style]}>
    <Icon size={18} {...icon} />
    <AppText
      role={textRole}
      variant="label"
      maxFontSizeMultiplier={fontScaleLimits.fixed}
      style={styles.text}>
      {text}
    </AppText>
    {action && (
      <Touchable onPress={action.onPress} style={styles.action}>
        <AppText
          variant="strong"
          color="accent"
          maxFontSizeMultiplier={fontScaleLimits.fixed}>
          {action.label}
        </AppText>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
  text: {flexGrow: 1, flexShrink: 1, paddingVertical: 4},
  action: {alignItems: 'center', justifyContent: 'center'},
});
