import type {Rect} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {GAP, SMALL_GAP, TOAST_HEIGHT} from './metrics';
import {
  computeOverlayLayout,
  computeStatusRect,
  excludeBannerRow,
} from './overlayLayout';
import {getBottom, insetRect} from './rects';
import {computeDockedScopes} from './scopeLayout';
import type {LayoutInput, OverlayLayout} from './types';

/** Holds the tallest banner and the toast. */
const MINIMUM_DOCK_HEIGHT = MINIMUM_TOUCH_SIZE + SMALL_GAP + TOAST_HEIGHT;

interface PortraitSpace {
  picture: Rect;
  /** The free area between the readouts and the rocker. */
  dock: Rect;
}

/** Keeps a wide picture as clear as the height of the dock allows. */
export function computePortraitOverlays(
  {picture, dock}: PortraitSpace,
  input: LayoutInput,
): OverlayLayout {
  const space = {area: insetRect(picture, GAP, SMALL_GAP), picture};
  if (dock.height < MINIMUM_DOCK_HEIGHT) {
    return computeOverlayLayout(space, input);
  }

  const pictureOverlays = computeOverlayLayout(space, {
    ...input,
    bannerHeight: 0,
    scopeKinds: [],
  });
  const scopeArea = excludeBannerRow(dock, input.bannerHeight);
  const scopes = computeDockedScopes(input.scopeKinds, scopeArea);
  const toastTop = Math.max(
    dock.y + MINIMUM_DOCK_HEIGHT - TOAST_HEIGHT,
    ...Object.values(scopes).map(scope => getBottom(scope) + SMALL_GAP),
  );
  const dockedToast = {...dock, y: toastTop, height: TOAST_HEIGHT};
  return {
    ...pictureOverlays,
    banner: {...dock, height: input.bannerHeight},
    scopes,
    toast:
      getBottom(dockedToast) <= getBottom(dock)
        ? dockedToast
        : pictureOverlays.toast,
    status: computeStatusRect(space),
  };
}
