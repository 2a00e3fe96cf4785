import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING, type ColorRole} from '../../helpers/theme';
import {AppText} from '../AppText';
import {SegmentedPicker, type SegmentedPickerProps} from './SegmentedPicker';

interface PickerRowProps<Value> extends SegmentedPickerProps<Value> {
  labelColor?: ColorRole;
  /** Replaces a `label` that is clear only beside the rows around it. */
  accessibilityLabel?: string;
}

/** The picker is at the right of the label, or fills a line below it when both do not fit. */
export const PickerRow = <Value,>({
  label,
  labelColor,
  accessibilityLabel = label,
  ...pickerProps
}: PickerRowProps<Value>): ReactElement => (
  <View style={styles.row}>
    <AppText color={labelColor} style={styles.label}>
      {label}
    </AppText>
    <View style={styles.picker}>
      <SegmentedPicker label={accessibilityLabel} {...pickerProps} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  // On a shared line, the far greater factor gives the label all of the free width.
  label: {flexGrow: 1000, paddingVertical: 4},
  picker: {flexGrow: 1},
});
