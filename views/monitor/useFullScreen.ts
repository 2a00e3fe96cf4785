import {useEffect} from 'react';

import {useIsLandscape} from '../../components/useIsLandscape';
import {useServices} from '../../services/ServicesContext';
import {useAppSelector} from '../../store/hooks';
import {selectIsCleanView} from '../../store/monitor';
import {selectVisibleScreen} from '../../store/visibleScreen';

/** Hides the tab bar and the status bar in landscape and in clean view. */
export function useFullScreen(): void {
  const {navigator} = useServices();
  const isLandscape = useIsLandscape();
  const isCleanView = useAppSelector(selectIsCleanView);
  // iOS would also hide the tab bar under another tab, which leaves no way back.
  const isVisible = useAppSelector(selectVisibleScreen) === 'Monitor';
  const isFullScreen = isVisible && (isLandscape || isCleanView);

  useEffect(
    () => navigator.setMonitorFullScreen(isFullScreen),
    [navigator, isFullScreen],
  );
}
