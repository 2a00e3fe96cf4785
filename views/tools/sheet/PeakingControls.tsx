import type {FC} from 'react';

import {Row} from '../../../components/forms/Row';
import {SegmentedPicker} from '../../../components/forms/SegmentedPicker';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

export const PeakingControls: FC = () => {
  const peaking = useMonitorSetting('peaking');
  const color = useMonitorSetting('peakingColor');
  const level = useMonitorSetting('peakingLevel');

  return (
    <>
      <SwitchRow label={messages.tools.peaking} {...peaking} />
      <Row label={messages.peakingColor} labelColor="textSecondary">
        <SegmentedPicker
          label={messages.peakingColorLabel}
          options={messages.peakingColors}
          {...color}
        />
      </Row>
      <Row label={messages.peakingLevel} labelColor="textSecondary">
        <SegmentedPicker
          label={messages.peakingLevelLabel}
          options={messages.peakingLevels}
          {...level}
        />
      </Row>
    </>
  );
};
