import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {clampValue} from '../../helpers/math';
import {colors, fontScaleLimits, radii} from '../../helpers/theme';
import type {Preset} from '../../store/presets';
import {cardStyles} from './cardStyles';
import {PresetThumbnail} from './PresetThumbnail';
import {PresetPose} from './PresetValues';
import {SaveTime} from './SaveTime';

/** The header, the tab bar and the rest of the card, which all fit on screen without scrolling. */
const HEIGHT_WITHOUT_THUMBNAIL = 310;
const MINIMUM_THUMBNAIL_HEIGHT = 56;
const MAXIMUM_THUMBNAIL_HEIGHT = 172;

interface SummaryProps {
  preset: Preset;
  isActive: boolean;
}

export const PortraitSummary: FC<SummaryProps> = ({preset, isActive}) => (
  <View style={cardStyles.portraitRow}>
    <PresetThumbnail
      preset={preset}
      isActive={isActive}
      style={cardStyles.portraitThumbnail}
    />
    <View style={styles.details}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="strong"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.portraitLabel}>
          {preset.label}
        </AppText>
        <SaveTime savedAt={preset.savedAt} color="textSecondary" />
      </View>
      <PresetPose preset={preset} />
    </View>
  </View>
);

export const LandscapeSummary: FC<SummaryProps> = ({preset, isActive}) => {
  const height = clampValue(
    useWindowDimensions().height - HEIGHT_WITHOUT_THUMBNAIL,
    MINIMUM_THUMBNAIL_HEIGHT,
    MAXIMUM_THUMBNAIL_HEIGHT,
  );
  return (
    <View style={styles.stack}>
      <View>
        <PresetThumbnail preset={preset} isActive={isActive} style={{height}} />
        <View style={styles.saveTimeBadge}>
          <SaveTime savedAt={preset.savedAt} color="text" />
        </View>
      </View>
      <AppText
        role="heading"
        variant="strong"
        maxFontSizeMultiplier={fontScaleLimits.compact}
        numberOfLines={1}
        style={styles.landscapeLabel}>
        {preset.label}
      </AppText>
      <PresetPose preset={preset} />
    </View>
  );
};

const styles = StyleSheet.create({
  details: {flex: 1, gap: 12},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: 2,
  },
  portraitLabel: {maxWidth: '100%'},
  landscapeLabel: {paddingHorizontal: 2},
  stack: {gap: 4},
  saveTimeBadge: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    paddingHorizontal: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.overlay,
  },
});
