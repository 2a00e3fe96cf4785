import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import type {Rect} from '../../../helpers/geometry';
import {
  type ColorRole,
  colors,
  MOTION_DURATION_MS,
} from '../../../helpers/theme';
import {selectIsControlAvailable} from '../../../store/connection';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {type PresetSlot, selectPreset} from '../../../store/presets';
import {selectIsSlotActive, selectRecallProgress} from '../../../store/recall';
import {recallPreset} from '../../../store/recallThunks';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {ProgressRing} from '../ProgressRing';
import {MultiTouchButton} from '../touch/MultiTouchButton';
import {SlotText} from './SlotText';
import {useAreSlotsLocked} from './useAreSlotsLocked';

interface RecallButtonProps {
  slot: PresetSlot;
  rect: Rect;
}

export const RecallButton: FC<RecallButtonProps> = ({slot, rect}) => {
  const dispatch = useAppDispatch();
  const isControlAvailable = useAppSelector(selectIsControlAvailable);
  const preset = useAppSelector(state => selectPreset(state, slot));
  const progress = useAppSelector(state => selectRecallProgress(state, slot));
  const isAtPose = useAppSelector(state => selectIsSlotActive(state, slot));
  const isLocked = useAreSlotsLocked();

  const isActive = isAtPose && progress === null;
  const label = preset?.label ?? messages.arc.emptySlot;
  const enabledColor: ColorRole = preset === null ? 'textSecondary' : 'text';
  const inactiveColor = isControlAvailable ? enabledColor : 'textDisabled';
  const textColor = isActive ? 'onAccent' : inactiveColor;

  return (
    <MultiTouchButton
      aria-label={messages.arc.formatRecallLabel(slot)}
      aria-valuetext={isLocked ? `${label}, ${messages.arc.locked}` : label}
      aria-selected={isActive}
      aria-busy={progress !== null}
      disabled={!isControlAvailable}
      onPress={() => dispatch(recallPreset(slot))}
      style={[getRectStyle(rect), overlayStyles.round]}>
      <View
        style={[
          StyleSheet.absoluteFill,
          overlayStyles.surface,
          overlayStyles.round,
          overlayStyles.centered,
          preset === null && styles.empty,
          isActive && overlayStyles.active,
        ]}>
        <SlotText slot={slot} label={label} color={textColor} />
      </View>
      {progress !== null && (
        <ProgressRing
          progress={progress}
          durationMs={MOTION_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLocked && (
        <View
          style={[overlayStyles.round, overlayStyles.centered, styles.lock]}>
          <Icon name="lock" size={12} color="onAccent" />
        </View>
      )}
    </MultiTouchButton>
  );
};

const styles = StyleSheet.create({
  empty: {borderStyle: 'dashed', borderColor: colors.textDisabled},
  lock: {
    position: 'absolute',
    top: -2,
    right: -1,
    width: 18,
    height: 18,
    backgroundColor: colors.text,
  },
});
