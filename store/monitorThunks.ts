import type {PicturePoint} from '../camera/types';
import {setFocusCheckCenter} from './monitor';
import {selectMonitorSettings, updateMonitorSettings} from './monitorSettings';
import type {AppThunk} from './types';

/** Turns focus check on around `center`, or turns it off. */
export function toggleFocusCheck(center: PicturePoint): AppThunk {
  return (dispatch, getState) => {
    const {focusCheck} = selectMonitorSettings(getState());
    dispatch(setFocusCheckCenter(center));
    dispatch(updateMonitorSettings({focusCheck: !focusCheck}));
  };
}
