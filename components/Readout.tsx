import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {fontScaleLimits} from '../helpers/theme';
import {AppText} from './AppText';

interface ReadoutProps {
  label: string;
  value: string;
}

/** A number above its caption. */
export const Readout: FC<ReadoutProps> = ({label, value}) => (
  <View accessible aria-label={`${label} ${value}`} style={styles.readout}>
    <AppText
      variant="number"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.fixed}>
      {value}
    </AppText>
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={fontScaleLimits.fixed}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({readout: {alignItems: 'center', gap: 1}});
