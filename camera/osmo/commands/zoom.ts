import {encodeInt16} from '../duml/fields';
import {ADDRESS, createRequest, type DumlRequest} from '../duml/request';
import {ZOOM_POSITION_AT_1X} from '../settingCodes';

const ZOOM_MOTION_KEY = 'zoomMotion';
const ZOOM_COMMAND = 0x02b8;

/** Returns null when `zoom` is below 1 or does not fit the position field. */
export function createZoomRequest(zoom: number): DumlRequest | null {
  const position = Math.round(zoom * ZOOM_POSITION_AT_1X);
  return position >= ZOOM_POSITION_AT_1X && position <= 0xffff
    ? createRequest(
        ADDRESS.camera,
        ZOOM_COMMAND,
        [0x0a, 0x4e, ...encodeInt16(position)],
        {
          coalescingKey: ZOOM_MOTION_KEY,
        },
      )
    : null;
}

export const STOP_ZOOM_REQUEST = createRequest(
  ADDRESS.camera,
  ZOOM_COMMAND,
  [0xff, 0x00, 0x00, 0x00],
  {
    coalescingKey: ZOOM_MOTION_KEY,
    isStop: true,
  },
);
