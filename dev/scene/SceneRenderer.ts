import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkRect,
  type SkShader,
  type SkSurface,
  TileMode,
} from '@shopify/react-native-skia';

import type {Size} from '../../helpers/geometry';
import {
  FOCAL_LENGTH,
  RADIANS_PER_DEGREE,
} from '../../test/simulator/body/optics';
import type {SceneView} from './sceneView';
import {BALLOON_BOUNDS, BALLOON_SHADER, PANORAMA_SHADER} from './shaders';

/** Pictures are 960×540 for a 1280×720 stream: the full size is too slow without a GPU. */
const RENDER_SCALE = 0.75;
/** Fits a landscape and a portrait picture, so one GPU context serves every format. */
const SURFACE_SIZE = 1280 * RENDER_SCALE;
const BALLOON_RADIUS_RADIANS = 2.6 * RADIANS_PER_DEGREE;
const MAXIMUM_BLUR_SIGMA = 6;

function requireResource<Resource>(
  resource: Resource | null,
  name: string,
): Resource {
  if (resource === null) {
    throw new Error(`Skia could not create the scene's ${name}`);
  }
  return resource;
}

/** Disposes `shader`. */
function fillRect(canvas: SkCanvas, rect: SkRect, shader: SkShader): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.drawRect(rect, paint);
  paint.dispose();
  shader.dispose();
}

function copyPixels(canvas: SkCanvas, size: Size): SkImage | null {
  const info = {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  };
  const pixels = canvas.readPixels(0, 0, info);
  if (!(pixels instanceof Uint8Array)) {
    return null;
  }
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(info, data, size.width * 4);
  data.dispose();
  return image;
}

export class SceneRenderer {
  private readonly panoramaEffect = requireResource(
    Skia.RuntimeEffect.Make(PANORAMA_SHADER),
    'panorama shader',
  );
  private readonly balloonEffect = requireResource(
    Skia.RuntimeEffect.Make(BALLOON_SHADER),
    'balloon shader',
  );
  private readonly surface: SkSurface = requireResource(
    Skia.Surface.MakeOffscreen(SURFACE_SIZE, SURFACE_SIZE),
    'surface',
  );
  private readonly panoramaShader: SkShader;

  constructor(private readonly panorama: SkImage) {
    this.panoramaShader = panorama.makeShaderOptions(
      TileMode.Repeat,
      TileMode.Clamp,
      FilterMode.Linear,
      MipmapMode.None,
    );
  }

  /**
   * Returns an image in memory, which the caller owns. A texture could not be shown: it belongs to
   * this thread's GPU context on a phone, and to this surface's WebGL context in a browser.
   */
  renderView(view: SceneView): SkImage | null {
    const canvas = this.surface.getCanvas();
    const bounds = {x: 0, y: 0, ...view.size};
    const saveCount = canvas.save();
    canvas.scale(RENDER_SCALE, RENDER_SCALE);
    if (view.defocus > 0) {
      const sigma = view.defocus * MAXIMUM_BLUR_SIGMA;
      const blur = Skia.ImageFilter.MakeBlur(
        sigma,
        sigma,
        TileMode.Clamp,
        null,
      );
      const paint = Skia.Paint();
      paint.setImageFilter(blur);
      canvas.saveLayer(paint, bounds);
      paint.dispose();
      blur.dispose();
    }
    fillRect(canvas, bounds, this.createSetShader(view));
    this.drawSubject(canvas, view);
    canvas.restoreToCount(saveCount);
    return copyPixels(canvas, {
      width: view.size.width * RENDER_SCALE,
      height: view.size.height * RENDER_SCALE,
    });
  }

  private createSetShader({gain, pose, size}: SceneView): SkShader {
    const tilt = pose.tilt * RADIANS_PER_DEGREE;
    const uniforms = [
      [this.panorama.width(), this.panorama.height()],
      [size.width / 2, size.height / 2],
      FOCAL_LENGTH * pose.zoom,
      pose.pan * RADIANS_PER_DEGREE,
      [Math.sin(tilt), Math.cos(tilt)],
      gain,
    ];
    return this.panoramaEffect.makeShaderWithChildren(uniforms.flat(), [
      this.panoramaShader,
    ]);
  }

  private drawSubject(
    canvas: SkCanvas,
    {gain, pose, size, subjectPoint}: SceneView,
  ): void {
    if (subjectPoint) {
      const radius = BALLOON_RADIUS_RADIANS * FOCAL_LENGTH * pose.zoom;
      canvas.translate(
        subjectPoint.x * size.width,
        subjectPoint.y * size.height,
      );
      canvas.scale(radius, radius);
      fillRect(
        canvas,
        BALLOON_BOUNDS,
        this.balloonEffect.makeShader([1 / radius, ...gain]),
      );
    }
  }
}
