import {RECONNECT_DELAYS_MS} from '../../../camera/connection/CameraConnection';
import type {ButtonVariant} from '../../../components/Button';
import {CONNECTION_ERROR_MESSAGES} from '../../../components/connectionErrorMessages';
import type {IconName} from '../../../components/Icon';
import type {ColorRole} from '../../../helpers/theme';
import {useServices} from '../../../services/ServicesContext';
import {selectConnection} from '../../../store/connection';
import {disconnectCamera} from '../../../store/connectionThunks';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {messages} from '../messages';
import {selectMonitorStatus} from './monitorStatus';

const texts = messages.status;

interface StatusAction {
  label: string;
  variant?: ButtonVariant;
  onPress: () => void;
}

interface StatusMessage {
  icon: IconName;
  iconColor?: ColorRole;
  title: string;
  hint: string;
  actions: StatusAction[];
}

/** Says why there is no live picture and what to do about it; null while the picture is shown. */
export function useStatusMessage(): StatusMessage | null {
  const {cameraLink, connection, permissions} = useServices();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectMonitorStatus);
  const {error, controlOnlyCause, reconnectAttempt, step} =
    useAppSelector(selectConnection);

  const {title, hint, settingsPage} =
    CONNECTION_ERROR_MESSAGES[error ?? controlOnlyCause ?? 'linkLost'];
  const settingsAction = settingsPage && {
    label: texts.openSettings,
    onPress: () => permissions.openSettings(settingsPage),
  };
  const showConnectScreen = (): void => dispatch(disconnectCamera());

  switch (status) {
    case 'live':
    case 'frozen':
      return null;
    case 'noCamera':
      return {
        icon: 'video-camera',
        title: texts.noCamera,
        hint: texts.noCameraHint,
        actions: [
          {
            label: texts.connect,
            variant: 'primary',
            onPress: showConnectScreen,
          },
        ],
      };
    case 'connecting':
      return {
        icon: 'sync',
        iconColor: 'accent',
        title: texts.connecting,
        hint: step === 'approval' ? texts.approvalHint : texts.connectingHint,
        actions: [{label: texts.cancel, onPress: showConnectScreen}],
      };
    case 'playback':
      return {
        icon: 'play-circle',
        title: texts.playback,
        hint: texts.playbackHint,
        actions: [
          {label: texts.exitPlayback, onPress: () => cameraLink.exitPlayback()},
        ],
      };
    case 'controlOnly':
      return {
        icon: 'eye-invisible',
        title: texts.controlOnly,
        hint,
        actions: [
          {label: texts.retryVideo, onPress: () => connection.retryVideo()},
          ...(settingsAction ? [settingsAction] : []),
        ],
      };
    case 'reconnecting':
      return {
        icon: 'sync',
        iconColor: 'accent',
        title: texts.formatReconnecting(
          reconnectAttempt,
          RECONNECT_DELAYS_MS.length,
        ),
        hint: texts.reconnectingHint,
        actions: [],
      };
    case 'failed':
      return {
        icon: 'disconnect',
        iconColor: 'error',
        title,
        hint,
        actions: [
          {
            label: texts.retry,
            variant: 'primary',
            onPress: () => connection.retryConnection(),
          },
          settingsAction ?? {
            label: texts.chooseCamera,
            onPress: showConnectScreen,
          },
        ],
      };
  }
}
