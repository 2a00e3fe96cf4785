import type {FC} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from './AppText';

interface ReadoutProps {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}

/** A number above its caption. */
export const Readout: FC<ReadoutProps> = ({label, value, style}) => (
  <View
    accessible
    aria-label={`${label} ${value}`}
    style={[styles.readout, style]}>
    <AppText variant="number" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {value}
    </AppText>
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}>
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({readout: {alignItems: 'center', gap: 1}});
