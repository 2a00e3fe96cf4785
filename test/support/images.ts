import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {
  drawOffscreen,
  makeOffscreenSurface,
} from '@shopify/react-native-skia/lib/module/headless';
import {act} from 'react';

import {createImage} from '../../scopes/pipeline/publishBitmap';
import {createFrame} from './bitmaps';

// Jest resolves the headless renderer's native files, which would install the native module.
jest.mock('@shopify/react-native-skia/lib/module/skia/NativeSetup', () => ({}));

export function readBitmap(image) {
  const size = {width: image.width(), height: image.height()};
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  return {format: 'rgba', ...size, pixels};
}

export const decodeBitmap = (encodedBytes: Uint8Array) =>
  readBitmap(
    Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedBytes)),
  );

export const createFrameImage = (getPixelColor, size?) =>
  createImage(createFrame(getPixelColor, size));

/** Draws the children of a Skia canvas with the real renderer and shaders. */
export async function drawToBitmap(element, {width, height}) {
  const surface = makeOffscreenSurface(width, height);
  let snapshot;
  await act(async () => {
    snapshot = drawOffscreen(surface, element);
  });
  const bitmap = readBitmap(await snapshot);
  surface.dispose();
  return bitmap;
}
