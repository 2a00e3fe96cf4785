import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorRole, colors} from '../../../helpers/theme';
import {useCameraValue} from '../../../store/hooks';
import {ControlText} from '../ControlText';

const LOW_BATTERY_PCT = 20;
const HEIGHT = 20;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

export const BatteryGauge: FC<{batteryPct: number}> = ({batteryPct}) => {
  const isCharging = useCameraValue('isCharging');
  const textColor: ColorRole = isBatteryLow(batteryPct) ? 'error' : 'text';
  const backgroundColor = colors[isCharging ? 'success' : textColor];

  return (
    <View style={styles.gauge}>
      <ControlText variant="number" color={textColor} style={styles.percent}>
        {`${batteryPct}%`}
      </ControlText>
      <View style={styles.symbol}>
        <View style={styles.body}>
          <View
            style={[styles.charge, {width: `${batteryPct}%`, backgroundColor}]}
          />
        </View>
        <View style={styles.terminal} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // In a narrow bar the symbol wraps onto a hidden line, and the number stays.
  gauge: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    flexShrink: 1,
    height: HEIGHT,
    columnGap: 4,
    overflow: 'hidden',
  },
  percent: {fontSize: 13, lineHeight: HEIGHT},
  symbol: {flexDirection: 'row', alignItems: 'center', height: HEIGHT, gap: 1},
  body: {
    width: 21,
    height: 12,
    padding: 1,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.textSecondary,
  },
  charge: {flex: 1, minWidth: 2, borderRadius: 2},
  terminal: {
    width: 1.5,
    height: 4,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
});
