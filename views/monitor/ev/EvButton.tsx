import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {formatEv} from '../../../helpers/format';
import type {Rect} from '../../../helpers/geometry';
import {type ColorRole, radii} from '../../../helpers/theme';
import {
  useAppDispatch,
  useAppSelector,
  useCameraValue,
} from '../../../store/hooks';
import {selectIsEvMode, togglePanel} from '../../../store/monitor';
import {showToast} from '../../../store/toast';
import {ControlText} from '../ControlText';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {
  MultiTouchButton,
  PRESS_RETENTION_DISTANCE,
} from '../touch/MultiTouchButton';
import type {EvControl} from './useEvControl';

const TEXT_COLORS = {
  open: {value: 'onAccent', caption: 'onAccent'},
  closed: {value: 'text', caption: 'textSecondary'},
  dimmed: {value: 'textDisabled', caption: 'textDisabled'},
} satisfies Record<string, Record<string, ColorRole>>;

interface EvButtonProps {
  rect: Rect;
  evControl: EvControl;
  isManualExposure: boolean;
  disabled: boolean;
}

export const EvButton: FC<EvButtonProps> = ({
  rect,
  evControl,
  isManualExposure,
  disabled,
}) => {
  const dispatch = useAppDispatch();
  const evText = formatEv(useCameraValue('ev'));
  const isEvMode = useAppSelector(selectIsEvMode);
  const closedState = isManualExposure || disabled ? 'dimmed' : 'closed';
  const textColors = TEXT_COLORS[isEvMode ? 'open' : closedState];

  const pressAction = isManualExposure
    ? showToast({tone: 'info', text: messages.ev.manualReason})
    : togglePanel('ev');
  // With this step distance, a touch that has changed EV is no longer a press.
  const dragHandlers = evControl.createDragHandlers(PRESS_RETENTION_DISTANCE);

  return (
    <MultiTouchButton
      aria-label={messages.ev.label}
      aria-valuetext={evText}
      aria-expanded={isEvMode}
      disabled={disabled}
      handlers={isManualExposure ? undefined : dragHandlers}
      onPress={() => dispatch(pressAction)}
      style={getRectStyle(rect)}>
      <View
        style={[
          StyleSheet.absoluteFill,
          overlayStyles.surface,
          overlayStyles.centered,
          styles.button,
          isEvMode && overlayStyles.active,
        ]}>
        <ControlText variant="number" color={textColors.value}>
          {evText}
        </ControlText>
        <ControlText variant="caption" color={textColors.caption}>
          {messages.ev.label}
        </ControlText>
      </View>
    </MultiTouchButton>
  );
};

const styles = StyleSheet.create({
  button: {gap: 1, borderRadius: radii.button},
});
