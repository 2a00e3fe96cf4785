import {type FC, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {clampValue, type Range} from '../../helpers/math';
import {
  CARD_PADDING,
  colors,
  fontScaleLimits,
  MINIMUM_TOUCH_SIZE,
  radii,
} from '../../helpers/theme';
import {Adjustable} from '../Adjustable';
import {AppText} from '../AppText';

const THUMB_SIZE = 24;
/** A touch that moves less than this horizontally can still scroll the list around the slider. */
const DRAG_THRESHOLD = 6;

interface ValueSliderProps {
  label: string;
  range: Range;
  step: number;
  value: number;
  valueText: string;
  disabled?: boolean;
  onChange: (value: number) => void;
}

/** react-native-ui-lib's Slider needs `absoluteFillObject`, which React Native 0.85 does not have. */
export const ValueSlider: FC<ValueSliderProps> = ({
  label,
  range: {minimum, maximum},
  step,
  value,
  valueText,
  disabled = false,
  onChange,
}) => {
  const [travelWidth, setTravelWidth] = useState(0);
  const [isPressed, setIsPressed] = useState(false);
  const thumbOffset =
    travelWidth * clampValue((value - minimum) / (maximum - minimum), 0, 1);

  const changeValue = (candidate: number): void => {
    const nextValue = clampValue(candidate, minimum, maximum);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  };
  const moveThumb = ({x}: {x: number}): void => {
    const fraction = (x - THUMB_SIZE / 2) / travelWidth;
    const stepCount = Math.round((fraction * (maximum - minimum)) / step);
    changeValue(minimum + stepCount * step);
  };
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .enabled(!disabled)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onBegin(() => setIsPressed(true))
      .onUpdate(event => moveThumb(event))
      .onFinalize(() => setIsPressed(false)),
    Gesture.Tap()
      .runOnJS(true)
      .enabled(!disabled)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(event => moveThumb(event)),
  );

  return (
    <Adjustable
      label={label}
      valueText={valueText}
      disabled={disabled}
      onStep={direction => changeValue(value + direction * step)}
      style={styles.row}>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={({nativeEvent}) =>
            setTravelWidth(nativeEvent.layout.width - THUMB_SIZE)
          }
          style={styles.slider}>
          <View style={styles.track}>
            <View
              style={[styles.fill, {width: thumbOffset + THUMB_SIZE / 2}]}
            />
          </View>
          <View
            style={[
              styles.thumb,
              isPressed && styles.pressedThumb,
              {left: thumbOffset},
            ]}
          />
        </View>
      </GestureDetector>
      <AppText
        variant="number"
        maxFontSizeMultiplier={fontScaleLimits.fixed}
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
    paddingHorizontal: CARD_PADDING,
  },
  slider: {flex: 1, height: MINIMUM_TOUCH_SIZE, justifyContent: 'center'},
  track: {height: 4, borderRadius: radii.round, backgroundColor: colors.track},
  fill: {flex: 1, borderRadius: radii.round, backgroundColor: colors.accent},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.text,
  },
  pressedThumb: {transform: [{scale: 1.2}]},
  // Fits the longest value, so that the track keeps its length during a drag.
  value: {minWidth: 66, textAlign: 'right'},
});
