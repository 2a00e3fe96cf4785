import type {FC} from 'react';

import {ListCard} from '../../components/Card';
import {PickerRow} from '../../components/forms/PickerRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Section} from '../../components/Section';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectSettings, updateSettings} from '../../store/settings';
import {messages} from './messages';

const ORIENTATION_OPTIONS = [
  {value: 'auto', label: messages.auto},
  {value: 'portrait', label: messages.portrait},
  {value: 'landscape', label: messages.landscape},
] as const;

export const DisplaySection: FC = () => {
  const settings = useAppSelector(selectSettings);
  const dispatch = useAppDispatch();
  return (
    <Section title={messages.display}>
      <ListCard>
        <PickerRow
          label={messages.orientation}
          options={ORIENTATION_OPTIONS}
          value={settings.orientation}
          onChange={orientation => dispatch(updateSettings({orientation}))}
        />
        <SwitchRow
          label={messages.keepAwake}
          description={messages.keepAwakeDescription}
          value={settings.keepAwake}
          onChange={keepAwake => dispatch(updateSettings({keepAwake}))}
        />
      </ListCard>
    </Section>
  );
};
