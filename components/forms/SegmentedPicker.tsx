import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import SegmentedControl from 'react-native-ui-lib/segmentedControl';

import {colors, MINIMUM_TOUCH_SIZE, typography} from '../../helpers/theme';
import {Adjustable} from '../Adjustable';

export interface PickerOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  /** One of the options' values. */
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export const SegmentedPicker = <Value,>({
  label,
  options,
  value,
  disabled,
  onChange,
  style,
}: SegmentedPickerProps<Value>): ReactElement => {
  const selectedIndex = options.findIndex(option => option.value === value);

  // SegmentedControl also reports a change of `initialIndex`, which is not a user's choice.
  const selectIndex = (index: number): void => {
    if (index !== selectedIndex && index in options) {
      onChange(options[index].value);
    }
  };

  return (
    <Adjustable
      label={label}
      valueText={options[selectedIndex].label}
      disabled={disabled}
      onStep={direction => selectIndex(selectedIndex + direction)}
      style={style}>
      <SegmentedControl
        segments={options.map(option => ({label: option.label}))}
        initialIndex={selectedIndex}
        onChangeIndex={selectIndex}
        activeColor={colors.text}
        inactiveColor={colors.textSecondary}
        backgroundColor={colors.background}
        activeBackgroundColor={colors.track}
        outlineColor={colors.background}
        outlineWidth={4}
        borderRadius={12}
        style={styles.control}
        segmentsStyle={styles.segment}
        segmentLabelStyle={styles.label}
      />
    </Adjustable>
  );
};

const styles = StyleSheet.create({
  control: {borderColor: colors.background},
  segment: {
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 10,
  },
  label: {...typography.label, fontWeight: 'normal'},
});
