import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../components/Card';
import {LinkRow} from '../../components/forms/LinkRow';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import {SCOPE_KINDS} from '../../scopes/ScopeWorker';
import {useAppDispatch} from '../../store/hooks';
import {setCleanView} from '../../store/monitor';
import {FOCUS_CHECK_MAGNIFICATION} from '../monitor/live-view/pictureTransform';
import {messages} from './messages';
import {PickerRow} from './sheet/PickerRow';
import {ScopeTile} from './sheet/ScopeTile';
import {ToolSwitch} from './sheet/ToolSwitch';
import {ZebraControls} from './sheet/ZebraControls';

export const ToolsSheet: FC<{onClose: () => void}> = ({onClose}) => {
  const dispatch = useAppDispatch();

  const enterCleanView = (): void => {
    dispatch(setCleanView(true));
    onClose();
  };

  return (
    <Sheet title={messages.title} onClose={onClose}>
      <Section title={messages.sections.scopes}>
        <View style={styles.tiles}>
          {SCOPE_KINDS.map(kind => (
            <ScopeTile key={kind} kind={kind} />
          ))}
        </View>
      </Section>
      <Section title={messages.sections.exposure}>
        <ListCard isRaised>
          <ToolSwitch tool="falseColor" />
          <ZebraControls />
        </ListCard>
      </Section>
      <Section title={messages.sections.focus}>
        <ListCard isRaised>
          <View>
            <ToolSwitch tool="peaking" />
            <PickerRow field="peakingColor" />
            <PickerRow field="peakingLevel" />
          </View>
          <ToolSwitch
            tool="focusCheck"
            description={messages.formatFocusCheckHint(
              FOCUS_CHECK_MAGNIFICATION,
            )}
          />
        </ListCard>
      </Section>
      <Section title={messages.sections.framing}>
        <ListCard isRaised>
          <View>
            <ToolSwitch tool="grid" />
            <PickerRow field="gridType" />
          </View>
          <LinkRow
            label={messages.cleanView}
            description={messages.cleanViewHint}
            onPress={enterCleanView}
          />
        </ListCard>
      </Section>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
