import type {FC} from 'react';

import {SwitchRow} from '../../../components/forms/SwitchRow';
import type {MonitorTool} from '../../../store/monitorSettings';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

interface ToolSwitchProps {
  tool: MonitorTool;
  description?: string;
}

export const ToolSwitch: FC<ToolSwitchProps> = ({tool, description}) => {
  const setting = useMonitorSetting(tool);

  return (
    <SwitchRow
      label={messages.tools[tool]}
      description={description}
      {...setting}
    />
  );
};
