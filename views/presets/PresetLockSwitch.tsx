import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {fontScaleLimits} from '../../helpers/theme';
import {AppText} from '../../components/AppText';
import {SwitchIndicator} from '../../components/forms/SwitchIndicator';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../services/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  selectArePresetsLocked,
  updatePresetSettings,
} from '../../store/presetSettings';
import {messages} from './messages';

export const PresetLockSwitch: FC = () => {
  const {haptics} = useServices();
  const isLocked = useAppSelector(selectArePresetsLocked);
  const dispatch = useAppDispatch();

  const toggleLock = (): void => {
    haptics.playEffect('impact');
    dispatch(updatePresetSettings({locked: !isLocked}));
  };

  return (
    <Touchable
      role="switch"
      aria-label={messages.presetLock}
      aria-checked={isLocked}
      onPress={toggleLock}
      style={styles.control}>
      <AppText
        variant="secondary"
        color={isLocked ? 'text' : 'textSecondary'}
        maxFontSizeMultiplier={fontScaleLimits.compact}>
        {messages.presetLock}
      </AppText>
      <SwitchIndicator value={isLocked} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  control: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
