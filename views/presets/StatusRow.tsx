import type {FC} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {NoticeBar} from '../../components/NoticeBar';
import {ToastBar} from '../../components/ToastBar';
import {useServices} from '../../services/ServicesContext';
import {selectConnection} from '../../store/connection';
import {useAppSelector} from '../../store/hooks';
import {selectToast} from '../../store/toast';
import {messages} from './messages';

/** Shows the toast or, without one, the reason why Recall is disabled. */
export const StatusRow: FC<{style: StyleProp<ViewStyle>}> = ({style}) => {
  const {navigator} = useServices();
  const hasToast = useAppSelector(state => selectToast(state) !== null);
  const {camera, status, isControlAvailable} = useAppSelector(selectConnection);
  if (hasToast || isControlAvailable) {
    return <ToastBar style={style} />;
  }
  const isDisconnected = camera === null || status === 'failed';
  const connectAction = {
    label: messages.connect,
    onPress: (): void => navigator.showRoot('Connect'),
  };
  return (
    <View style={style}>
      <NoticeBar
        icon={{name: 'disconnect', color: 'textSecondary'}}
        text={isDisconnected ? messages.noCamera : messages.noControl}
        action={isDisconnected ? connectAction : undefined}
      />
    </View>
  );
};
