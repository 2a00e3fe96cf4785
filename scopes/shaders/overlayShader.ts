import {BLUE_WEIGHT, GREEN_WEIGHT, RED_WEIGHT} from '../bt709';
import {FALSE_COLOR_BANDS} from '../falseColor';
import {compileShader} from './compileShader';

/**
 * Draws zebra, false color and peaking, and is transparent elsewhere. Coordinates are stream
 * pixels; `picture` must be sampled with linear filtering and clamped edges.
 */
export const overlayShader = compileShader(`
const int BAND_COUNT = ${FALSE_COLOR_BANDS.length};
const float3 LUMA_WEIGHTS = float3(${RED_WEIGHT}, ${GREEN_WEIGHT}, ${BLUE_WEIGHT});
// The horizontal width of one stripe, in points.
const float STRIPE_WIDTH = 5;
const float4 DARK_STRIPE = float4(0, 0, 0, 1);

uniform shader picture;
// Points per stream pixel; x is negative when the picture is mirrored.
uniform float2 viewScale;
// Stream pixels per screen pixel.
uniform float minification;
uniform float isZebraEnabled;
uniform float zebraCode;
uniform float isFalseColorEnabled;
// Luma codes: x is inclusive, y exclusive.
uniform float2 bandRanges[BAND_COUNT];
uniform float4 bandColors[BAND_COUNT];
uniform float isPeakingEnabled;
uniform float peakingThreshold;
uniform float4 peakingColor;

float readLuma(float2 position) {
  return dot(float3(picture.eval(position).rgb), LUMA_WEIGHTS);
}

float readLumaCode(float2 position) {
  return floor(readLuma(floor(position) + 0.5) * 255 + 0.5);
}

// Sobel, scaled so that a step edge yields its height. Each read at a pixel corner averages
// four pixels, so four reads cover the 3x3 kernel.
float computeGradient(float2 position) {
  float2 corner = floor(position);
  float topLeft = readLuma(corner);
  float topRight = readLuma(corner + float2(1, 0));
  float bottomLeft = readLuma(corner + float2(0, 1));
  float bottomRight = readLuma(corner + float2(1, 1));
  return length(float2(
    topRight + bottomRight - topLeft - bottomLeft,
    bottomLeft + bottomRight - topLeft - topRight));
}

float4 getFalseColor(float code) {
  for (int index = 0; index < BAND_COUNT; index++) {
    if (code >= bandRanges[index].x && code < bandRanges[index].y) {
      return bandColors[index];
    }
  }
  return float4(float3(code / 255), 1);
}

float4 getZebraColor(float2 position) {
  if (readLumaCode(position) < zebraCode) {
    return float4(0);
  }
  float phase = mod(dot(position, viewScale), 2 * STRIPE_WIDTH);
  if (phase >= STRIPE_WIDTH) {
    return DARK_STRIPE;
  }
  // A highlight that reaches neither adjacent dark stripe would go unmarked, so it is filled.
  float2 pixelsPerPhase = 0.5 / viewScale;
  float adjacentCode = max(
    readLumaCode(position - phase * pixelsPerPhase),
    readLumaCode(position + (STRIPE_WIDTH - phase) * pixelsPerPhase));
  return adjacentCode < zebraCode ? DARK_STRIPE : float4(0);
}

float4 getOverlayColor(float2 position) {
  if (bool(isPeakingEnabled) && computeGradient(position) > peakingThreshold) {
    return peakingColor;
  }
  if (bool(isFalseColorEnabled)) {
    return getFalseColor(readLumaCode(position));
  }
  return bool(isZebraEnabled) ? getZebraColor(position) : float4(0);
}

half4 main(float2 position) {
  if (picture.eval(position).a == 0) {
    return half4(0);
  }
  if (minification <= 2) {
    return getOverlayColor(position);
  }
  // One sample per screen pixel would now skip details that are two stream pixels wide.
  float offset = minification / 4;
  return (
    getOverlayColor(position + float2(-offset, -offset)) +
    getOverlayColor(position + float2(offset, -offset)) +
    getOverlayColor(position + float2(-offset, offset)) +
    getOverlayColor(position + float2(offset, offset))) / 4;
}
`);
