import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from '../../../components/forms/Row';
import {SegmentedPicker} from '../../../components/forms/SegmentedPicker';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

/** An option of the tool whose switch is above it. */
export const PickerRow: FC<{field: keyof typeof messages.pickers}> = ({
  field,
}) => {
  const {label, accessibilityLabel, options} = messages.pickers[field];
  const setting = useMonitorSetting(field);

  return (
    <View style={styles.row}>
      <Row label={label} labelColor="textSecondary">
        <SegmentedPicker
          label={accessibilityLabel}
          options={options}
          {...setting}
        />
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({row: {paddingBottom: 6}});
