import type {FC} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import type {CameraIdentity} from '../../camera/types';
import {Card, ListCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../helpers/theme';
import {selectConnection, selectIsCameraActive} from '../../store/connection';
import {
  selectIsBluetoothBlocked,
  selectNearbyCameras,
} from '../../store/discovery';
import {useAppSelector} from '../../store/hooks';
import {CameraSummary} from './CameraSummary';
import {ConnectionCard} from './ConnectionCard';
import {messages} from './messages';
import {ScanNotice} from './ScanNotice';
import {SignalBars} from './SignalBars';

interface NearbySectionProps {
  onSelectCamera: (camera: CameraIdentity) => void;
}

export const NearbySection: FC<NearbySectionProps> = ({onSelectCamera}) => {
  const {status, camera, step, error} = useAppSelector(selectConnection);
  const isConnecting = useAppSelector(selectIsCameraActive);
  const isBluetoothBlocked = useAppSelector(selectIsBluetoothBlocked);
  const nearbyCameras = useAppSelector(selectNearbyCameras);
  const otherCameras = nearbyCameras.filter(({id}) => id !== camera?.id);
  const isEmpty = camera === null && nearbyCameras.length === 0;
  const spinner = (isConnecting || status === 'scanning') && (
    <ActivityIndicator
      aria-hidden
      color={colors.accent}
      style={styles.spinner}
    />
  );

  if (isEmpty || (isBluetoothBlocked && !isConnecting)) {
    return (
      <Section title={messages.nearby} accessory={spinner}>
        <Card>
          <ScanNotice />
        </Card>
      </Section>
    );
  }
  return (
    <Section
      title={isConnecting ? messages.connecting : messages.nearby}
      accessory={spinner}>
      {camera !== null && (
        <ConnectionCard
          camera={camera}
          rssiDbm={nearbyCameras.find(({id}) => id === camera.id)?.rssiDbm}
          step={step}
          error={error}
        />
      )}
      {!isConnecting && otherCameras.length > 0 && (
        <ListCard>
          {otherCameras.map(other => (
            <Touchable key={other.id} onPress={() => onSelectCamera(other)}>
              <CameraSummary
                camera={other}
                accessory={<SignalBars rssiDbm={other.rssiDbm} />}
              />
            </Touchable>
          ))}
        </ListCard>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  spinner: {width: 16, height: 16, transform: [{scale: 0.7}]},
});
