import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card, ListCard} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {PickerRow} from '../../components/forms/PickerRow';
import {SwitchRow} from '../../components/forms/SwitchRow';
import {Section} from '../../components/Section';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  RECALL_SECONDS_OPTIONS,
  selectPresetSettings,
  updatePresetSettings,
} from '../../store/presetSettings';
import {messages} from './messages';

const EXTRA_TOGGLES = [
  {field: 'includeEv', label: messages.ev},
  {field: 'includeIso', label: messages.iso},
  {field: 'includeWb', label: messages.whiteBalance},
  {field: 'includeShutter', label: messages.shutter},
  {field: 'includeAf', label: messages.autofocus},
] as const;

const RECALL_TIME_OPTIONS = RECALL_SECONDS_OPTIONS.map(value => ({
  value,
  label: messages.formatRecallTime(value),
}));

export const PresetSettingsForm: FC = () => {
  const settings = useAppSelector(selectPresetSettings);
  const dispatch = useAppDispatch();
  return (
    <Columns>
      <Section title={messages.presetSettings}>
        <ListCard>
          {EXTRA_TOGGLES.map(({field, label}) => (
            <SwitchRow
              key={field}
              label={label}
              value={settings[field]}
              onChange={value =>
                dispatch(updatePresetSettings({[field]: value}))
              }
            />
          ))}
        </ListCard>
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {messages.extrasHint}
        </AppText>
      </Section>
      <Section title={messages.movement}>
        <Card>
          <PickerRow
            label={messages.recallTime}
            options={RECALL_TIME_OPTIONS}
            value={settings.recallSeconds}
            onChange={recallSeconds =>
              dispatch(updatePresetSettings({recallSeconds}))
            }
          />
        </Card>
        <AppText variant="secondary" color="textSecondary" style={styles.hint}>
          {messages.recallTimeHint}
        </AppText>
      </Section>
    </Columns>
  );
};

const styles = StyleSheet.create({hint: {paddingHorizontal: 4}});
