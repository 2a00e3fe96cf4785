import {PREAMBLE_REQUEST} from '../commands/focusAndTracking';
import {encodeZeros} from '../duml/fields';
import {ADDRESS, createRequest, FLAGS, type DumlRequest} from '../duml/request';

function createEnableRequest(receiver: number): DumlRequest {
  return createRequest(receiver, 0x09a8, [0x00, 0x04, 0x02, ...encodeZeros(7)]);
}

/** Starts the video. It is also the only keyframe request. */
export const ENABLE_LIVE_VIEW_REQUESTS = [
  PREAMBLE_REQUEST,
  createEnableRequest(ADDRESS.liveView),
];

export const EXIT_PLAYBACK_REQUEST = createRequest(
  ADDRESS.camera,
  0x020c,
  [0x01, 0x01, 0x00, 0x00],
  {
    coalescingKey: 'playback',
  },
);

const FALLBACK_ENABLE = createEnableRequest(ADDRESS.liveViewFallback);
const FALLBACK_START = createRequest(
  ADDRESS.camera,
  0x0101,
  [0x01, ...encodeZeros(4), 0x04, ...encodeZeros(3), 0x05, 0x01],
  {flags: FLAGS.noReply},
);
const FALLBACK_IDLE = createRequest(
  ADDRESS.camera,
  0x0101,
  [...encodeZeros(5), 0x04, ...encodeZeros(3), 0x04, 0x01],
  {
    flags: FLAGS.noReply,
  },
);

/**
 * Ends playback and starts the video on a camera that does not support EXIT_PLAYBACK_REQUEST.
 * The official app leaves 1 to 2 ms between them, which is below a timer's resolution here.
 */
export const EXIT_PLAYBACK_FALLBACK_REQUESTS = [
  FALLBACK_START,
  FALLBACK_ENABLE,
  FALLBACK_START,
  FALLBACK_ENABLE,
  ...new Array<DumlRequest>(5).fill(FALLBACK_START),
  ...new Array<DumlRequest>(4).fill(FALLBACK_IDLE),
];
