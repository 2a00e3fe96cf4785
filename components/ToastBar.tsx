import type {FC} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {
  type ColorRole,
  colors,
  MINIMUM_TOUCH_SIZE,
  MOTION_DURATION_MS,
  radii,
} from '../helpers/theme';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {undoPresetOverwrite} from '../store/presetThunks';
import {selectToast, type Toast} from '../store/toast';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {messages} from './messages';
import {Touchable} from './Touchable';

const TONE_ICONS: Record<Toast['tone'], {name: IconName; color: ColorRole}> = {
  success: {name: 'check-circle', color: 'success'},
  info: {name: 'info-circle', color: 'textSecondary'},
  warning: {name: 'exclamation-circle', color: 'accent'},
  error: {name: 'close-circle', color: 'error'},
};

/** Draws the current toast. Each screen gives it a row in which it covers no control. */
export const ToastBar: FC<{style?: StyleProp<ViewStyle>}> = ({style}) => {
  const toast = useAppSelector(selectToast);
  const dispatch = useAppDispatch();
  if (toast === null) {
    return null;
  }
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.toast, style]}>
      <Icon size={18} {...TONE_ICONS[toast.tone]} />
      <AppText
        role="alert"
        variant="label"
        maxFontSizeMultiplier={1.15}
        style={styles.text}>
        {toast.text}
      </AppText>
      {toast.hasUndo && (
        <Touchable
          onPress={() => dispatch(undoPresetOverwrite())}
          style={styles.action}>
          <AppText variant="strong" color="accent" maxFontSizeMultiplier={1.15}>
            {messages.undo}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  toast: {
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
