import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';

import {drawBalloon} from './drawBalloon';
import {drawPanorama} from './drawPanorama';
import type {SceneView} from './sceneView';

/** Pictures are 960×540 for a 1280×720 stream: the full size is too slow without a GPU. */
const RENDER_SCALE = 0.75;
/** Fits a landscape and a portrait picture, so one GPU context serves every format. */
const SURFACE_SIZE = 1280 * RENDER_SCALE;

export class SceneRenderer {
  private readonly surface = Skia.Surface.MakeOffscreen(
    SURFACE_SIZE,
    SURFACE_SIZE,
  );

  constructor(private readonly panorama: SkImage) {}

  /**
   * Returns an image in memory, which the caller owns. A texture could not be shown: it belongs to
   * this thread's GPU context on a phone, and to this surface's WebGL context in a browser.
   */
  renderView(view: SceneView): SkImage | null {
    if (!this.surface) {
      throw new Error(
        `Skia could not create a surface of ${SURFACE_SIZE}x${SURFACE_SIZE} pixels`,
      );
    }
    // Blur takes several passes and needs no detail.
    const scale = view.blurRadius > 0 ? RENDER_SCALE / 2 : RENDER_SCALE;
    const canvas = this.surface.getCanvas();
    canvas.save();
    canvas.scale(scale, scale);
    drawPanorama(canvas, this.panorama, view);
    drawBalloon(canvas, view);
    canvas.restore();

    const info = {
      width: view.size.width * scale,
      height: view.size.height * scale,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    };
    const pixels = canvas.readPixels(0, 0, info) as Uint8Array | null;
    if (!pixels) {
      return null;
    }
    const data = Skia.Data.fromBytes(pixels);
    const image = Skia.Image.MakeImage(info, data, info.width * 4);
    data.dispose();
    return image;
  }
}
