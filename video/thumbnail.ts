import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';
import {runOnUIAsync} from 'react-native-worklets';

import {fitRect} from '../helpers/geometry';

const THUMBNAIL_BOUNDS = {x: 0, y: 0, width: 480, height: 480};
const JPEG_QUALITY = 75;

/** A GPU image can be read only on the runtime that created it. */
function copyFrameToMemory(frame: SharedValue<SkImage | null>): SkImage | null {
  'worklet';
  return frame.value?.makeNonTextureImage() ?? null;
}

/** Returns a JPEG data URI, or null when Skia cannot allocate a surface. */
export function encodeThumbnail(
  image: SkImage,
  isMirrored: boolean,
): string | null {
  const source = {x: 0, y: 0, width: image.width(), height: image.height()};
  const fitted = fitRect(source, THUMBNAIL_BOUNDS);
  const target = {
    x: 0,
    y: 0,
    width: Math.round(fitted.width),
    height: Math.round(fitted.height),
  };
  const surface = Skia.Surface.Make(target.width, target.height);
  if (surface === null) {
    return null;
  }
  const canvas = surface.getCanvas();
  if (isMirrored) {
    canvas.translate(target.width, 0);
    canvas.scale(-1, 1);
  }
  canvas.drawImageRectOptions(
    image,
    source,
    target,
    FilterMode.Linear,
    MipmapMode.Linear,
  );
  const snapshot = surface.makeImageSnapshot();
  const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
  snapshot.dispose();
  surface.dispose();
  return `data:image/jpeg;base64,${base64}`;
}

/** Returns a JPEG data URI of the current frame, or null when there is none. */
export async function createThumbnail(
  frame: SharedValue<SkImage | null>,
  isMirrored: boolean,
): Promise<string | null> {
  const image = await runOnUIAsync(copyFrameToMemory, frame);
  if (image === null) {
    return null;
  }
  try {
    return encodeThumbnail(image, isMirrored);
  } finally {
    image.dispose();
  }
}
