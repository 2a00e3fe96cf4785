import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Rect} from '../../../helpers/geometry';
import {fonts} from '../../../helpers/theme';
import {selectIsControlAvailable} from '../../../store/connection';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import type {PresetSlot} from '../../../store/presets';
import {storePreset} from '../../../store/presetThunks';
import {ControlText} from '../ControlText';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {MultiTouchButton} from '../touch/MultiTouchButton';
import {useAreSlotsLocked} from './useAreSlotsLocked';

interface StoreButtonProps {
  slot: PresetSlot;
  rect: Rect;
}

/** Under Preset Lock it is dimmed but still takes the press, which shows the reason. */
export const StoreButton: FC<StoreButtonProps> = ({slot, rect}) => {
  const dispatch = useAppDispatch();
  const isControlAvailable = useAppSelector(selectIsControlAvailable);
  const isLocked = useAreSlotsLocked();

  return (
    <MultiTouchButton
      aria-label={messages.arc.formatStoreLabel(slot)}
      aria-valuetext={isLocked ? messages.arc.locked : undefined}
      disabled={!isControlAvailable}
      onPress={() => dispatch(storePreset(slot))}
      style={[getRectStyle(rect), overlayStyles.round, overlayStyles.centered]}>
      <View
        style={[
          overlayStyles.surface,
          overlayStyles.round,
          overlayStyles.centered,
          styles.circle,
        ]}>
        <ControlText
          color={isLocked || !isControlAvailable ? 'textDisabled' : 'text'}
          style={styles.label}>
          {`+${slot}`}
        </ControlText>
      </View>
    </MultiTouchButton>
  );
};

const styles = StyleSheet.create({
  circle: {width: 38, height: 38},
  label: {fontFamily: fonts.semiBold},
});
