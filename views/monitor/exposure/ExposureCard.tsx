import type {FC} from 'react';

import type {ExposureMode, IsoSetting} from '../../../camera/types';
import {ListCard} from '../../../components/Card';
import type {PickerOption} from '../../../components/forms/SegmentedPicker';
import {useServices} from '../../../services/ServicesContext';
import {useCameraValue} from '../../../store/hooks';
import {messages} from '../messages';
import {useIsFeatureAvailable} from '../useIsFeatureAvailable';
import {OptionRow} from './OptionRow';

const labels = messages.exposure;
const MODE_OPTIONS: PickerOption<ExposureMode>[] = [
  {value: 'auto', label: labels.modes.auto},
  {value: 'manual', label: labels.modes.manual},
];

/** In Auto, ISO and shutter are disabled and show what the camera has chosen. */
export const ExposureCard: FC = () => {
  const {control} = useServices();
  const exposureMode = useCameraValue('exposureMode');
  const isAuto = exposureMode === 'auto';
  const iso = useCameraValue(isAuto ? 'iso' : 'isoSetting');
  const shutter = useCameraValue(isAuto ? 'shutter' : 'shutterSetting');
  const isoOptions = useCameraValue('isoOptions');
  const shutterOptions = useCameraValue('shutterOptions');
  const canSetMode = useIsFeatureAvailable('exposureMode');
  const canSetIso = useIsFeatureAvailable('iso');
  const canSetShutter = useIsFeatureAvailable('shutter');

  return (
    <ListCard isRaised>
      <OptionRow
        label={labels.mode}
        options={MODE_OPTIONS}
        value={exposureMode}
        disabled={!canSetMode}
        onChange={mode => control.setExposureMode(mode)}
      />
      <OptionRow<IsoSetting>
        label={labels.iso}
        options={[
          {value: 'auto', label: labels.auto},
          ...isoOptions.map(value => ({value, label: `${value}`})),
        ]}
        value={iso}
        disabled={isAuto || !canSetIso}
        onChange={value => control.setIso(value)}
      />
      <OptionRow
        label={labels.shutter}
        options={shutterOptions.map(value => ({value, label: value}))}
        value={shutter}
        disabled={isAuto || !canSetShutter}
        onChange={value => control.setShutter(value)}
      />
    </ListCard>
  );
};
