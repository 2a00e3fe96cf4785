import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../helpers/theme';
import {messages} from './messages';

const BARS = [
  {height: 5, minimumRssiDbm: -Infinity},
  {height: 8, minimumRssiDbm: -82},
  {height: 11, minimumRssiDbm: -70},
  {height: 14, minimumRssiDbm: -60},
];

export const SignalBars: FC<{rssiDbm: number}> = ({rssiDbm}) => {
  const level = BARS.filter(bar => rssiDbm >= bar.minimumRssiDbm).length;
  return (
    <View
      role="img"
      aria-label={messages.formatSignal(level, BARS.length)}
      style={styles.bars}>
      {BARS.map(({height}, index) => (
        <View
          key={height}
          style={[styles.bar, {height}, index < level && styles.filledBar]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {width: 3, borderRadius: 1, backgroundColor: colors.track},
  filledBar: {backgroundColor: colors.text},
});
