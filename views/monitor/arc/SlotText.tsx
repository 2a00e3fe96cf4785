import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {type ColorRole, fonts} from '../../../helpers/theme';
import type {PresetSlot} from '../../../store/presets';
import {ControlText} from '../ControlText';
import {wrapLabel} from './wrapLabel';

/** A longer label gets a smaller font and a second line. */
const SHORT_LABEL_LENGTH = 6;

interface SlotTextProps {
  slot: PresetSlot;
  label: string;
  color: ColorRole;
}

export const SlotText: FC<SlotTextProps> = ({slot, label, color}) => {
  const isLong = label.length > SHORT_LABEL_LENGTH;
  return (
    <>
      <ControlText
        color={color}
        allowFontScaling={!isLong}
        style={[styles.letter, isLong && styles.smallLetter]}>
        {slot}
      </ControlText>
      <ControlText
        color={color}
        allowFontScaling={!isLong}
        numberOfLines={2}
        style={[styles.label, isLong && styles.smallLabel]}>
        {wrapLabel(label)}
      </ControlText>
    </>
  );
};

const styles = StyleSheet.create({
  letter: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 20},
  smallLetter: {fontSize: 16, lineHeight: 18, marginTop: -4},
  label: {fontSize: 10, lineHeight: 13, maxWidth: 44, textAlign: 'center'},
  smallLabel: {fontSize: 9, lineHeight: 10, letterSpacing: -0.1},
});
