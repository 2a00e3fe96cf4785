import {useAppSelector} from '../../../store/hooks';
import {selectIsTouchLocked} from '../../../store/monitor';
import {selectArePresetsLocked} from '../../../store/presetSettings';

/** The slots look the same under Preset Lock and under the touch lock. */
export function useAreSlotsLocked(): boolean {
  return useAppSelector(
    state => selectArePresetsLocked(state) || selectIsTouchLocked(state),
  );
}
