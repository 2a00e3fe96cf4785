import type {FC} from 'react';

import {PickerRow} from '../../../components/forms/PickerRow';
import {messages} from '../messages';
import {useMonitorSetting} from './useMonitorSetting';

/** An option of the tool whose switch is above it. */
export const ToolPicker: FC<{field: keyof typeof messages.pickers}> = ({
  field,
}) => {
  const setting = useMonitorSetting(field);

  return (
    <PickerRow
      labelColor="textSecondary"
      {...messages.pickers[field]}
      {...setting}
    />
  );
};
