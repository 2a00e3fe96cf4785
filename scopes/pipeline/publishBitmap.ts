import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type {SharedValue} from 'react-native-reanimated';
import {runOnUIAsync} from 'react-native-worklets';

import type {Bitmap} from '../ScopeWorker';

export function createImage({
  format,
  width,
  height,
  pixels,
}: Bitmap): SkImage | null {
  const colorType = format === 'gray' ? ColorType.Gray_8 : ColorType.RGBA_8888;
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    {width, height, colorType, alphaType: AlphaType.Opaque},
    data,
    pixels.length / height,
  );
  data.dispose();
  return image;
}

function swapImage(
  output: SharedValue<SkImage | null>,
  image: SkImage | null,
): SkImage | null {
  'worklet';
  const previousImage = output.value;
  output.value = image;
  return previousImage;
}

/**
 * Replaces the image in `output`. A canvas reads `output` on both the UI and the JS thread, so the
 * previous image is removed on the first and only then disposed on the second.
 */
export async function publishBitmap(
  output: SharedValue<SkImage | null>,
  bitmap: Bitmap | null,
): Promise<void> {
  const image = bitmap && createImage(bitmap);
  const previousImage = await runOnUIAsync(swapImage, output, image);
  previousImage?.dispose();
}
