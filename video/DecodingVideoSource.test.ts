import fc from 'fast-check';

import {RecordingVideoDecoder} from '../test/fakes/RecordingVideoDecoder';
import {formatHex, parseHex} from '../test/support/hex';
import {DecodingVideoSource} from './DecodingVideoSource';

const SPS = '6764001facb402802dd3501040106d0a1350';
const PORTRAIT_SPS = '6764001facd940b40a1b011000000300100000030320f1831960';
const PPS = '68ee06f2c0';
const KEYFRAME = '6588';
const INTER_FRAME = '419a';
const HEVC_PARAMETER_SETS = [
  '40010c01ffff21600000030000030000030000030096ac0c0000030004000003006540',
  '42010121600000030000030000030000030096a00280802d17aeedc9ae5d4d404040410000030001000003001908',
  '4401c17312240890',
];

const encodeAnnexB = nalUnits =>
  parseHex(nalUnits.map(nalUnit => `00000001${nalUnit}`).join(''));

function createSource() {
  const decoder = new RecordingVideoDecoder();
  const requestKeyframe = jest.fn();
  const source = new DecodingVideoSource(decoder, requestKeyframe);
  const inputs = [];
  const states = [];
  decoder.onInput = (data, isKeyframe) =>
    inputs.push([formatHex(data), isKeyframe]);
  source.events.on('state', state => states.push(state));
  const pushUnits = (...nalUnits) =>
    source.pushAccessUnit(encodeAnnexB(nalUnits));
  return {source, decoder, requestKeyframe, inputs, states, pushUnits};
}

function createLiveSource() {
  const context = createSource();
  context.pushUnits(SPS, PPS, KEYFRAME);
  return context;
}

describe('decoder configuration', () => {
  it('starts an H.264 decoder with the parameter sets and the picture size', () => {
    const {decoder} = createLiveSource();

    expect(decoder.configuration).toEqual({
      codec: 'h264',
      vps: new Uint8Array(0),
      sps: parseHex(SPS),
      pps: parseHex(PPS),
      width: 1280,
      height: 720,
    });
  });

  it.each(['2001af', '2801af', '2a01af'])(
    'starts an HEVC decoder at the keyframe %s after a unit of parameter sets',
    keyframe => {
      const {decoder, pushUnits} = createSource();

      pushUnits(...HEVC_PARAMETER_SETS);
      pushUnits('460150', keyframe);

      expect(decoder.configuration).toMatchObject({
        codec: 'hevc',
        vps: parseHex(HEVC_PARAMETER_SETS[0]),
        pps: parseHex(HEVC_PARAMETER_SETS[2]),
      });
    },
  );

  it('keeps the decoder when the same parameter sets are repeated', () => {
    const {decoder, pushUnits} = createLiveSource();

    pushUnits(SPS, PPS, KEYFRAME);

    expect(decoder.startCount).toBe(1);
  });

  it('reports the new picture size when the stream turns to portrait', () => {
    const {states, pushUnits} = createLiveSource();

    pushUnits(PORTRAIT_SPS, PPS, KEYFRAME);

    expect(states.at(-1).pictureSize).toEqual({width: 720, height: 1280});
  });

  it('requests no keyframe for new parameter sets that a keyframe follows', () => {
    const {requestKeyframe, pushUnits} = createLiveSource();

    pushUnits(PORTRAIT_SPS, PPS);
    pushUnits(KEYFRAME);

    expect(requestKeyframe).not.toHaveBeenCalled();
  });

  it('gives a length-prefixed decoder only the slices', () => {
    const {decoder, inputs, pushUnits} = createSource();
    decoder.inputFormat = 'lengthPrefixed';

    pushUnits('0910', SPS, PPS, KEYFRAME, '6501ff');

    expect(inputs).toEqual([['000000026588000000036501ff', true]]);
  });
});

describe('keyframe gating', () => {
  it('requests a keyframe for a picture of an unknown codec', () => {
    const {requestKeyframe, pushUnits} = createSource();

    pushUnits(INTER_FRAME);

    expect(requestKeyframe).toHaveBeenCalledTimes(1);
  });

  it('decodes nothing before the first keyframe', () => {
    const {inputs, pushUnits} = createSource();

    pushUnits(SPS, PPS);
    pushUnits(INTER_FRAME);

    expect(inputs).toEqual([]);
  });

  it('drops inter frames between a discontinuity and the next keyframe', () => {
    const {source, inputs, pushUnits} = createLiveSource();

    source.markDiscontinuity();
    [INTER_FRAME, KEYFRAME, INTER_FRAME].forEach(nalUnit => pushUnits(nalUnit));

    expect(inputs.slice(1)).toEqual([
      ['000000016588', true],
      ['00000001419a', false],
    ]);
  });
});

