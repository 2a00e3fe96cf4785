import type {Rect, Size} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {createRect} from './rects';
import type {LayoutInput} from './types';

export const GAP = 8;
export const SMALL_GAP = 4;
export const EDGE_MARGIN = 12;

export const WIDE_PICTURE: Size = {width: 16, height: 9};
export const READOUT_HEIGHT = 48;
export const EV_BUTTON_SIZE = 48;
export const TOAST_HEIGHT = MINIMUM_TOUCH_SIZE;
export const BADGE_HEIGHT = 24;
export const LEGEND_SIZE: Size = {width: 290, height: 28};

/** The part of the screen that controls may use: the safe area less the margins. */
export function computeContentArea({screenSize, insets}: LayoutInput): Rect {
  return createRect({
    left: Math.max(insets.left + GAP, EDGE_MARGIN),
    top: Math.max(insets.top + SMALL_GAP, GAP),
    right: screenSize.width - Math.max(insets.right + GAP, EDGE_MARGIN),
    bottom: screenSize.height - insets.bottom,
  });
}
