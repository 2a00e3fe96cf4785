import {useState} from 'react';
import {type LayoutChangeEvent, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shallowEqual} from 'react-redux';

import {useIsLandscape} from '../../../components/useIsLandscape';
import type {Size} from '../../../helpers/geometry';
import {SCOPE_KINDS, type ScopeKind} from '../../../scopes/ScopeWorker';
import {useAppSelector} from '../../../store/hooks';
import {selectIsCleanView, selectOpenSheet} from '../../../store/monitor';
import {selectMonitorSettings} from '../../../store/monitorSettings';
import type {RootState} from '../../../store/rootReducer';
import {selectPictureSize} from '../../../store/video';
import {selectIsPictureShown} from '../status/monitorStatus';
import {computeMonitorLayout} from './monitorLayout';
import type {LayoutInput, MonitorLayout} from './types';

function selectLayoutMode(state: RootState): LayoutInput['mode'] {
  if (selectIsCleanView(state)) {
    return 'cleanView';
  }
  return selectOpenSheet(state) === null ? 'controls' : 'sheet';
}

const selectAreAidsShown = (state: RootState): boolean =>
  selectIsPictureShown(state) && !selectIsCleanView(state);

export const selectHasLegend = (state: RootState): boolean =>
  selectAreAidsShown(state) && selectMonitorSettings(state).falseColor;

const selectShownScopes = (state: RootState): ScopeKind[] =>
  SCOPE_KINDS.filter(
    kind => selectAreAidsShown(state) && selectMonitorSettings(state)[kind],
  );

interface MeasuredLayout {
  layout: MonitorLayout;
  /** For the screen's root view. Until it is called, the layout assumes the window's size. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useMonitorLayout(bannerHeight: number): MeasuredLayout {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const {width, height} = measuredSize ?? windowSize;
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const mode = useAppSelector(selectLayoutMode);
  const pictureSize = useAppSelector(selectPictureSize);
  const hasLegend = useAppSelector(selectHasLegend);
  const scopeKinds = useAppSelector(selectShownScopes, shallowEqual);

  const layout = computeMonitorLayout({
    screenSize: {width, height},
    insets,
    isLandscape,
    mode,
    pictureSize,
    bannerHeight,
    hasLegend,
    scopeKinds,
  });
  return {layout, onLayout: event => setMeasuredSize(event.nativeEvent.layout)};
}
