import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useIsLandscape} from '../../components/useIsLandscape';
import {colors, DISABLED_OPACITY, radii} from '../../helpers/theme';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {PresetSlot} from '../../store/presets';
import {selectArePresetsLocked} from '../../store/presetSettings';
import {checkPresetsUnlocked} from '../../store/presetThunks';
import {messages} from './messages';

interface EditButtonProps {
  slot: PresetSlot;
  label: string;
  /** Replaces the label on the narrow cards of landscape. */
  icon: IconName;
  onPress: () => void;
}

/** A card action that Preset Lock rejects. It stays pressable, so that a toast can say why. */
export const EditButton: FC<EditButtonProps> = ({
  slot,
  label,
  icon,
  onPress,
}) => {
  const isLocked = useAppSelector(selectArePresetsLocked);
  const isLandscape = useIsLandscape();
  const dispatch = useAppDispatch();
  const buttonProps = {
    'aria-label': messages.formatActionLabel(label, slot),
    style: [
      isLandscape ? styles.iconButton : styles.textButton,
      isLocked && styles.locked,
    ],
    onPress: (): void => {
      if (dispatch(checkPresetsUnlocked())) {
        onPress();
      }
    },
  };
  return isLandscape ? (
    <Touchable {...buttonProps}>
      <Icon name={icon} size={18} />
    </Touchable>
  ) : (
    <Button isCompact label={label} {...buttonProps} />
  );
};

const styles = StyleSheet.create({
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
  textButton: {minWidth: 88},
  locked: {opacity: DISABLED_OPACITY},
});
