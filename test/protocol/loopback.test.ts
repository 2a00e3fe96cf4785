import {readFileSync} from 'node:fs';
import path from 'node:path';
import {setImmediate as waitForIo} from 'node:timers/promises';

import {OsmoCameraLink} from '../../camera/osmo/OsmoCameraLink';
import {CameraSimulator} from '../simulator/CameraSimulator';
import {createLoopbackTransports} from '../simulator/loopbackTransports';
import {attachVideoSource} from '../support/attachVideoSource';
import {runConnectionSteps} from '../support/connectLink';
import {waitForResult} from '../support/fakeClock';

const DELIMITERS = {h264: '0000000109', hevc: '000000014601'};
const TIME_STEP_MS = 5;
const GROUP_LENGTH = 63 * 1452;

function readAccessUnits(fileName) {
  const stream = readFileSync(
    path.join(__dirname, '../fixtures/video', fileName),
  );
  const delimiter = DELIMITERS[path.extname(fileName).slice(1)];
  const accessUnits = [];
  for (let start = 0; start < stream.length; ) {
    const nextStart = stream.indexOf(delimiter, start + 1, 'hex');
    const end = nextStart === -1 ? stream.length : nextStart;
    accessUnits.push(stream.subarray(start, end));
    start = end;
  }
  return accessUnits;
}

/** The sockets are real and the clock is fake, so a slow machine cannot turn a delay into a loss. */
async function advanceTimeWithIo(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    jest.advanceTimersByTime(TIME_STEP_MS);
    await waitForIo();
    await waitForIo();
  }
}

let closeLoopback;

async function connectOverLoopback(cameraOptions, conditions) {
  const camera = new CameraSimulator(cameraOptions);
  const transports = await createLoopbackTransports(camera);
  Object.assign(transports.conditions, conditions);
  const link = new OsmoCameraLink(transports);
  closeLoopback = () => {
    link.disconnect();
    transports.close();
  };
  const {decoder} = attachVideoSource(link);
  const decoderInputs = [];
  decoder.onInput = data => decoderInputs.push(data);
  await waitForResult(
    runConnectionSteps(link, camera.identity),
    advanceTimeWithIo,
  );
  return {link, decoder, decoderInputs};
}

afterEach(() => {
  closeLoopback?.();
  closeLoopback = undefined;
});

it('has a fixture whose keyframe spans more than 63 fragments', () => {
  expect(readAccessUnits('large-keyframe.hevc')[0].length).toBeGreaterThan(
    GROUP_LENGTH,
  );
});

describe.each([
  ['landscape.h264', 'Pocket 3', {codec: 'h264', width: 1280, height: 720}],
  ['portrait.hevc', 'Pocket 4', {codec: 'hevc', width: 720, height: 1280}],
  [
    'large-keyframe.hevc',
    'Pocket 4 Pro',
    {codec: 'hevc', width: 1280, height: 720},
  ],
])(
  '%s from a %s over sockets on 127.0.0.1',
  (fileName, model, expectedConfiguration) => {
    it.each([
      ['in order', null, {}],
      [
        'with reordered and duplicated datagrams',
        null,
        {reorderRate: 0.3, duplicateRate: 0.3},
      ],
      ['reordered across sequence wrap-around', 0xffe8, {reorderRate: 0.3}],
    ])(
      'reaches the decoder byte-identical %s',
      async (_, firstSequence, conditions) => {
        const accessUnits = readAccessUnits(fileName);

        const {decoder, decoderInputs} = await connectOverLoopback(
          {model, stream: {accessUnits, firstSequence}},
          conditions,
        );
        await advanceTimeWithIo(600);

        const comparisons = accessUnits.map((accessUnit, index) =>
          accessUnit.equals(decoderInputs[index]),
        );
        expect(comparisons).toEqual([true, true, true, true, true, true]);
        expect(decoder.configuration).toMatchObject(expectedConfiguration);
      },
    );
  },
);

it('sends a command and reads its effect over sockets on 127.0.0.1', async () => {
  const {link} = await connectOverLoopback();

  const result = link.sendZoomTarget(2);
  await advanceTimeWithIo(1000);

  expect(await result).toBe('accepted');
  expect(link.getTelemetry().zoom).toBe(2);
});
