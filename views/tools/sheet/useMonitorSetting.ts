import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {
  type MonitorSettings,
  selectMonitorSettings,
  updateMonitorSettings,
} from '../../../store/monitorSettings';

interface SettingBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Returns the props that bind a form control to one setting. */
export function useMonitorSetting<Field extends keyof MonitorSettings>(
  field: Field,
): SettingBinding<MonitorSettings[Field]> {
  const dispatch = useAppDispatch();
  return {
    value: useAppSelector(state => selectMonitorSettings(state)[field]),
    onChange: value => dispatch(updateMonitorSettings({[field]: value})),
  };
}
