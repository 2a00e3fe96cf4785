import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import SegmentedControl from 'react-native-ui-lib/segmentedControl';

import {
  colors,
  MINIMUM_TOUCH_SIZE,
  radii,
  typography,
} from '../../helpers/theme';
import {Adjustable} from '../Adjustable';

/** At this scale, the widest picker still fits the narrowest card. */
const MAXIMUM_FONT_SCALE = 1.3;

export interface PickerOption<Value> {
  value: Value;
  label: string;
}

export interface SegmentedPickerProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  /** One of the options' values. */
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedPicker = <Value,>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactElement => {
  const selectedIndex = options.findIndex(option => option.value === value);
  // Segment labels take no `maxFontSizeMultiplier`, so their size cancels the excess scale.
  const {fontScale} = useWindowDimensions();
  const fontSize =
    typography.label.fontSize * Math.min(1, MAXIMUM_FONT_SCALE / fontScale);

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
      onStep={direction => selectIndex(selectedIndex + direction)}>
      <SegmentedControl
        segments={options.map(option => ({label: option.label}))}
        initialIndex={selectedIndex}
        onChangeIndex={selectIndex}
        activeColor={colors.text}
        inactiveColor={colors.textSecondary}
        backgroundColor={colors.background}
        activeBackgroundColor={colors.track}
        outlineColor={colors.background}
        outlineWidth={3}
        borderRadius={radii.tile}
        style={styles.control}
        segmentsStyle={styles.segment}
        segmentLabelStyle={[styles.label, {fontSize}]}
      />
    </Adjustable>
  );
};

const styles = StyleSheet.create({
  control: {minWidth: 168, borderColor: colors.background},
  segment: {
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: 0,
  },
  label: {...typography.label, fontWeight: 'normal'},
});
