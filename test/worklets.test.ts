import {runInNewContext} from 'node:vm';

import {Skia} from '@shopify/react-native-skia';
import {isSharedValue, makeMutable} from 'react-native-reanimated';
import {
  runOnRuntimeAsync,
  runOnUIAsync,
  scheduleOnRN,
  scheduleOnUI,
} from 'react-native-worklets';

import {createScopeWorker} from '../platform/scopeWorker';
import {HardwareVideoDecoder} from '../platform/video/HardwareVideoDecoder';
import {computeScopes} from '../scopes/compute/computeScopes';
import {FrameSampler} from '../scopes/pipeline/FrameSampler';
import {publishBitmap} from '../scopes/pipeline/publishBitmap';
import {SCOPE_KINDS} from '../scopes/ScopeWorker';
import {createThumbnail} from '../video/thumbnail';
import {createFrame} from './support/bitmaps';

// Jest and the browser run worklets as plain functions. These tests read what the Babel plugin
// attached to them, which is all that the phone's other runtimes receive.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
  runOnUIAsync: jest.fn(async () => null),
  scheduleOnUI: jest.fn(),
}));
jest.mock('camera-io', () => ({
  createVideoDecoderFactory: () => ({createDecoder: () => ({})}),
}));

/** Lists what another runtime could not use, among `value` and everything that it captures. */
function findCaptureDefects(value, path = value.name) {
  if (value === undefined) {
    return [`${path} is captured before it is defined`];
  }
  const isPrimitive = Object(value) !== value;
  if (
    isPrimitive ||
    [Skia, scheduleOnRN].includes(value) ||
    isSharedValue(value)
  ) {
    return [];
  }
  const isFunction = typeof value === 'function';
  if (isFunction && value.__workletHash === undefined) {
    return [`${path} is not a worklet`];
  }
  if (!isFunction && ![Object, Array].includes(value.constructor)) {
    return [`${path} is a class instance`];
  }
  return Object.entries(isFunction ? value.__closure : value).flatMap(
    ([name, child]) => findCaptureDefects(child, `${path}.${name}`),
  );
}

/** Rebuilds a worklet from its source string and closure, in a context without the app's globals. */
function unpackWorklet(value) {
  if (typeof value !== 'function') {
    return value;
  }
  const __closure = Object.fromEntries(
    Object.entries(value.__closure).map(([name, child]) => [
      name,
      unpackWorklet(child),
    ]),
  );
  return runInNewContext(`(${value.__initData.code})`).bind({__closure});
}

const frame = makeMutable(null);
const DECODER_CONFIGURATION = {
  codec: 'h264',
  sps: [],
  pps: [],
  width: 16,
  height: 9,
};

beforeEach(() => jest.clearAllMocks());

it.each([
  [
    'the frame loop',
    scheduleOnUI,
    () => new HardwareVideoDecoder().start(DECODER_CONFIGURATION, () => {}),
  ],
  ['the thumbnail copy', runOnUIAsync, () => createThumbnail(frame, false)],
  ['frame sampling', runOnUIAsync, () => new FrameSampler(frame).sampleFrame()],
  [
    'surface disposal',
    scheduleOnUI,
    () => new FrameSampler(frame).releaseSurface(),
  ],
  ['the scope image swap', runOnUIAsync, () => publishBitmap(frame, null)],
  [
    'the scope job',
    runOnRuntimeAsync,
    () => createScopeWorker().computeScopes(null, []),
  ],
])('%s reaches only worklets', (_name, scheduler, scheduleWork) => {
  scheduleWork();

  const worklet = scheduler.mock.lastCall.find(
    argument => typeof argument === 'function',
  );
  expect(findCaptureDefects(worklet)).toEqual([]);
});

it('reports a plain function that a worklet calls', () => {
  const readLevel = () => 1;
  function runJob() {
    'worklet';
    return readLevel();
  }

  expect(findCaptureDefects(runJob, 'runJob')).toEqual([
    'runJob.readLevel is not a worklet',
  ]);
});

it('computes the same scopes from the serialized worklets', () => {
  const bitmap = createFrame((x, y) => [x * 60, y * 60, 90], {
    width: 4,
    height: 4,
  });

  const unpackedResult = unpackWorklet(computeScopes)(bitmap, SCOPE_KINDS);

  expect(JSON.stringify(unpackedResult)).toBe(
    JSON.stringify(computeScopes(bitmap, SCOPE_KINDS)),
  );
});
