import {clampValue} from '../../../helpers/math';
import type {PictureBox, PicturePoint} from '../../types';
import {encodeFloat32, encodeInt16, encodeZeros} from '../duml/fields';
import {ADDRESS, createRequest, type DumlRequest} from '../duml/request';

/** Clamps each value to 0…1. Returns null when one is not a finite number. */
function encodeCoordinates(values: readonly number[]): number[] | null {
  return values.every(Number.isFinite)
    ? values.flatMap(value => encodeFloat32(clampValue(value, 0, 1)))
    : null;
}

/** Starts a tap to focus. The camera often leaves a repeat of it unanswered. */
export const SPOT_METERING_REQUEST = createRequest(ADDRESS.camera, 0x0222, [
  0x02,
]);

/** Its purpose is unknown. The camera expects it before a metering point and before a live view request. */
export const PREAMBLE_REQUEST = createRequest(ADDRESS.camera, 0x0268, [0x08]);

/** The requests that follow SPOT_METERING_REQUEST, each after the reply to the one before. */
export function createFocusPointRequests({
  x,
  y,
}: PicturePoint): DumlRequest[] | null {
  const point = encodeCoordinates([x, y]);
  return (
    point && [
      createRequest(ADDRESS.camera, 0x0230, [...point, ...encodeZeros(13)], {
        coalescingKey: 'focusPoint',
      }),
      PREAMBLE_REQUEST,
      createRequest(
        ADDRESS.camera,
        0x0232,
        [0x00, 0x02, 0x01, 0x00, ...point, ...encodeZeros(8)],
        {
          coalescingKey: 'meteringPoint',
        },
      ),
    ]
  );
}

const TRACKING_COMMAND = 0x02a6;
const TRACKING_KEY = 'tracking';

export function createTrackingRequest(
  box: PictureBox,
  trackingId: number,
): DumlRequest | null {
  const coordinates = encodeCoordinates([
    box.centerX,
    box.centerY,
    box.width,
    box.height,
  ]);
  return (
    coordinates &&
    createRequest(
      ADDRESS.camera,
      TRACKING_COMMAND,
      [0x01, 0x00, 0x00, ...encodeInt16(trackingId), ...coordinates],
      {
        coalescingKey: TRACKING_KEY,
      },
    )
  );
}

export const CLEAR_TRACKING_REQUEST = createRequest(
  ADDRESS.camera,
  TRACKING_COMMAND,
  encodeZeros(21),
  {
    coalescingKey: TRACKING_KEY,
    isStop: true,
  },
);

export const READ_TRACKING_LOCK_REQUEST = createRequest(
  ADDRESS.camera,
  0x02a5,
  [0x00],
);

export function parseTrackingLock(reply: Uint8Array): boolean | null {
  return reply.length > 1 ? reply[1] === 0x01 : null;
}
