import type {FC} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import {colors, fontScaleLimits} from '../../helpers/theme';
import {AppText} from '../../components/AppText';
import {Readout} from '../../components/Readout';
import {useIsLandscape} from '../../components/useIsLandscape';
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

export const PresetExtras: FC<{preset: Preset}> = ({preset}) => {
  const isLandscape = useIsLandscape();
  return (
    <View style={styles.values}>
      {formatExtras(preset).map(({label, value}) => (
        <AppText
          key={label}
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={[styles.extra, isLandscape && styles.landscapeExtra]}>
          {`${label} `}
          <Text style={value !== MISSING_VALUE && styles.storedValue}>
            {value}
          </Text>
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
    paddingHorizontal: 2,
  },
  extra: {fontSize: 11, lineHeight: 16},
  // With the gaps, at most three fit a line, so every card wraps after the same value.
  landscapeExtra: {minWidth: '25%'},
  storedValue: {color: colors.text},
});
