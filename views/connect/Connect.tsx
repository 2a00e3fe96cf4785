import type {FC} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import type {CameraIdentity} from '../../camera/types';
import {AppText} from '../../components/AppText';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useBackPress} from '../../components/useBackPress';
import {useIsLandscape} from '../../components/useIsLandscape';
import {useIsWindowShort} from '../../components/useIsWindowShort';
import {SCREEN_MARGIN} from '../../helpers/theme';
import {useServices} from '../../services/ServicesContext';
import {
  selectCurrentCamera,
  selectIsCameraActive,
} from '../../store/connection';
import {connectCamera, startScan} from '../../store/connectionThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {BluetoothStatusPill} from './BluetoothStatusPill';
import {ConnectActions} from './ConnectActions';
import {messages} from './messages';
import {NearbySection} from './NearbySection';
import {SavedSection} from './SavedSection';
import {useLocationRationale} from './useLocationRationale';

export const Connect: FC = () => {
  const {connection} = useServices();
  const dispatch = useAppDispatch();
  const isLandscape = useIsLandscape();
  const isWindowShort = useIsWindowShort();
  const isConnecting = useAppSelector(selectIsCameraActive);
  // As a key it resets the scroll position, which brings a newly tapped camera's card into view.
  const cameraId = useAppSelector(selectCurrentCamera)?.id;
  const rationale = useLocationRationale();
  useBackPress(() => connection.disconnect(), isConnecting);

  const handleScan = (): void => {
    rationale.runAfterRationale(() => dispatch(startScan()));
  };
  const handleSelectCamera = (camera: CameraIdentity): void => {
    rationale.runAfterRationale(() => dispatch(connectCamera(camera)));
  };

  const header = (
    <ScreenHeader title={messages.title} accessory={<BluetoothStatusPill />} />
  );
  const nearbySection = <NearbySection onSelectCamera={handleSelectCamera} />;
  const savedSection = <SavedSection onSelectCamera={handleSelectCamera} />;
  const actions = !isConnecting && <ConnectActions onScan={handleScan} />;

  return (
    <>
      {isLandscape ? (
        <Screen key={cameraId} header={header} isScrollable={false}>
          <View style={styles.columns}>
            <View style={styles.column}>
              <ScrollView indicatorStyle="white">{nearbySection}</ScrollView>
            </View>
            <View style={styles.column}>
              <ScrollView indicatorStyle="white">{savedSection}</ScrollView>
              {actions}
            </View>
          </View>
        </Screen>
      ) : (
        <Screen key={cameraId} header={header} footer={actions}>
          {!isWindowShort && (
            <AppText color="textSecondary">{messages.introduction}</AppText>
          )}
          {nearbySection}
          {savedSection}
        </Screen>
      )}
      {rationale.isVisible && (
        <ConfirmDialog
          {...messages.location}
          confirmVariant="primary"
          onConfirm={() => rationale.answerRationale(true)}
          onCancel={() => rationale.answerRationale(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', gap: SCREEN_MARGIN},
  column: {flex: 1},
});
