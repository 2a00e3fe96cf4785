import {Skia} from '@shopify/react-native-skia';
import {createNanoEvents} from 'nanoevents';
import {makeMutable} from 'react-native-reanimated';

import {createFrameImage, readBitmap} from '../../test/support/images';
import {ScopePipeline} from './ScopePipeline';

const FRAME_PERIOD_MS = 40;

/** Each scope's image is one pixel: the first of the frame. */
const echoFirstPixel = async (frame, kinds) =>
  Object.fromEntries(
    ['waveform', 'histogram'].map(kind => [
      kind,
      kinds.includes(kind)
        ? {
            format: 'gray',
            width: 1,
            height: 1,
            pixels: frame.pixels.slice(0, 1),
          }
        : null,
    ]),
  );

function startPipeline() {
  const source = {frame: makeMutable(null), events: createNanoEvents()};
  const computeScopes = jest.fn(echoFirstPixel);
  const pipeline = new ScopePipeline(source, {computeScopes});
  const output = makeMutable(null);
  const detachOutput = pipeline.attachOutput('waveform', output);

  const showFrame = async (level, size = {width: 16, height: 9}) => {
    source.frame.value?.dispose();
    source.frame.value = createFrameImage(() => level, size);
    source.events.emit('frame');
    await jest.advanceTimersByTimeAsync(200);
  };
  const streamFrames = async durationMs => {
    for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_PERIOD_MS) {
      source.events.emit('frame');
      await jest.advanceTimersByTimeAsync(FRAME_PERIOD_MS);
    }
  };
  return {
    pipeline,
    computeScopes,
    output,
    detachOutput,
    showFrame,
    streamFrames,
  };
}

/** Makes the next job wait. Returns the function that lets it finish. */
function blockNextJob(computeScopes) {
  let finishJob;
  const blocker = new Promise(resolve => (finishJob = resolve));
  computeScopes.mockImplementationOnce((frame, kinds) =>
    blocker.then(() => echoFirstPixel(frame, kinds)),
  );
  return () => {
    finishJob();
    return jest.advanceTimersByTimeAsync(200);
  };
}

const countUndisposed = factory =>
  factory.mock.results.filter(({value}) => !value.ref.isDeleted()).length;

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it.each([
  [
    {width: 16, height: 9},
    {width: 256, height: 144},
  ],
  [
    {width: 9, height: 16},
    {width: 144, height: 256},
  ],
])('copies a %j frame at %j', async (frameSize, expectedSize) => {
  const {computeScopes, showFrame} = startPipeline();

  await showFrame(77, frameSize);

  const [{width, height, pixels}] = computeScopes.mock.lastCall;
  expect({width, height}).toEqual(expectedSize);
  expect([...pixels.slice(147452)]).toEqual([77, 77, 77, 255]);
});

it('runs 15 jobs a second on a 25 fps stream', async () => {
  const {computeScopes, showFrame, streamFrames} = startPipeline();
  await showFrame(77);
  computeScopes.mockClear();

  await streamFrames(2040);

  expect(computeScopes).toHaveBeenCalledTimes(30);
});

it('computes a frozen picture once', async () => {
  const {computeScopes, showFrame} = startPipeline();
  await showFrame(77);

  await jest.advanceTimersByTimeAsync(1000);

  expect(computeScopes).toHaveBeenCalledTimes(1);
});

it('fills an output that is attached while the picture is frozen', async () => {
  const {pipeline, showFrame} = startPipeline();
  await showFrame(77);
  const histogram = makeMutable(null);

  pipeline.attachOutput('histogram', histogram);
  await jest.advanceTimersByTimeAsync(200);

  expect(readBitmap(histogram.value).pixels[0]).toBe(77);
});

it('skips to the newest frame after a slow job', async () => {
  const {computeScopes, showFrame} = startPipeline();
  const finishJob = blockNextJob(computeScopes);
  await showFrame(1);
  await showFrame(2);
  await showFrame(3);

  await finishJob();

  const levels = computeScopes.mock.calls.map(([frame]) => frame.pixels[0]);
  expect(levels).toEqual([1, 3]);
});

it('clears the image after a failed job, and recovers with the next frame', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const {computeScopes, output, showFrame} = startPipeline();
  await showFrame(1);
  computeScopes.mockRejectedValueOnce(new Error('Out of memory'));

  await showFrame(2);
  expect(output.value).toBeNull();

  await showFrame(3);
  expect(readBitmap(output.value).pixels[0]).toBe(3);
});

it('leaves no timer once the last output is detached', async () => {
  const {detachOutput, showFrame, streamFrames} = startPipeline();
  await showFrame(77);

  detachOutput();
  await streamFrames(200);

  expect(jest.getTimerCount()).toBe(0);
});

describe('disposal', () => {
  async function startStreaming() {
    const makeSurface = jest.spyOn(Skia.Surface, 'MakeOffscreen');
    const context = startPipeline();
    await context.showFrame(77);
    const makeImage = jest.spyOn(Skia.Image, 'MakeImage');
    await context.streamFrames(400);
    const countLiveObjects = () => ({
      surfaceCount: countUndisposed(makeSurface),
      imageCount: countUndisposed(makeImage),
    });
    return {...context, countLiveObjects};
  }

  it('keeps one surface and one image while streaming', async () => {
    const {countLiveObjects} = await startStreaming();

    await jest.advanceTimersByTimeAsync(200);

    expect(countLiveObjects()).toEqual({surfaceCount: 1, imageCount: 1});
  });

  it('keeps nothing when the output is detached during a job', async () => {
    const {computeScopes, countLiveObjects, detachOutput, streamFrames} =
      await startStreaming();
    const finishJob = blockNextJob(computeScopes);
    await streamFrames(200);

    detachOutput();
    await finishJob();

    expect(countLiveObjects()).toEqual({surfaceCount: 0, imageCount: 0});
  });
});
