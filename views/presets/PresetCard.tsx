import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {useIsLandscape} from '../../components/useIsLandscape';
import {colors, radii} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {type PresetSlot, selectPreset} from '../../store/presets';
import {selectIsSlotActive} from '../../store/recall';
import {EmptySlot} from './EmptySlot';
import {messages} from './messages';
import {PresetActions} from './PresetActions';
import {LandscapeSummary, PortraitSummary} from './PresetSummary';
import {PresetExtras} from './PresetValues';

export const PresetCard: FC<{slot: PresetSlot}> = ({slot}) => {
  const preset = useAppSelector(state => selectPreset(state, slot));
  const isActive = useAppSelector(state => selectIsSlotActive(state, slot));
  const isLandscape = useIsLandscape();
  const Summary = isLandscape ? LandscapeSummary : PortraitSummary;
  return (
    <View
      role="group"
      aria-label={messages.formatCardLabel(slot)}
      style={[
        styles.card,
        isLandscape && styles.landscapeCard,
        isActive && styles.activeCard,
      ]}>
      {preset === null ? (
        <EmptySlot slot={slot} />
      ) : (
        <>
          <Summary preset={preset} isActive={isActive} />
          <PresetExtras preset={preset} />
          <PresetActions preset={preset} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 8,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  landscapeCard: {flex: 1},
  activeCard: {borderColor: colors.accentBorder},
});
