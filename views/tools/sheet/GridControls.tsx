import type {FC} from 'react';

import {Row} from '../../../components/forms/Row';
import {SegmentedPicker} from '../../../components/forms/SegmentedPicker';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

export const GridControls: FC = () => {
  const grid = useMonitorSetting('grid');
  const type = useMonitorSetting('gridType');

  return (
    <>
      <SwitchRow label={messages.tools.grid} {...grid} />
      <Row label={messages.gridType} labelColor="textSecondary">
        <SegmentedPicker
          label={messages.gridTypeLabel}
          options={messages.gridTypes}
          {...type}
        />
      </Row>
    </>
  );
};
