import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StorageFaultBanner} from '../../components/StorageFaultBanner';
import {useIsLandscape} from '../../components/useIsLandscape';
import {PRESET_SLOTS} from '../../store/presets';
import {messages} from './messages';
import {PresetCard} from './PresetCard';
import {PresetLockSwitch} from './PresetLockSwitch';
import {PresetSettingsForm} from './PresetSettingsForm';
import {StatusRow} from './StatusRow';

/** The status row is below the content in portrait, and in the header in landscape, which is short. */
export const Presets: FC = () => {
  const isLandscape = useIsLandscape();
  const headerAccessory = (
    <>
      {isLandscape && <StatusRow style={styles.headerStatus} />}
      <PresetLockSwitch />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader title={messages.title} accessory={headerAccessory} />
      }
      footer={
        <>
          {!isLandscape && <StatusRow style={styles.footerStatus} />}
          <StorageFaultBanner />
        </>
      }>
      <View style={[styles.cards, isLandscape && styles.cardRow]}>
        {PRESET_SLOTS.map(slot => (
          <PresetCard key={slot} slot={slot} />
        ))}
      </View>
      <PresetSettingsForm />
    </Screen>
  );
};

const styles = StyleSheet.create({
  headerStatus: {flex: 2, maxWidth: 340, marginRight: 4},
  footerStatus: {marginVertical: 8},
  cards: {gap: 10},
  cardRow: {flexDirection: 'row'},
});
