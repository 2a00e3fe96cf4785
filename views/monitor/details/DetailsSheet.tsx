import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ModelBadge} from '../../../components/ModelBadge';
import {Sheet} from '../../../components/Sheet';
import {useServices} from '../../../services/ServicesContext';
import {selectCurrentCamera} from '../../../store/connection';
import {disconnectCamera} from '../../../store/connectionThunks';
import {
  useAppDispatch,
  useAppSelector,
  useCameraValue,
} from '../../../store/hooks';
import {messages} from '../messages';
import {selectMonitorStatus} from '../status/monitorStatus';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';
import {DetailRows} from './DetailRows';

export const DetailsSheet: FC<{onClose: () => void}> = ({onClose}) => {
  const {control} = useServices();
  const dispatch = useAppDispatch();
  const camera = useAppSelector(selectCurrentCamera);
  const status = useAppSelector(selectMonitorStatus);
  const isRecording = useCameraValue('recording');
  const canRecenter = useIsFeatureAvailable('recenter');

  return (
    <Sheet title={camera?.name ?? messages.details.title} onClose={onClose}>
      {camera && (
        <View style={[styles.row, styles.note]}>
          <AppText variant="secondary" color="textSecondary">
            {`${camera.model} · ${messages.topBar.statuses[status]}`}
          </AppText>
          <ModelBadge verified={camera.verified} />
        </View>
      )}
      <View style={styles.row}>
        <Button
          isCompact
          label={messages.details.recenter}
          disabled={!canRecenter}
          onPress={() => control.recenterGimbal()}
          style={styles.action}
        />
        <Button
          isCompact
          variant="danger"
          label={messages.details.disconnect}
          onPress={() => dispatch(disconnectCamera())}
          style={styles.action}
        />
      </View>
      {isRecording && (
        <AppText variant="secondary" color="textSecondary" style={styles.note}>
          {messages.details.recordingContinues}
        </AppText>
      )}
      <DetailRows />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  note: {paddingHorizontal: 4},
  action: {flexGrow: 1, flexBasis: 132},
});
