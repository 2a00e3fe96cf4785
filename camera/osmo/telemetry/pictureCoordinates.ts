import {createDataView} from '../../../helpers/bytes';
import type {PictureBox, PicturePoint} from '../../types';

export const TRACKING_BOX_PUSH = 0x0289;

const POINT_LENGTH = 8;
const BOX_CENTER_OFFSET = 7;
const BOX_SIZE_OFFSET = 15;

/** Reads two f32. Returns null when they are missing or outside 0…1. */
export function readPicturePoint(
  bytes: Uint8Array,
  offset: number,
): PicturePoint | null {
  if (bytes.length < offset + POINT_LENGTH) {
    return null;
  }
  const view = createDataView(bytes);
  const x = view.getFloat32(offset, true);
  const y = view.getFloat32(offset + 4, true);
  return x >= 0 && x <= 1 && y >= 0 && y <= 1 ? {x, y} : null;
}

export function parseTrackingBox(payload: Uint8Array): PictureBox | null {
  const center = readPicturePoint(payload, BOX_CENTER_OFFSET);
  const size = readPicturePoint(payload, BOX_SIZE_OFFSET);
  return center && size
    ? {centerX: center.x, centerY: center.y, width: size.x, height: size.y}
    : null;
}
