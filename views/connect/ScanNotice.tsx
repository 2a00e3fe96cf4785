import type {FC} from 'react';

import type {ConnectionError} from '../../camera/connection/CameraConnection';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {useServices} from '../../services/ServicesContext';
import {selectConnection} from '../../store/connection';
import {selectBluetoothStatus} from '../../store/discovery';
import {useAppSelector} from '../../store/hooks';
import {describeError} from './describeError';
import {messages} from './messages';

const ScanError: FC<{error: ConnectionError}> = ({error}) => {
  const {permissions} = useServices();
  const {title, hint, settingsPage} = describeError(error);
  if (settingsPage === undefined) {
    return (
      <EmptyState icon="question-circle" title={title} description={hint} />
    );
  }
  return (
    <EmptyState icon="stop" iconColor="error" title={title} description={hint}>
      <Button
        variant="primary"
        label={messages.openSettings}
        onPress={() => permissions.openSettings(settingsPage)}
      />
    </EmptyState>
  );
};

/** Says why no nearby camera is listed, and what to do next. */
export const ScanNotice: FC = () => {
  const bluetoothStatus = useAppSelector(selectBluetoothStatus);
  const {status, error} = useAppSelector(selectConnection);
  if (bluetoothStatus === 'denied') {
    return <ScanError error="bluetoothDenied" />;
  }
  if (bluetoothStatus === 'off') {
    return <ScanError error="bluetoothOff" />;
  }
  if (error !== null) {
    return <ScanError error={error} />;
  }
  if (status === 'scanning') {
    return <EmptyState icon="wifi" {...messages.scanning} />;
  }
  return bluetoothStatus === 'undetermined' ? (
    <EmptyState icon="search" {...messages.permissionNeeded} />
  ) : (
    <EmptyState icon="search" {...messages.readyToScan} />
  );
};
