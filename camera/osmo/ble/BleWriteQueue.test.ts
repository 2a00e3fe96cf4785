import {createEvRequest} from '../commands/cameraSettings';
import {
  createStickRequest,
  STOP_GIMBAL_REQUEST,
} from '../commands/gimbalMotion';
import {createZoomRequest, STOP_ZOOM_REQUEST} from '../commands/zoom';
import {decodeDumlFrame} from '../duml/frame';
import {BleWriteQueue} from './BleWriteQueue';
import {KEEPALIVE_REQUEST} from './sessionMessages';

const REQUESTS = {
  keepalive: KEEPALIVE_REQUEST,
  panLeft: createStickRequest({pan: -1, tilt: 0}),
  panRight: createStickRequest({pan: 1, tilt: 0}),
  stopGimbal: STOP_GIMBAL_REQUEST,
  zoom: createZoomRequest(2),
  stopZoom: STOP_ZOOM_REQUEST,
  ev: createEvRequest(1),
};
const NAMES = Object.keys(REQUESTS);

/** Enqueues the named requests in one tick. The sequence number identifies each written frame. */
function createQueue(...names) {
  const writtenNames = [];
  const queue = new BleWriteQueue(509, value =>
    writtenNames.push(NAMES[decodeDumlFrame(value).sequence]),
  );
  names.forEach(name =>
    queue.enqueueRequest(REQUESTS[name], NAMES.indexOf(name)),
  );
  return {queue, writtenNames};
}

it.each([
  [119, ['ev']],
  [120, ['ev', 'zoom']],
])('has written after %d ms: %j', (elapsedMs, expected) => {
  const {writtenNames} = createQueue('ev', 'zoom');

  jest.advanceTimersByTime(elapsedMs);

  expect(writtenNames).toEqual(expected);
});

it.each([
  [
    'replaces a queued value with the newest',
    ['panLeft', 'zoom', 'panRight'],
    ['panRight', 'zoom'],
  ],
  [
    'writes a stop before other requests',
    ['ev', 'stopGimbal'],
    ['stopGimbal', 'ev'],
  ],
  [
    'drops the motion that a stop ends',
    ['panLeft', 'zoom', 'stopGimbal'],
    ['stopGimbal', 'zoom'],
  ],
  [
    'keeps a stop when new motion follows',
    ['stopGimbal', 'panLeft'],
    ['stopGimbal', 'panLeft'],
  ],
  [
    'merges repeats of a queued stop',
    ['stopGimbal', 'stopZoom', 'stopGimbal'],
    ['stopGimbal', 'stopZoom'],
  ],
])('%s', (_, queuedNames, expected) => {
  const {writtenNames} = createQueue('keepalive', ...queuedNames);

  jest.runAllTimers();

  expect(writtenNames.slice(1)).toEqual(expected);
});

it('drains only stops and values', () => {
  const {queue, writtenNames} = createQueue(
    'zoom',
    'keepalive',
    'ev',
    'stopZoom',
  );

  queue.drain(() => writtenNames.push('drained'));
  jest.runAllTimers();

  expect(writtenNames).toEqual(['zoom', 'stopZoom', 'ev', 'drained']);
});

it.each([
  ['keepalive', 1],
  ['stopGimbal', 0],
])(
  'right after writing %s, reports the drain %d times',
  (name, expectedCount) => {
    const onDrained = jest.fn();

    createQueue(name).queue.drain(onDrained);

    expect(onDrained).toHaveBeenCalledTimes(expectedCount);
  },
);

it('splits a frame that exceeds the write length', () => {
  const lengths = [];
  const queue = new BleWriteQueue(20, value => lengths.push(value.length));

  queue.enqueueRequest(STOP_GIMBAL_REQUEST, 0);
  jest.runAllTimers();

  expect(lengths).toEqual([20, 3]);
});
