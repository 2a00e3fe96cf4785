import {
  BlendMode,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkVertices,
  TileMode,
  VertexMode,
} from '@shopify/react-native-skia';

import {unprojectPoint} from '../../test/simulator/body/optics';
import type {SceneView} from './sceneView';

/** Mesh cells along each side of the picture. Without a GPU, a mesh is far cheaper than a shader. */
const CELL_COUNT = 24;
const BLUR_PASS_COUNT = 5;

/** The centre line is doubled, because beyond the zenith pan jumps by 360° across it. */
const GRID_LINES = Array.from(
  {length: CELL_COUNT + 1},
  (_, index) => index / CELL_COUNT,
).flatMap(line => (line === 0.5 ? [0.499999, line] : [line]));
const MESH_POINTS = GRID_LINES.flatMap(y => GRID_LINES.map(x => ({x, y})));
const MESH_INDICES = MESH_POINTS.flatMap(({x, y}, index) => {
  const below = index + GRID_LINES.length;
  return x < 1 && y < 1
    ? [index, index + 1, below, index + 1, below + 1, below]
    : [];
});

function createMesh(panorama: SkImage, {pose, size}: SceneView): SkVertices {
  const pixelsPerDegree = panorama.width() / 360;
  const positions = MESH_POINTS.map(({x, y}) => ({
    x: x * size.width,
    y: y * size.height,
  }));
  const texturePoints = MESH_POINTS.map(point => {
    const {pan, tilt} = unprojectPoint(point, pose, size);
    return {x: (180 + pan) * pixelsPerDegree, y: (90 - tilt) * pixelsPerDegree};
  });
  return Skia.MakeVertices(
    VertexMode.Triangles,
    positions,
    texturePoints,
    undefined,
    MESH_INDICES,
  );
}

/** Draws the part of an equirectangular `panorama` that `view` sees, in stream pixels. */
export function drawPanorama(
  canvas: SkCanvas,
  panorama: SkImage,
  view: SceneView,
): void {
  const [red, green, blue] = view.gain;
  const colorFilter = Skia.ColorFilter.MakeMatrix(
    [
      [red, 0, 0, 0, 0],
      [0, green, 0, 0, 0],
      [0, 0, blue, 0, 0],
      [0, 0, 0, 1, 0],
    ].flat(),
  );
  const shader = panorama.makeShaderOptions(
    TileMode.Repeat,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
  const mesh = createMesh(panorama, view);
  const paint = Skia.Paint();
  paint.setShader(shader);
  paint.setColorFilter(colorFilter);

  // A defocused picture is the running mean of the sharp one and copies shifted around a circle.
  const passCount = view.blurRadius > 0 ? BLUR_PASS_COUNT : 1;
  for (let pass = 1; pass <= passCount; pass++) {
    const angle = (2 * Math.PI * (pass + 0.25)) / (BLUR_PASS_COUNT - 1);
    const shift = pass === 1 ? 0 : view.blurRadius;
    paint.setAlphaf(1 / pass);
    canvas.save();
    canvas.translate(shift * Math.cos(angle), shift * Math.sin(angle));
    canvas.drawVertices(mesh, BlendMode.SrcOver, paint);
    canvas.restore();
  }
  [paint, mesh, shader, colorFilter].forEach(resource => resource.dispose());
}
