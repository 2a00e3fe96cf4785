import type {Rect} from '../../../helpers/geometry';
import {MINIMUM_TOUCH_SIZE} from '../../../helpers/theme';
import {computeContentArea, GAP, SMALL_GAP} from './metrics';
import {getRight, moveEdges} from './rects';
import type {LayoutInput, TopBarLayout} from './types';

/** The distance between the centres of the round buttons. */
const BUTTON_PITCH = 46;

export function computeTopBarLayout(input: LayoutInput): TopBarLayout {
  const bar = {...computeContentArea(input), height: MINIMUM_TOUCH_SIZE};
  const computeButton = (indexFromRight: number): Rect => ({
    ...bar,
    x: getRight(bar) - MINIMUM_TOUCH_SIZE - indexFromRight * BUTTON_PITCH,
    width: MINIMUM_TOUCH_SIZE,
  });
  const padlock = computeButton(1);
  const tabButtons = input.isLandscape
    ? {settings: computeButton(2), presets: computeButton(3)}
    : null;
  return {
    toolsButton: computeButton(0),
    padlock,
    tabButtons,
    indicators: moveEdges(bar, {
      right: tabButtons ? tabButtons.presets.x - GAP : padlock.x - SMALL_GAP,
    }),
  };
}

/** The part of the content area under the top bar. */
export function computeBodyArea(input: LayoutInput): Rect {
  const content = computeContentArea(input);
  return moveEdges(content, {top: content.y + MINIMUM_TOUCH_SIZE + SMALL_GAP});
}
