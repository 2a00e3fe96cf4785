import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {Readout} from '../../../components/Readout';
import {Touchable} from '../../../components/Touchable';
import {formatKelvin, MISSING_VALUE} from '../../../helpers/format';
import type {Rect} from '../../../helpers/geometry';
import {radii} from '../../../helpers/theme';
import {selectIsControlAvailable} from '../../../store/connection';
import {
  useAppDispatch,
  useAppSelector,
  useCameraValue,
} from '../../../store/hooks';
import {openPanel} from '../../../store/monitor';
import {getRectStyle} from '../layout/getRectStyle';
import {messages} from '../messages';
import {overlayStyles} from '../overlayStyles';

const labels = messages.exposure;

/** Opens the exposure sheet. */
export const ExposureReadouts: FC<{rect: Rect}> = ({rect}) => {
  const dispatch = useAppDispatch();
  const isControlAvailable = useAppSelector(selectIsControlAvailable);
  const exposureMode = useCameraValue('exposureMode');
  const iso = useCameraValue('iso');
  const shutter = useCameraValue('shutter');
  const whiteBalanceK = useCameraValue('whiteBalanceK');
  const isAutoWhiteBalance = useCameraValue('whiteBalanceMode') === 'auto';
  const focusMode = useCameraValue('focusMode');

  const readouts = [
    {label: labels.mode, value: exposureMode && labels.modes[exposureMode]},
    {label: labels.iso, value: iso},
    {label: labels.shutter, value: shutter},
    {
      label: labels.whiteBalance,
      value:
        isAutoWhiteBalance && whiteBalanceK === null
          ? labels.auto
          : formatKelvin(whiteBalanceK),
    },
    {label: labels.focus, value: focusMode},
  ].map(({label, value}) => ({label, value: `${value ?? MISSING_VALUE}`}));

  return (
    <Touchable
      aria-label={labels.title}
      aria-valuetext={readouts
        .map(({label, value}) => `${label} ${value}`)
        .join(', ')}
      disabled={!isControlAvailable}
      onPress={() => dispatch(openPanel('exposure'))}
      style={[getRectStyle(rect), overlayStyles.surface, styles.row]}>
      {readouts.map(readout => (
        <Readout key={readout.label} {...readout} />
      ))}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingHorizontal: 4,
    borderRadius: radii.button,
  },
});
