import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useIsLandscape} from '../../components/useIsLandscape';
import {colors, fontScaleLimits, radii} from '../../helpers/theme';
import type {PresetSlot} from '../../store/presets';
import {cardStyles} from './cardStyles';
import {messages} from './messages';

export const EmptySlot: FC<{slot: PresetSlot}> = ({slot}) => {
  const isLandscape = useIsLandscape();
  return (
    <View style={isLandscape ? styles.landscapeStack : cardStyles.portraitRow}>
      <View
        style={[
          styles.outline,
          isLandscape ? styles.landscapeOutline : cardStyles.portraitThumbnail,
        ]}>
        <AppText
          variant="heading"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.compact}>
          {slot}
        </AppText>
      </View>
      <View style={[styles.texts, !isLandscape && styles.portraitTexts]}>
        <AppText
          variant="strong"
          maxFontSizeMultiplier={fontScaleLimits.compact}>
          {messages.empty}
        </AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={fontScaleLimits.compact}>
          {messages.formatEmptyHint(slot)}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  landscapeStack: {flexGrow: 1, gap: 8},
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.scope,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textDisabled,
  },
  landscapeOutline: {flexGrow: 1, minHeight: 96},
  texts: {gap: 2, padding: 2},
  portraitTexts: {flex: 1},
});
