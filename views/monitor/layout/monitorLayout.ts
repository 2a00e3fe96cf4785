import {computeLandscapeLayout} from './landscapeLayout';
import {computeContentArea, GAP} from './metrics';
import {computeOverlayLayout} from './overlayLayout';
import {computePortraitLayout} from './portraitLayout';
import {getBottom, moveEdges} from './rects';
import {computeBottomSheetLayout, computeSideSheetLayout} from './sheetLayout';
import {computeTopBarLayout} from './topBarLayout';
import type {LayoutInput, MonitorLayout} from './types';

function computeCleanViewLayout(input: LayoutInput): MonitorLayout {
  const liveView = {x: 0, y: 0, ...input.screenSize};
  const restoreButton = computeTopBarLayout(input).toolsButton;
  const area = moveEdges(
    computeContentArea(input),
    input.isLandscape
      ? {right: restoreButton.x - GAP}
      : {top: getBottom(restoreButton) + GAP},
  );
  return {
    liveView,
    restoreButton,
    overlays: computeOverlayLayout({area, picture: liveView}, input),
  };
}

/** No control's rectangle depends on the banner, the legend or the scopes. */
export function computeMonitorLayout(input: LayoutInput): MonitorLayout {
  switch (input.mode) {
    case 'controls':
      return input.isLandscape
        ? computeLandscapeLayout(input)
        : computePortraitLayout(input);
    case 'sheet':
      return input.isLandscape
        ? computeSideSheetLayout(input)
        : computeBottomSheetLayout(input);
    case 'cleanView':
      return computeCleanViewLayout(input);
  }
}
