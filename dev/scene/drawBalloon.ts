import {type SkCanvas, Skia} from '@shopify/react-native-skia';

import {
  FOCAL_LENGTH,
  RADIANS_PER_DEGREE,
} from '../../test/simulator/body/optics';
import type {SceneView} from './sceneView';

const RADIUS_RADIANS = 2.6 * RADIANS_PER_DEGREE;
/** In stream pixels. */
const SHARP_EDGE_WIDTH = 1.5;
/** The part of the plane that the shader covers, in balloon radii from its centre. */
const BOUNDS = {x: -1.4, y: -1.6, width: 2.8, height: 5.7};

/** A balloon on a ribbon, lit by the window on the left and by the set's warm lamps. */
const balloonEffect = Skia.RuntimeEffect.Make(`
uniform float edgeWidth;
uniform float3 gain;

const float3 LATEX = float3(0.86, 0.13, 0.15);
const float3 RIBBON = float3(0.85, 0.8, 0.72);

float getCoverage(float edgeDistance) {
  return saturate(0.5 - edgeDistance / edgeWidth);
}

half4 main(float2 position) {
  float2 sphere = float2(position.x * (1 + 0.17 * position.y), position.y / 1.2);
  float3 normal = float3(sphere, sqrt(saturate(1 - dot(sphere, sphere))));
  float daylight = saturate(dot(normal, normalize(float3(-0.5, -0.5, 0.75))));
  float lamplight = saturate(dot(normal, normalize(float3(0.65, 0.4, 0.5))));
  float3 color = LATEX * (0.3 + 0.7 * daylight)
    + float3(0.3, 0.13, 0.03) * pow(lamplight, 3)
    + float3(0.1, 0.16, 0.16) * pow(daylight, 8)
    + float3(0.5, 0.62, 0.66) * smoothstep(0.972, 0.995, daylight)
    + float3(0.16, 0.08, 0.06) * pow(1 - normal.z, 3);

  float knot = max(abs(position.x) - 0.6 * (position.y - 1.12), position.y - 1.33);
  float body = getCoverage(min(length(sphere) - 1, knot));
  float drop = position.y - 1.3;
  float ribbon = getCoverage(abs(position.x - 0.06 * drop * sin(3.5 * drop)) - 0.012)
    * step(0, drop) * saturate(2.7 - drop) * (1 - body);
  return half4(saturate(color * gain) * body + saturate(RIBBON * gain) * ribbon, body + ribbon);
}`);

export function drawBalloon(
  canvas: SkCanvas,
  {blurRadius, gain, pose, size, subjectPoint}: SceneView,
): void {
  if (!subjectPoint || !balloonEffect) {
    return;
  }
  const radius = RADIUS_RADIANS * FOCAL_LENGTH * pose.zoom;
  const edgeWidth = (SHARP_EDGE_WIDTH + 2 * blurRadius) / radius;
  const shader = balloonEffect.makeShader([edgeWidth, ...gain]);
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.save();
  canvas.translate(subjectPoint.x * size.width, subjectPoint.y * size.height);
  canvas.scale(radius, radius);
  canvas.drawRect(BOUNDS, paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
}
