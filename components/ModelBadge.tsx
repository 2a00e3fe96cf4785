import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, fonts, fontScaleLimits, radii} from '../helpers/theme';
import {AppText} from './AppText';
import {messages} from './messages';

export const ModelBadge: FC<{verified: boolean}> = ({verified}) => (
  <View style={[styles.badge, verified && styles.verified]}>
    <AppText
      color={verified ? 'success' : 'accent'}
      maxFontSizeMultiplier={fontScaleLimits.compact}
      style={styles.label}>
      {verified ? messages.verified : messages.experimental}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.badge,
    paddingHorizontal: 7,
    paddingVertical: 2,
    backgroundColor: colors.accentSurface,
  },
  verified: {backgroundColor: colors.successSurface},
  label: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16},
});