describe('decoder faults', () => {
  it.each(['startFails', 'rejectsInput'])(
    'requests a keyframe on the fault %s',
    fault => {
      const {decoder, requestKeyframe, pushUnits} = createSource();
      decoder.fault = fault;

      pushUnits(SPS, PPS, KEYFRAME);

      expect(requestKeyframe).toHaveBeenCalledTimes(1);
    },
  );

  it('restarts a failed decoder at the next keyframe', () => {
    const {decoder, pushUnits} = createLiveSource();
    decoder.fault = 'rejectsInput';
    pushUnits(INTER_FRAME);
    decoder.fault = null;

    pushUnits(KEYFRAME);

    expect(decoder.startCount).toBe(2);
  });

  it('stops a decoder that produces no frame for over 2 s', () => {
    const {decoder, pushUnits} = createLiveSource();
    decoder.fault = 'noOutput';
    pushUnits(INTER_FRAME);

    jest.advanceTimersByTime(2001);
    pushUnits(INTER_FRAME);

    expect(decoder.configuration).toBeNull();
  });

  it('keeps decoding after a pause in the stream', () => {
    const {decoder, pushUnits} = createLiveSource();

    jest.advanceTimersByTime(5000);
    pushUnits(INTER_FRAME);

    expect(decoder.inputCount).toBe(2);
  });
});

describe('frozen picture', () => {
  it.each([
    [999, false],
    [1000, true],
  ])('after %d ms without a frame, isFrozen is %s', (elapsedMs, expected) => {
    const {states} = createLiveSource();

    jest.advanceTimersByTime(elapsedMs);

    expect(states.at(-1).isFrozen).toBe(expected);
  });

  it('is live again at the next frame', () => {
    const {states, pushUnits} = createLiveSource();
    jest.advanceTimersByTime(1000);

    pushUnits(INTER_FRAME);

    expect(states.at(-1).isFrozen).toBe(false);
  });

  it('is frozen as soon as decoding is suspended', () => {
    const {source, states} = createLiveSource();

    source.suspend();

    expect(states.at(-1).isFrozen).toBe(true);
  });

  it('emits no state for further live frames', () => {
    const {states, pushUnits} = createLiveSource();

    pushUnits(INTER_FRAME);

    expect(states).toHaveLength(1);
  });

  it('yields no thumbnail', async () => {
    const {source} = createLiveSource();
    jest.advanceTimersByTime(1000);

    expect(await source.captureThumbnail(false)).toBeNull();
  });
});

it('yields no thumbnail when the capture takes over 2 s', async () => {
  const {source, decoder} = createLiveSource();
  decoder.captureThumbnail = () => new Promise(() => {});

  const thumbnail = source.captureThumbnail(false);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await thumbnail).toBeNull();
});

describe('malformed input', () => {
  const validUnit = fc.constantFrom(
    encodeAnnexB([SPS, PPS, KEYFRAME]),
    encodeAnnexB([...HEVC_PARAMETER_SETS, '2801af']),
  );
  const malformedUnit = fc.oneof(
    fc.uint8Array(),
    fc
      .tuple(validUnit, fc.nat())
      .map(([bytes, length]) => bytes.slice(0, length % bytes.length)),
    fc
      .tuple(validUnit, fc.nat(), fc.nat(7))
      .map(([bytes, index, bit]) =>
        bytes.map((byte, byteIndex) =>
          byteIndex === index % bytes.length ? byte ^ (1 << bit) : byte,
        ),
      ),
  );

  it('decodes the next valid keyframe after arbitrary, truncated and bit-flipped units', () => {
    const property = fc.property(fc.array(malformedUnit), units => {
      const {source, decoder, pushUnits} = createSource();
      units.forEach(unit => source.pushAccessUnit(unit));

      pushUnits(PORTRAIT_SPS, PPS, KEYFRAME);

      expect(decoder.configuration).toMatchObject({
        codec: 'h264',
        width: 720,
        height: 1280,
      });
      source.reset();
    });

    fc.assert(property, {seed: 1, numRuns: 500});
  });
});
