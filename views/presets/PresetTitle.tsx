import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useAppSelector} from '../../store/hooks';
import type {Preset} from '../../store/presets';
import {selectVisibleScreen} from '../../store/visibleScreen';
import {formatSaveTime} from './formatPreset';

export const PresetTitle: FC<{preset: Preset}> = ({preset}) => {
  // The tab stays mounted past midnight, so "Today" is computed again each time that it is shown.
  useAppSelector(state => selectVisibleScreen(state) === 'Presets');
  return (
    <View style={styles.title}>
      <AppText role="heading" variant="strong" style={styles.label}>
        {preset.label}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        style={styles.saveTime}>
        {formatSaveTime(preset.savedAt, new Date())}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 2,
  },
  label: {flexShrink: 1},
  saveTime: {flexShrink: 1, fontSize: 12},
});
