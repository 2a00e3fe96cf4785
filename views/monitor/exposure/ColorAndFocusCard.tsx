import type {FC} from 'react';
import {View} from 'react-native';

import {
  type FocusMode,
  WHITE_BALANCE_RANGE,
  type WhiteBalanceMode,
} from '../../../camera/types';
import {ListCard} from '../../../components/Card';
import type {PickerOption} from '../../../components/forms/SegmentedPicker';
import {ValueSlider} from '../../../components/forms/ValueSlider';
import {formatKelvin} from '../../../helpers/format';
import {useServices} from '../../../services/ServicesContext';
import {useCameraValue} from '../../../store/hooks';
import {messages} from '../messages';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';
import {OptionRow} from './OptionRow';

const KELVIN_STEP = 100;
const DAYLIGHT_KELVIN = 5600;

const labels = messages.exposure;
const WHITE_BALANCE_OPTIONS: PickerOption<WhiteBalanceMode>[] = [
  {value: 'auto', label: labels.auto},
  {value: 'custom', label: labels.custom},
];
const FOCUS_OPTIONS: PickerOption<FocusMode>[] = [
  {value: 'AF-S', label: 'AF-S'},
  {value: 'AF-C', label: 'AF-C'},
];

export const ColorAndFocusCard: FC = () => {
  const {control} = useServices();
  const whiteBalanceMode = useCameraValue('whiteBalanceMode');
  const whiteBalanceK = useCameraValue('whiteBalanceK');
  const focusMode = useCameraValue('focusMode');
  const canSetWhiteBalance = useIsFeatureAvailable('whiteBalance');
  const canSetFocusMode = useIsFeatureAvailable('focusMode');
  // Custom starts from the temperature that Auto has found, so that the picture does not jump.
  const customKelvin =
    Math.round((whiteBalanceK ?? DAYLIGHT_KELVIN) / KELVIN_STEP) * KELVIN_STEP;

  return (
    <ListCard isRaised>
      <View>
        <OptionRow
          label={labels.whiteBalance}
          options={WHITE_BALANCE_OPTIONS}
          value={whiteBalanceMode}
          disabled={!canSetWhiteBalance}
          onChange={mode =>
            control.setWhiteBalance(mode === 'auto' ? mode : customKelvin)
          }
        />
        <ValueSlider
          label={labels.colorTemperature}
          range={WHITE_BALANCE_RANGE}
          step={KELVIN_STEP}
          value={customKelvin}
          valueText={formatKelvin(whiteBalanceK)}
          disabled={!canSetWhiteBalance || whiteBalanceMode !== 'custom'}
          onChange={kelvin => control.setWhiteBalance(kelvin)}
        />
      </View>
      <OptionRow
        label={labels.focus}
        options={FOCUS_OPTIONS}
        value={focusMode}
        disabled={!canSetFocusMode}
        onChange={mode => control.setFocusMode(mode)}
      />
    </ListCard>
  );
};
