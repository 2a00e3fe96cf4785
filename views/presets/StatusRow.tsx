import type {FC} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {ToastBar} from '../../components/ToastBar';
import {colors, MINIMUM_TOUCH_SIZE, radii} from '../../helpers/theme';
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
  return (
    <View style={[styles.row, style]}>
      <Icon name="disconnect" size={18} color="textSecondary" />
      <AppText variant="label" maxFontSizeMultiplier={1.15} style={styles.text}>
        {isDisconnected ? messages.noCamera : messages.noControl}
      </AppText>
      {isDisconnected && (
        <Button
          isCompact
          variant="emphasized"
          label={messages.connect}
          onPress={() => navigator.showRoot('Connect')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingLeft: 12,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
  text: {flex: 1, paddingHorizontal: 8},
});
