import type {FC} from 'react';
import {View} from 'react-native';

import {ListCard} from '../../components/Card';
import {LinkRow} from '../../components/forms/LinkRow';
import {Section} from '../../components/Section';
import {Sheet} from '../../components/Sheet';
import {useAppDispatch} from '../../store/hooks';
import {setCleanView} from '../../store/monitor';
import {FOCUS_CHECK_MAGNIFICATION} from '../monitor/live-view/pictureTransform';
import {messages} from './messages';
import {ScopeSwitches} from './sheet/ScopeSwitches';
import {ToolPicker} from './sheet/ToolPicker';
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
        <ScopeSwitches />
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
            <ToolPicker field="peakingColor" />
            <ToolPicker field="peakingLevel" />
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
            <ToolPicker field="gridType" />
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
