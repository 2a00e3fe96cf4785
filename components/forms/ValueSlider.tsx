import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Slider from 'react-native-ui-lib/slider';

import {clampValue, type Range} from '../../helpers/math';
import {colors, MINIMUM_TOUCH_SIZE} from '../../helpers/theme';
import {Adjustable} from '../Adjustable';
import {AppText} from '../AppText';

interface ValueSliderProps {
  label: string;
  range: Range;
  step: number;
  value: number;
  valueText: string;
  disabled?: boolean;
  onChange: (value: number) => void;
}

export const ValueSlider: FC<ValueSliderProps> = ({
  label,
  range,
  step,
  value,
  valueText,
  disabled,
  onChange,
}) => {
  // Slider repositions its thumb when `value` changes, so the prop is held during a drag.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  const clampToRange = (candidate: number): number =>
    clampValue(candidate, range.minimum, range.maximum);

  const changeValue = (nextValue: number): void => {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  };

  return (
    <Adjustable
      label={label}
      valueText={valueText}
      disabled={disabled}
      onStep={direction => changeValue(clampToRange(value + direction * step))}
      style={styles.row}>
      <View style={styles.sliderColumn}>
        <Slider
          value={clampToRange(dragStartValue ?? value)}
          minimumValue={range.minimum}
          maximumValue={range.maximum}
          step={step}
          onSeekStart={() => setDragStartValue(value)}
          onSeekEnd={() => setDragStartValue(null)}
          onValueChange={changeValue}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          containerStyle={styles.slider}
          trackStyle={styles.track}
        />
      </View>
      <AppText
        variant="number"
        maxFontSizeMultiplier={1.4}
        style={styles.value}>
        {valueText}
      </AppText>
    </Adjustable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
  },
  sliderColumn: {flex: 1},
  slider: {height: MINIMUM_TOUCH_SIZE},
  track: {height: 4},
  value: {minWidth: 60, textAlign: 'right'},
});
