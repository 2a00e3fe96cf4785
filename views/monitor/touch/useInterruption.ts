import {useEffect, useLayoutEffect} from 'react';

import {useIsLandscape} from '../../../components/useIsLandscape';
import {useServices} from '../../../services/ServicesContext';
import {useAppSelector} from '../../../store/hooks';
import {selectIsTouchLocked} from '../../../store/monitor';
import {selectVisibleScreen} from '../../../store/visibleScreen';

/**
 * Calls `endInput` whenever input in progress must end although the user has not released it: on
 * touch lock, rotation, a tab change, leaving the foreground, a change of `disabled`, and unmount.
 * `endInput` must keep its identity between renders.
 */
export function useInterruption(endInput: () => void, disabled: boolean): void {
  const {lifecycle} = useServices();
  const isLandscape = useIsLandscape();
  const isTouchLocked = useAppSelector(selectIsTouchLocked);
  const visibleScreen = useAppSelector(selectVisibleScreen);

  useLayoutEffect(
    () => endInput,
    [endInput, disabled, isLandscape, isTouchLocked, visibleScreen],
  );
  useEffect(
    () => lifecycle.subscribeToVisibility(endInput),
    [lifecycle, endInput],
  );
}
