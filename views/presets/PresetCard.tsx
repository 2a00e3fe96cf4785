import type {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useIsLandscape} from '../../components/useIsLandscape';
import {clampValue} from '../../helpers/math';
import {colors} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import type {Preset} from '../../store/presets';
import {selectIsSlotActive} from '../../store/recall';
import {cardStyles} from './cardStyles';
import {messages} from './messages';
import {PresetActions} from './PresetActions';
import {PresetThumbnail} from './PresetThumbnail';
import {PresetTitle} from './PresetTitle';
import {PresetExtras, PresetPose} from './PresetValues';

/** In landscape: the header, the tab bar and the rest of the card, which must all fit on screen. */
const HEIGHT_WITHOUT_THUMBNAIL = 304;

export const PresetCard: FC<{preset: Preset}> = ({preset}) => {
  const isActive = useAppSelector(state =>
    selectIsSlotActive(state, preset.slot),
  );
  const isLandscape = useIsLandscape();
  const {height} = useWindowDimensions();
  const thumbnailSize = isLandscape
    ? {height: clampValue(height - HEIGHT_WITHOUT_THUMBNAIL, 56, 172)}
    : cardStyles.portraitThumbnail;
  return (
    <View
      role="group"
      aria-label={messages.card(preset.slot)}
      style={[
        cardStyles.card,
        isLandscape && cardStyles.landscapeCard,
        isActive && styles.activeCard,
      ]}>
      <View
        style={isLandscape ? styles.landscapeStack : cardStyles.portraitRow}>
        <PresetThumbnail
          preset={preset}
          isActive={isActive}
          style={thumbnailSize}
        />
        <View
          style={isLandscape ? styles.landscapeStack : styles.portraitDetails}>
          <PresetTitle preset={preset} />
          <PresetPose preset={preset} />
        </View>
      </View>
      <PresetExtras preset={preset} />
      <PresetActions preset={preset} />
    </View>
  );
};

const styles = StyleSheet.create({
  activeCard: {borderColor: colors.accentBorder},
  landscapeStack: {gap: 4},
  portraitDetails: {flex: 1, gap: 12},
});
