import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../../../helpers/theme';
import {AppText} from '../../../components/AppText';
import {ValueSlider} from '../../../components/forms/ValueSlider';
import {Icon} from '../../../components/Icon';
import {useCameraValue} from '../../../store/hooks';
import {ZEBRA_IRE_RANGE} from '../../../store/monitorSettings';
import {messages} from '../messages';
import {ToolSwitch} from './ToolSwitch';
import {useMonitorSetting} from './useMonitorSetting';

const LOG_CLIP_IRE = 87;

export const ZebraControls: FC = () => {
  const zebra = useMonitorSetting('zebra');
  const threshold = useMonitorSetting('zebraIre');
  const falseColor = useMonitorSetting('falseColor');
  const colorMode = useCameraValue('colorMode');
  const isReplaced = zebra.value && falseColor.value;

  return (
    <>
      <ToolSwitch
        tool="zebra"
        description={isReplaced ? messages.zebraReplaced : undefined}
      />
      <ValueSlider
        label={messages.zebraThreshold}
        range={ZEBRA_IRE_RANGE}
        step={1}
        valueText={messages.formatIre(threshold.value)}
        {...threshold}
      />
      {colorMode?.startsWith('D-Log') && threshold.value > LOG_CLIP_IRE && (
        <View style={styles.note}>
          <Icon name="info-circle" size={16} color="info" />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.noteText}>
            {messages.formatLogNote(colorMode, LOG_CLIP_IRE)}
          </AppText>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: 12,
  },
  noteText: {flex: 1},
});
