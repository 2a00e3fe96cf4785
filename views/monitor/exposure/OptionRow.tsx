import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {PickerOption} from '../../../components/forms/SegmentedPicker';
import {Touchable} from '../../../components/Touchable';
import {CARD_PADDING, colors, radii} from '../../../helpers/theme';
import {ControlText} from '../ControlText';
import {overlayStyles} from '../overlayStyles';

/** Fits one character at the largest text size, with some space around the label. */
const WIDTH_PER_CHARACTER = 10;
/** An even count cuts an option in half at each end, which shows that the row scrolls. */
const VISIBLE_OPTION_COUNT = 4;
const STRIP_PADDING = 4;

interface OptionRowProps<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  /** Null until the camera reports it. */
  value: Value | null;
  disabled: boolean;
  onChange: (value: Value) => void;
}

function computeCenterX(widths: number[], index: number): number {
  const startX = widths
    .slice(0, index)
    .reduce((sum, width) => sum + width, STRIP_PADDING);
  return startX + widths[index] / 2;
}

/**
 * A setting's values side by side. They scroll when they do not fit, with the selected one in the
 * middle; scrolling selects nothing, so the picture changes only on a tap.
 */
export const OptionRow = <Value,>({
  label,
  options,
  value,
  disabled,
  onChange,
}: OptionRowProps<Value>): ReactElement => {
  const scrollRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const selectedIndex = options.findIndex(option => option.value === value);
  const widths = options.map(option =>
    Math.max(
      option.label.length * WIDTH_PER_CHARACTER,
      stripWidth / VISIBLE_OPTION_COUNT,
    ),
  );
  const selectedCenterX =
    selectedIndex < 0 ? null : computeCenterX(widths, selectedIndex);

  const scrollToSelection = useCallback(() => {
    if (selectedCenterX !== null) {
      const x = Math.max(0, selectedCenterX - stripWidth / 2);
      scrollRef.current?.scrollTo({x, animated: false});
    }
  }, [selectedCenterX, stripWidth]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View style={styles.row}>
      <AppText maxFontSizeMultiplier={1.2} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.strip}>
        <ScrollView
          ref={scrollRef}
          horizontal
          role="radiogroup"
          aria-label={label}
          showsHorizontalScrollIndicator={false}
          onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
          // A native scroll view clamps the offset to the content that it has laid out so far.
          onContentSizeChange={scrollToSelection}
          contentContainerStyle={styles.options}>
          {options.map((option, index) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-label={`${label} ${option.label}`}
              aria-checked={index === selectedIndex}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[styles.option, {width: widths[index]}]}>
              <View
                style={[
                  overlayStyles.centered,
                  styles.chip,
                  index === selectedIndex && styles.selectedChip,
                ]}>
                <ControlText
                  variant={/\d/.test(option.label) ? 'number' : 'label'}
                  color={index === selectedIndex ? 'accent' : 'textSecondary'}>
                  {option.label}
                </ControlText>
              </View>
            </Touchable>
          ))}
        </ScrollView>
        {options.length > VISIBLE_OPTION_COUNT && (
          <View
            style={[
              StyleSheet.absoluteFill,
              overlayStyles.pointerEventsNone,
              styles.edgeFade,
            ]}
          />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    paddingLeft: CARD_PADDING,
  },
  label: {width: 64},
  options: {flexGrow: 1, paddingHorizontal: STRIP_PADDING},
  strip: {
    flex: 1,
    borderRadius: radii.tile,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  edgeFade: {
    boxShadow: `inset 22px 0 14px -8px ${colors.background}, inset -22px 0 14px -8px ${colors.background}`,
  },
  option: {flexGrow: 1, paddingVertical: STRIP_PADDING},
  chip: {flex: 1, borderRadius: 8},
  selectedChip: {backgroundColor: colors.track},
});
