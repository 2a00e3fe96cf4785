import type {FC} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';

import {MOTION_DURATION_MS} from '../helpers/theme';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {undoPresetOverwrite} from '../store/presetThunks';
import {selectToast, type Toast} from '../store/toast';
import {messages} from './messages';
import {NoticeBar, type NoticeIcon} from './NoticeBar';
import {useAnnouncement} from './useAnnouncement';

const TONE_ICONS: Record<Toast['tone'], NoticeIcon> = {
  success: {name: 'check-circle', color: 'success'},
  info: {name: 'info-circle', color: 'textSecondary'},
  warning: {name: 'exclamation-circle', color: 'accent'},
  error: {name: 'close-circle', color: 'error'},
};

/** Draws the current toast. Each screen gives it a row in which it covers no control. */
export const ToastBar: FC<{style?: StyleProp<ViewStyle>}> = ({style}) => {
  const toast = useAppSelector(selectToast);
  const dispatch = useAppDispatch();
  useAnnouncement(toast?.text);
  if (toast === null) {
    return null;
  }
  const undoAction = {
    label: messages.undo,
    onPress: () => dispatch(undoPresetOverwrite()),
  };
  return (
    <Animated.View
      aria-live="polite"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={style}>
      <NoticeBar
        icon={TONE_ICONS[toast.tone]}
        text={toast.text}
        textRole="alert"
        action={toast.hasUndo ? undoAction : undefined}
      />
    </Animated.View>
  );
};
