import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {colors, fontScaleLimits, radii} from '../../helpers/theme';
import type {BluetoothStatus} from '../../services/device';
import {selectBluetoothStatus} from '../../store/discovery';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const DOT_COLORS: Record<BluetoothStatus, string> = {
  on: colors.success,
  undetermined: colors.textSecondary,
  off: colors.error,
  denied: colors.error,
};

export const BluetoothStatusPill: FC = () => {
  const status = useAppSelector(selectBluetoothStatus);
  if (status === null) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.pill}>
      <View style={[styles.dot, {backgroundColor: DOT_COLORS[status]}]} />
      <AppText variant="label" maxFontSizeMultiplier={fontScaleLimits.fixed}>
        {messages.bluetoothStatus[status]}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 32,
    paddingHorizontal: 12,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  dot: {width: 8, height: 8, borderRadius: radii.round},
});
