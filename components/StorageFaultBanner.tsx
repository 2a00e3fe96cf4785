import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../helpers/theme';
import {useAppSelector} from '../store/hooks';
import {selectStorageFault} from '../store/storageFaults';
import {storageMessages} from '../store/storageMessages';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Stays for as long as stored data is unreadable, damaged or not being saved. */
export const StorageFaultBanner: FC = () => {
  const fault = useAppSelector(selectStorageFault);
  if (fault === null) {
    return null;
  }
  const {title, description} = storageMessages.faults[fault];
  return (
    <View style={styles.banner}>
      <Icon name="warning" size={18} color="error" />
      <AppText variant="label" maxFontSizeMultiplier={1.15} style={styles.text}>
        {title}. {description}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.button,
    backgroundColor: colors.errorSurface,
  },
  text: {flex: 1},
});
