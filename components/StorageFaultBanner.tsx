import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {colors} from '../helpers/theme';
import {useAppSelector} from '../store/hooks';
import {selectStorageFault} from '../store/storageFaults';
import {storageMessages} from '../store/storageMessages';
import {NoticeBar} from './NoticeBar';

/** Stays for as long as stored data is unreadable, damaged or not being saved. */
export const StorageFaultBanner: FC = () => {
  const fault = useAppSelector(selectStorageFault);
  if (fault === null) {
    return null;
  }
  const {title, description} = storageMessages.faults[fault];
  return (
    <NoticeBar
      icon={{name: 'warning', color: 'error'}}
      text={`${title}. ${description}`}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: {
    marginVertical: 8,
    paddingVertical: 4,
    backgroundColor: colors.errorSurface,
  },
});
