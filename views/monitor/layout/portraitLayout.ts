import type {Rect, Size} from '../../../helpers/geometry';
import {
  COMPACT_ARC,
  computeArcLayout,
  getArcHeight,
  LARGE_ARC,
} from './arcLayout';
import {EV_BUTTON_SIZE, GAP, READOUT_HEIGHT, WIDE_PICTURE} from './metrics';
import {computeOverlayLayout} from './overlayLayout';
import {computePortraitOverlays} from './portraitOverlays';
import {createRect, getBottom, getRight, moveEdges} from './rects';
import {computeBodyArea, computeTopBarLayout} from './topBarLayout';
import type {
  ArcLayout,
  ControlLayout,
  LayoutInput,
  MonitorLayout,
} from './types';

const POSE_COLUMN_WIDTH = 80;
const READOUT_ROW_SPACE = GAP + READOUT_HEIGHT + GAP;

export function isWidePicture(pictureSize: Size | null): boolean {
  const {width, height} = pictureSize ?? WIDE_PICTURE;
  return width > height;
}

/** The full width under the top bar, as high as `pictureSize` needs but ending by `maximumBottom`. */
export function computePortraitLiveView(
  input: LayoutInput,
  pictureSize: Size,
  maximumBottom: number,
): Rect {
  const {width} = input.screenSize;
  const top = computeBodyArea(input).y;
  const height = (width * pictureSize.height) / pictureSize.width;
  return createRect({
    left: 0,
    top,
    right: width,
    bottom: Math.min(top + height, maximumBottom),
  });
}

function computeArc(input: LayoutInput, content: Rect): ArcLayout {
  const picture = computePortraitLiveView(input, WIDE_PICTURE, Infinity);
  const freeHeight =
    getBottom(content) - getBottom(picture) - READOUT_ROW_SPACE;
  const hasSpace = freeHeight >= getArcHeight(LARGE_ARC);
  return computeArcLayout(content, hasSpace ? LARGE_ARC : COMPACT_ARC);
}

function computeControls(readoutRow: Rect, arc: ArcLayout): ControlLayout {
  const evButton = moveEdges(readoutRow, {
    left: getRight(readoutRow) - EV_BUTTON_SIZE,
  });
  return {
    arc,
    evButton,
    exposureReadouts: moveEdges(readoutRow, {right: evButton.x - GAP}),
    poseColumn: createRect({
      left: readoutRow.x,
      top: arc.storeButtons.C.y,
      right: Math.min(readoutRow.x + POSE_COLUMN_WIDTH, arc.storeButtons.A.x),
      bottom: getBottom(arc.joystick),
    }),
  };
}

/** A wide picture is above the controls. A square or tall one extends behind them. */
export function computePortraitLayout(input: LayoutInput): MonitorLayout {
  const content = computeBodyArea(input);
  const arc = computeArc(input, content);
  const pictureSize = input.pictureSize ?? WIDE_PICTURE;
  const isWide = isWidePicture(pictureSize);
  const liveView = isWide
    ? computePortraitLiveView(
        input,
        WIDE_PICTURE,
        arc.rocker.y - READOUT_ROW_SPACE,
      )
    : computePortraitLiveView(input, pictureSize, getBottom(content));
  const readoutRow = {
    ...content,
    y: Math.floor(isWide ? getBottom(liveView) : liveView.y) + GAP,
    height: READOUT_HEIGHT,
  };
  const freeArea = moveEdges(content, {
    top: getBottom(readoutRow) + GAP,
    bottom: arc.rocker.y - GAP,
  });
  return {
    liveView,
    topBar: computeTopBarLayout(input),
    controls: computeControls(readoutRow, arc),
    overlays: isWide
      ? computePortraitOverlays({picture: liveView, dock: freeArea}, input)
      : computeOverlayLayout({area: freeArea, picture: liveView}, input),
  };
}
