import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../components/Button';
import {useServices} from '../../services/ServicesContext';
import {selectConnection} from '../../store/connection';
import {continueWithoutCamera} from '../../store/connectionThunks';
import {
  selectIsBluetoothBlocked,
  selectNearbyCameras,
} from '../../store/discovery';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {messages} from './messages';

export const ConnectActions: FC<{onScan: () => void}> = ({onScan}) => {
  const {connection} = useServices();
  const dispatch = useAppDispatch();
  const {status, camera} = useAppSelector(selectConnection);
  const isBluetoothBlocked = useAppSelector(selectIsBluetoothBlocked);
  const nearbyCameras = useAppSelector(selectNearbyCameras);
  const isScanPrimary =
    !isBluetoothBlocked && camera === null && nearbyCameras.length === 0;
  return (
    <View style={styles.actions}>
      {status === 'scanning' ? (
        <Button
          label={messages.stopScanning}
          onPress={() => connection.stopScan()}
        />
      ) : (
        <Button
          variant={isScanPrimary ? 'primary' : 'secondary'}
          label={messages.scan}
          disabled={isBluetoothBlocked}
          onPress={onScan}
        />
      )}
      <Button
        isCompact
        variant="plain"
        label={messages.continueWithoutCamera}
        onPress={() => dispatch(continueWithoutCamera())}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  actions: {gap: 4, paddingTop: 8, paddingBottom: 4},
});
