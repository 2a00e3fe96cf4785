import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Readout} from '../../components/Readout';
import {formatDegrees, formatZoom, MISSING_VALUE} from '../../helpers/format';
import type {Preset} from '../../store/presets';
import {formatExtras} from './formatPreset';
import {messages} from './messages';

export const PresetPose: FC<{preset: Preset}> = ({preset}) => (
  <View style={styles.values}>
    <Readout label={messages.pan} value={formatDegrees(preset.pan)} />
    <Readout label={messages.tilt} value={formatDegrees(preset.tilt)} />
    <Readout label={messages.zoom} value={formatZoom(preset.zoom)} />
  </View>
);

export const PresetExtras: FC<{preset: Preset}> = ({preset}) => (
  <View style={styles.values}>
    {formatExtras(preset).map(({label, value}) => (
      <AppText
        key={label}
        variant="smallNumber"
        color="textSecondary"
        style={styles.extra}>
        {label}{' '}
        <AppText
          variant="smallNumber"
          color={value === MISSING_VALUE ? 'textSecondary' : 'text'}
          style={styles.extra}>
          {value}
        </AppText>
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 2,
  },
  extra: {fontSize: 11, letterSpacing: -0.5},
});
