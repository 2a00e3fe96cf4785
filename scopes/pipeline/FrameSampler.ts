import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import {makeMutable, type SharedValue} from 'react-native-reanimated';
import {runOnUIAsync, scheduleOnUI} from 'react-native-worklets';

import type {Bitmap} from '../ScopeWorker';

const LONG_SIDE = 256;
const SHORT_SIDE = 144;

function readDownscaledFrame(
  frame: SharedValue<SkImage | null>,
  surface: SharedValue<SkSurface | null>,
): Bitmap | null {
  'worklet';
  const image = frame.value;
  if (image === null) {
    return null;
  }
  surface.value ??= Skia.Surface.MakeOffscreen(LONG_SIDE, LONG_SIDE);
  if (surface.value === null) {
    return null;
  }
  const size =
    image.height() > image.width()
      ? {width: SHORT_SIDE, height: LONG_SIDE}
      : {width: LONG_SIDE, height: SHORT_SIDE};
  const canvas = surface.value.getCanvas();
  // Averaging would report levels that are not in the picture, and hide clipping in fine detail.
  canvas.drawImageRectOptions(
    image,
    {x: 0, y: 0, width: image.width(), height: image.height()},
    {x: 0, y: 0, ...size},
    FilterMode.Nearest,
    MipmapMode.None,
  );
  // The colour type is explicit because iOS surfaces are BGRA.
  const pixels = canvas.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  return (
    pixels && {format: 'rgba', ...size, pixels: new Uint8Array(pixels.buffer)}
  );
}

function disposeSurface(surface: SharedValue<SkSurface | null>): void {
  'worklet';
  surface.value?.dispose();
  surface.value = null;
}

/** Copies the picture to memory at 256×144. Works on the UI runtime, whose GPU context owns `frame`. */
export class FrameSampler {
  private readonly surface = makeMutable<SkSurface | null>(null);

  constructor(private readonly frame: SharedValue<SkImage | null>) {}

  /** Resolves to null when there is no picture or the GPU cannot read it. */
  sampleFrame(): Promise<Bitmap | null> {
    return runOnUIAsync(readDownscaledFrame, this.frame, this.surface);
  }

  /** The next `sampleFrame` allocates a new surface. */
  releaseSurface(): void {
    scheduleOnUI(disposeSurface, this.surface);
  }
}
