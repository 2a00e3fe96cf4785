import {compileShader} from './compileShader';

/** Draws the bitmap of `createHistogramBitmap`: overlaid channels and two clipping markers. */
export const histogramShader = compileShader(`
// Columns: the colours of the red, green and blue channel. Their sum is white.
const float3x3 CHANNEL_COLORS = float3x3(
  0.85, 0.20, 0.20,
  0.15, 0.68, 0.25,
  0.18, 0.32, 0.90);
const float4 UNLIT_MARKER = float4(0.2);
// In points.
const float MARKER_SIZE = 8;

uniform shader histogram;
// The size of the plot, in points.
uniform float2 size;
uniform float pixelRatio;

float4 mixChannels(float3 coverage) {
  float alpha = max(coverage.r, max(coverage.g, coverage.b));
  return float4(min(CHANNEL_COLORS * coverage, alpha), alpha);
}

float4 getMarkerColor(float2 position) {
  float column = position.x < size.x / 2 ? 0.5 : 255.5;
  float4 color = mixChannels(histogram.eval(float2(column, 1.5)).rgb);
  float cornerDistance = min(position.x, size.x - position.x) + position.y;
  return (color.a > 0.5 ? color : UNLIT_MARKER) *
    saturate((MARKER_SIZE - cornerDistance) * pixelRatio);
}

half4 main(float2 position) {
  if (position.y < MARKER_SIZE) {
    return getMarkerColor(position);
  }
  // The first and last point repeat codes 0 and 255, so that a narrow plot cannot skip them.
  float code = 255 * saturate((position.x - 1) / (size.x - 2));
  float3 barHeights = histogram.eval(float2(code + 0.5, 0.5)).rgb * (size.y - MARKER_SIZE);
  return mixChannels(saturate((barHeights - (size.y - position.y)) * pixelRatio + 0.5));
}
`);
