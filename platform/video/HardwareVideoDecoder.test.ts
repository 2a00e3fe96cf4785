import {Skia} from '@shopify/react-native-skia';
import {createVideoDecoderFactory} from 'camera-io';

import {setPlatform} from '../../test/support/setPlatform';
import {HardwareVideoDecoder} from './HardwareVideoDecoder';

jest.mock('camera-io', () => ({createVideoDecoderFactory: jest.fn()}));

const PARAMETER_SETS = Uint8Array.of(1, 2, 3, 4);
const CONFIGURATION = {
  codec: 'hevc',
  width: 1280,
  height: 720,
  vps: PARAMETER_SETS.subarray(0, 1),
  sps: PARAMETER_SETS.subarray(1, 3),
  pps: PARAMETER_SETS.subarray(3),
};
const createDecoder = jest.fn();
let calls, nativeDecoder, surface;

const createRecordingMock = (name, getResult = () => {}) =>
  jest.fn(() => {
    calls.push(name);
    return getResult();
  });

beforeEach(() => {
  jest.clearAllTimers();
  calls = [];
  nativeDecoder = {
    pushAccessUnit: jest.fn(),
    acquireFrame: jest.fn(() => 0n),
    releaseFrame: createRecordingMock('releaseFrame'),
    stopDecoding: jest.fn(),
  };
  surface = {
    getCanvas: () => ({drawImage: createRecordingMock('drawImage')}),
    makeImageSnapshot: createRecordingMock('snapshot', () => ({
      dispose: jest.fn(),
    })),
    flush: createRecordingMock('flush'),
    dispose: jest.fn(),
  };
  createDecoder.mockReturnValue(nativeDecoder);
  createVideoDecoderFactory.mockReturnValue({createDecoder});
  Skia.Surface.MakeOffscreen = jest.fn(() => surface);
  Skia.Image.MakeImageFromNativeBuffer = createRecordingMock('import', () => ({
    dispose: createRecordingMock('disposeImport'),
  }));
});

const runDisplayFrames = () => jest.advanceTimersByTimeAsync(50);

async function startDecoder(configuration = CONFIGURATION) {
  const decoder = new HardwareVideoDecoder();
  const onFrame = jest.fn();
  decoder.start(configuration, onFrame);
  await runDisplayFrames();
  return {decoder, onFrame};
}

async function outputFrame(decoder) {
  nativeDecoder.acquireFrame.mockReturnValueOnce(0xb400007a12345678n);
  await runDisplayFrames();
  return decoder.frame.value;
}

describe('input', () => {
  it.each([
    ['Android 12', 'annexB'],
    ['iOS', 'lengthPrefixed'],
  ])('on %s is %s', (platform, expected) => {
    setPlatform(platform);

    expect(new HardwareVideoDecoder().inputFormat).toBe(expected);
  });

  it.each([
    ['hevc', [true, [[1], [2, 3], [4]], 1280, 720]],
    ['h264', [false, [[2, 3], [4]], 1280, 720]],
  ])(
    'configures %s with a buffer per parameter set',
    async (codec, expected) => {
      await startDecoder({...CONFIGURATION, codec});

      const [isHevc, buffers, width, height] = createDecoder.mock.lastCall;
      const parameterSets = buffers.map(buffer => [...new Uint8Array(buffer)]);
      expect([isHevc, parameterSets, width, height]).toEqual(expected);
    },
  );

  it.each([true, false])('returns the native result %s', async isAccepted => {
    const {decoder} = await startDecoder();
    const data = Uint8Array.of(0, 0, 1);
    nativeDecoder.pushAccessUnit.mockReturnValue(isAccepted);

    expect(decoder.decodeAccessUnit(data, true)).toBe(isAccepted);
    expect(nativeDecoder.pushAccessUnit).toHaveBeenCalledWith(
      data.buffer,
      true,
    );
  });
});

describe('output', () => {
  it('is not reported before a frame is decoded', async () => {
    const {decoder, onFrame} = await startDecoder();

    expect(decoder.frame.value).toBeNull();
    expect(onFrame).not.toHaveBeenCalled();
  });

  it('is a snapshot at the size of the stream', async () => {
    const {decoder, onFrame} = await startDecoder();

    const image = await outputFrame(decoder);

    expect(Skia.Surface.MakeOffscreen).toHaveBeenCalledWith(1280, 720);
    expect(surface.makeImageSnapshot).toHaveReturnedWith(image);
    expect(onFrame).toHaveBeenCalledTimes(1);
  });

  it('releases the buffer only after the GPU has copied it', async () => {
    const {decoder} = await startDecoder();

    await outputFrame(decoder);

    expect(calls).toEqual([
      'import',
      'drawImage',
      'snapshot',
      'flush',
      'disposeImport',
      'releaseFrame',
    ]);
    expect(surface.flush).toHaveBeenCalledWith(true);
  });

  it('is disposed two frames later', async () => {
    const {decoder} = await startDecoder();

    const images = [
      await outputFrame(decoder),
      await outputFrame(decoder),
      await outputFrame(decoder),
    ];

    expect(images.map(image => image.dispose.mock.calls.length)).toEqual([
      1, 0, 0,
    ]);
  });

  it('releases the buffer and stops the decoder when the import fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    Skia.Image.MakeImageFromNativeBuffer.mockImplementation(() => {
      throw new Error('Unknown pixel format');
    });
    const {decoder, onFrame} = await startDecoder();

    await outputFrame(decoder);

    expect(calls).toEqual(['releaseFrame']);
    expect(nativeDecoder.stopDecoding).toHaveBeenCalledTimes(1);
    expect(onFrame).not.toHaveBeenCalled();
  });
});

describe('stop', () => {
  it('releases the decoder and the surface', async () => {
    const {decoder} = await startDecoder();

    decoder.stop();
    await runDisplayFrames();

    expect(nativeDecoder.stopDecoding).toHaveBeenCalledTimes(1);
    expect(surface.dispose).toHaveBeenCalledTimes(1);
  });

  it('keeps the last picture', async () => {
    const {decoder} = await startDecoder();
    const image = await outputFrame(decoder);

    decoder.stop();

    expect(await outputFrame(decoder)).toBe(image);
    expect(image.dispose).not.toHaveBeenCalled();
  });

  it('makes the decoder reject input', async () => {
    const {decoder} = await startDecoder();

    decoder.stop();

    expect(decoder.decodeAccessUnit(Uint8Array.of(0), true)).toBe(false);
  });

  it('is implied by a second start', async () => {
    const {decoder, onFrame} = await startDecoder();
    const onLaterFrame = jest.fn();

    decoder.start(CONFIGURATION, onLaterFrame);
    await outputFrame(decoder);

    expect(nativeDecoder.stopDecoding).toHaveBeenCalledTimes(1);
    expect(onFrame).not.toHaveBeenCalled();
    expect(onLaterFrame).toHaveBeenCalledTimes(1);
  });
});
