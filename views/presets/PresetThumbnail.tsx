import type {FC} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {colors, fontScaleLimits, radii} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import type {Preset} from '../../store/presets';
import {selectArePresetsLocked} from '../../store/presetSettings';
import {messages} from './messages';
import {RecallProgressBar} from './RecallProgressBar';

interface PresetThumbnailProps {
  preset: Preset;
  isActive: boolean;
  style: StyleProp<ViewStyle>;
}

/** The placeholder icon is under the image, so it also shows when the image cannot be decoded. */
export const PresetThumbnail: FC<PresetThumbnailProps> = ({
  preset: {slot, thumbnail},
  isActive,
  style,
}) => {
  const isLocked = useAppSelector(selectArePresetsLocked);
  return (
    <View style={[styles.frame, style]}>
      <Icon name="picture" size={24} color="textDisabled" />
      {thumbnail !== null && (
        <Image
          source={{uri: thumbnail}}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      <View
        style={[
          styles.badge,
          styles.slotBadge,
          isActive && styles.activeBadge,
        ]}>
        <AppText
          aria-label={isActive ? messages.formatActiveSlot(slot) : slot}
          variant="strong"
          color={isActive ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={fontScaleLimits.fixed}
          style={styles.slotLetter}>
          {slot}
        </AppText>
      </View>
      {isLocked && (
        <View style={[styles.badge, styles.lockBadge]}>
          <Icon name="lock" size={13} />
        </View>
      )}
      <RecallProgressBar slot={slot} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.scope,
    backgroundColor: colors.raised,
  },
  badge: {
    position: 'absolute',
    top: 5,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
    backgroundColor: colors.overlay,
  },
  slotBadge: {left: 5},
  lockBadge: {right: 5},
  activeBadge: {borderColor: colors.accent, backgroundColor: colors.accent},
  slotLetter: {fontSize: 13},
});
