import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

import {encodeThumbnail} from './thumbnail';

/** White in the left half and black in the right. */
function createImage(width, height) {
  const surface = Skia.Surface.Make(width, height);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('white'));
  surface.getCanvas().clear(Skia.Color('black'));
  surface.getCanvas().drawRect({x: 0, y: 0, width: width / 2, height}, paint);
  return surface.makeImageSnapshot();
}

const decodeDataUri = uri =>
  Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBase64(uri.replace('data:image/jpeg;base64,', '')),
  );

describe('encodeThumbnail', () => {
  it.each([
    [1280, 720, [480, 270]],
    [720, 1280, [270, 480]],
  ])('scales %d by %d to %j', (width, height, expected) => {
    const thumbnail = decodeDataUri(
      encodeThumbnail(createImage(width, height), false),
    );

    expect([thumbnail.width(), thumbnail.height()]).toEqual(expected);
  });

  it.each([
    [false, 255],
    [true, 0],
  ])('with isMirrored %s, the top left pixel is %d', (isMirrored, expected) => {
    const thumbnail = decodeDataUri(
      encodeThumbnail(createImage(640, 360), isMirrored),
    );

    const [red] = thumbnail.readPixels(0, 0, {
      width: 1,
      height: 1,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    expect(red).toBe(expected);
  });
});
