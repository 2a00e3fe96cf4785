import type {Rect} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {GAP, SMALL_GAP, TOAST_HEIGHT} from './metrics';
import {computeOverlayLayout, excludeBannerRow} from './overlayLayout';
import {insetRect} from './rects';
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
  const banner = {...dock, height: input.bannerHeight};
  const scopeArea = excludeBannerRow(dock, input.bannerHeight);
  const dockedToast = {
    ...dock,
    y: dock.y + MINIMUM_DOCK_HEIGHT - TOAST_HEIGHT,
    height: TOAST_HEIGHT,
  };
  return {
    ...pictureOverlays,
    banner,
    scopes: computeDockedScopes(input.scopeKinds, scopeArea),
    toast: input.scopeKinds.length > 0 ? pictureOverlays.toast : dockedToast,
    status: space.area,
  };
}
