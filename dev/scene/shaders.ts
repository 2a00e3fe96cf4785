/** Looks into an equirectangular panorama through a pinhole lens. Angles are radians. */
export const PANORAMA_SHADER = `
uniform shader panorama;
uniform float2 panoramaSize;
uniform float2 center;
uniform float focalLength;
uniform float pan;
uniform float2 tiltSinCos;
uniform float3 gain;

const float PI = 3.14159265;

half4 main(float2 position) {
  float right = position.x - center.x;
  float up = center.y - position.y;
  float height = up * tiltSinCos.y + focalLength * tiltSinCos.x;
  float ahead = focalLength * tiltSinCos.y - up * tiltSinCos.x;
  float longitude = pan + atan(right, ahead);
  float latitude = atan(height, length(float2(right, ahead)));
  float2 point = float2(0.5 + longitude / (2 * PI), 0.5 - latitude / PI);
  return half4(saturate(panorama.eval(point * panoramaSize).rgb * gain), 1);
}`;

/** The part of the plane that BALLOON_SHADER covers, in balloon radii from its centre. */
export const BALLOON_BOUNDS = {x: -1.1, y: -1.3, width: 2.2, height: 5.4};

/** A balloon on a ribbon, lit by the window on the left and by the set's warm lamps. */
export const BALLOON_SHADER = `
uniform float pixelSize;
uniform float3 gain;

const float3 LATEX = float3(0.86, 0.13, 0.15);
const float3 RIBBON = float3(0.85, 0.8, 0.72);

float getCoverage(float edgeDistance) {
  return saturate(0.5 - edgeDistance / pixelSize);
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
}`;
