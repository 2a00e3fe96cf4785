import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import type {PresetSlot} from '../../store/presets';
import {selectRecallProgress} from '../../store/recall';
import {messages} from './messages';

export const RecallProgressBar: FC<{slot: PresetSlot}> = ({slot}) => {
  const progress = useAppSelector(state => selectRecallProgress(state, slot));
  if (progress === null) {
    return null;
  }
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={messages.formatProgressLabel(slot)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.overlay,
  },
  fill: {height: 4, backgroundColor: colors.accent},
});
