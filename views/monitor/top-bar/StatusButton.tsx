import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {type ColorRole, colors} from '../../../helpers/theme';
import {
  selectCurrentCamera,
  selectIsControlAvailable,
} from '../../../store/connection';
import {disconnectCamera} from '../../../store/connectionThunks';
import {
  useAppDispatch,
  useAppSelector,
  useCameraValue,
} from '../../../store/hooks';
import {togglePanel} from '../../../store/monitor';
import {ControlText} from '../ControlText';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';
import {type MonitorStatus, selectMonitorStatus} from '../status/monitorStatus';
import {BatteryGauge, isBatteryLow} from './BatteryGauge';

const texts = messages.topBar;
const STATUS_COLORS: Record<MonitorStatus, ColorRole> = {
  noCamera: 'textDisabled',
  connecting: 'accent',
  live: 'success',
  frozen: 'accent',
  playback: 'accent',
  controlOnly: 'accent',
  reconnecting: 'accent',
  failed: 'error',
};

function describeBattery(batteryPct: number): string {
  return isBatteryLow(batteryPct)
    ? texts.formatLowBattery(batteryPct)
    : texts.formatBattery(batteryPct);
}

/** Connection state, battery and temperature warning. Opens the camera's details. */
export const StatusButton: FC<{showsModel: boolean}> = ({showsModel}) => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectMonitorStatus);
  const camera = useAppSelector(selectCurrentCamera);
  const isReporting = useAppSelector(selectIsControlAvailable);
  const batteryPct = useCameraValue('batteryPct');
  const overheat = useCameraValue('overheat');

  const hasBattery = isReporting && batteryPct !== null;
  const statusText = texts.statuses[status];
  const valueText = [
    statusText,
    hasBattery && describeBattery(batteryPct),
    overheat && texts.overheat,
  ];
  const openDetails = (): void => {
    if (status === 'noCamera') {
      dispatch(disconnectCamera());
    } else {
      dispatch(togglePanel('details'));
    }
  };

  return (
    <Touchable
      aria-label={messages.details.title}
      aria-valuetext={valueText.filter(Boolean).join(', ')}
      onPress={openDetails}
      style={[overlayStyles.round, styles.button]}>
      <View style={[overlayStyles.surface, overlayStyles.pill]}>
        <View
          style={[styles.dot, {backgroundColor: colors[STATUS_COLORS[status]]}]}
        />
        <ControlText style={styles.status}>
          {showsModel && status === 'live' ? camera?.model : statusText}
        </ControlText>
        {hasBattery && <BatteryGauge batteryPct={batteryPct} />}
        {overheat && <Icon name="fire" size={14} color="error" />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {maxWidth: '100%', justifyContent: 'center'},
  dot: {width: 8, height: 8, borderRadius: 4},
  status: {flexShrink: 0},
});
