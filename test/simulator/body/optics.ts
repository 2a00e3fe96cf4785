import type {Attitude, PicturePoint, Pose} from '../../../camera/types';
import type {Size} from '../../../helpers/geometry';
import type {VideoFormat} from '../settings';

export type StreamShape = 'landscape' | 'portrait' | 'square';

export const STREAM_SIZES: Record<StreamShape, Size> = {
  landscape: {width: 1280, height: 720},
  portrait: {width: 720, height: 1280},
  square: {width: 720, height: 720},
};

export const RADIANS_PER_DEGREE = Math.PI / 180;
/** In stream pixels at 1×: 1280 pixels span 80°. */
export const FOCAL_LENGTH = 640 / Math.tan(40 * RADIANS_PER_DEGREE);

export function getStreamShape(format: VideoFormat): StreamShape {
  if (format.startsWith('portrait')) {
    return 'portrait';
  }
  return format.startsWith('square') ? 'square' : 'landscape';
}

/** Returns where `direction` appears, possibly outside 0…1, or null when it is behind the lens. */
export function projectDirection(
  direction: Attitude,
  pose: Pose,
  size: Size,
): PicturePoint | null {
  const pan = (direction.pan - pose.pan) * RADIANS_PER_DEGREE;
  const elevation = direction.tilt * RADIANS_PER_DEGREE;
  const tilt = pose.tilt * RADIANS_PER_DEGREE;
  const right = Math.cos(elevation) * Math.sin(pan);
  const ahead = Math.cos(elevation) * Math.cos(pan);
  const up = Math.sin(elevation) * Math.cos(tilt) - ahead * Math.sin(tilt);
  const depth = Math.sin(elevation) * Math.sin(tilt) + ahead * Math.cos(tilt);
  if (depth <= 0) {
    return null;
  }
  const scale = (FOCAL_LENGTH * pose.zoom) / depth;
  return {
    x: 0.5 + (right * scale) / size.width,
    y: 0.5 - (up * scale) / size.height,
  };
}

/** The inverse of `projectDirection`. */
export function unprojectPoint(
  point: PicturePoint,
  pose: Pose,
  size: Size,
): Attitude {
  const tilt = pose.tilt * RADIANS_PER_DEGREE;
  const depth = FOCAL_LENGTH * pose.zoom;
  const right = (point.x - 0.5) * size.width;
  const up = (0.5 - point.y) * size.height;
  const height = up * Math.cos(tilt) + depth * Math.sin(tilt);
  const ahead = depth * Math.cos(tilt) - up * Math.sin(tilt);
  return {
    pan: pose.pan + Math.atan2(right, ahead) / RADIANS_PER_DEGREE,
    tilt: Math.atan2(height, Math.hypot(right, ahead)) / RADIANS_PER_DEGREE,
  };
}
