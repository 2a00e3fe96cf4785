import type {FC} from 'react';

import {ListCard} from '../../components/Card';
import {PickerRow} from '../../components/forms/PickerRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Section} from '../../components/Section';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';

const SPEED_CURVE_OPTIONS = [
  {value: 'linear', label: messages.linear},
  {value: 'expo', label: messages.exponential},
] as const;

export const PanTiltSection: FC = () => {
  const settings = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  return (
    <Section title={messages.panAndTilt}>
      <ListCard>
        <PickerRow
          label={messages.speedCurve}
          options={SPEED_CURVE_OPTIONS}
          value={settings.speedCurve}
          onChange={speedCurve => dispatch(updateSettings({speedCurve}))}
        />
        <SwitchRow
          label={messages.invertPan}
          value={settings.invertPan}
          onChange={invertPan => dispatch(updateSettings({invertPan}))}
        />
        <SwitchRow
          label={messages.invertTilt}
          value={settings.invertTilt}
          onChange={invertTilt => dispatch(updateSettings({invertTilt}))}
        />
      </ListCard>
    </Section>
  );
};
