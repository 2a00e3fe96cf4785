import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  countDecodedPictures,
  createJoinedLink,
  createStreamingLink,
} from '../support/linkFixture';

/** Records each live view request and handshake with its time, rounded to half seconds. */
function recordRecoverySteps({camera}) {
  const stepNames = {enableLiveView: 'request', registerGimbal: 'handshake'};
  const startMs = performance.now();
  const steps = [];
  camera.events.on('command', ({name}) => {
    if (name in stepNames) {
      steps.push(
        `${stepNames[name]} at ${
          Math.round((performance.now() - startMs) / 500) / 2
        } s`,
      );
    }
  });
  return steps;
}

/** A link whose last live view request is over 2 s old. */
async function createSteadyLink(options) {
  const fixture = await createStreamingLink(options);
  await advanceTime(1000);
  return {...fixture, steps: recordRecoverySteps(fixture)};
}

const holdStick = link =>
  setInterval(() => link.sendStick({pan: 0.2, tilt: 0}), 50);

describe('a lost video datagram', () => {
  it.each([
    ['Pocket 4 Pro', 350, ['request at 0 s']],
    ['Pocket 3', 500, ['handshake at 0 s', expect.stringContaining('request')]],
  ])(
    'on a %s costs at most %d ms of picture, even while the stick is held',
    async (model, durationMs, expectedSteps) => {
      const {link, transports, decoder, steps} = await createSteadyLink({
        model,
      });
      holdStick(link);

      transports.dropNextDatagram('video');
      await advanceTime(durationMs);

      expect(await countDecodedPictures(decoder, 5000)).toBe(125);
      expect(steps).toEqual(expectedSteps);
    },
  );

  it('waits until 2 s after the previous keyframe request', async () => {
    const {transports, recordCommandTimes} = await createSteadyLink();
    const requestTimes = recordCommandTimes('enableLiveView');
    transports.dropNextDatagram('video');
    await advanceTime(600);

    transports.dropNextDatagram('video');
    await advanceTime(5000);

    expect(requestTimes).toHaveLength(2);
    expect(requestTimes[1] - requestTimes[0]).toBeGreaterThanOrEqual(2000);
  });

  it('escalates to a handshake when no keyframe answers', async () => {
    const {camera, transports, steps} = await createSteadyLink();
    camera.faults.commands.enableLiveView = 'ignored';

    transports.dropNextDatagram('video');
    await advanceTime(4250);

    expect(steps).toEqual([
      'request at 0 s',
      'request at 2 s',
      'handshake at 4 s',
    ]);
  });
});

it('restores the picture within 350 ms of an outage that filled the send window', async () => {
  const {transports, decoder, steps} = await createSteadyLink({
    stream: {bitRate: 4000000},
  });
  transports.conditions.isOutage = true;
  await advanceTime(500);

  transports.conditions.isOutage = false;
  await advanceTime(350);

  expect(await countDecodedPictures(decoder, 200)).toBe(5);
  expect(steps).toEqual(['request at 0.5 s']);
});

it('requests a keyframe after a decoder error', async () => {
  const {decoder, steps} = await createSteadyLink();
  decoder.fault = 'rejectsInput';
  await advanceTime(40);

  decoder.fault = null;
  await advanceTime(5000);

  expect(steps).toEqual(['request at 0 s']);
});

describe('a stall while telemetry continues', () => {
  it.each([
    ['Pocket 4 Pro', 'enable', ['request at 2 s']],
    [
      'Pocket 4 Pro',
      'handshake',
      ['request at 2 s', 'handshake at 3.5 s', 'request at 3.5 s'],
    ],
    ['Pocket 3', 'enable', ['handshake at 2 s', 'request at 2 s']],
  ])(
    'ends on a %s that needs a new %s',
    async (model, requiredRecovery, expectedSteps) => {
      const {camera, decoder, steps} = await createSteadyLink({model});

      camera.stallVideo(requiredRecovery);
      await advanceTime(4000);

      expect(await countDecodedPictures(decoder, 1000)).toBe(25);
      expect(steps).toEqual(expectedSteps);
    },
  );

  it('is left alone until the stick is released', async () => {
    const {link, camera, steps} = await createSteadyLink();
    const stickTimer = holdStick(link);
    setTimeout(() => clearInterval(stickTimer), 4800);

    camera.stallVideo('enable');
    await advanceTime(6000);

    expect(steps).toEqual(['request at 5 s']);
  });

  it('is left alone for 4 s after a setting command', async () => {
    const {link, camera, steps} = await createSteadyLink();
    link.setEv(1);

    camera.stallVideo('enable');
    await advanceTime(5000);

    expect(steps).toEqual(['request at 4 s']);
  });

  it('is treated after 6 s although setting commands continue', async () => {
    const {link, camera, steps} = await createSteadyLink();
    setInterval(() => link.setEv(1), 1000);

    camera.stallVideo('enable');
    await advanceTime(7000);

    expect(steps).toEqual(['request at 6 s']);
  });
});

describe('a recovery handshake', () => {
  it.each([
    [
      'finds the camera silent',
      2000,
      ({transports}) => (transports.conditions.isOutage = true),
    ],
    [
      'finds the connection held',
      2000,
      ({camera}) => (camera.faults.isConnectionHeld = true),
    ],
    [
      'brings no picture',
      16100,
      ({camera}) => (camera.faults.busy = 'videoUnanswered'),
    ],
  ])(
    'that %s ends in datalinkLost within %d ms',
    async (_, timeoutMs, injectFault) => {
      const fixture = await createSteadyLink({model: 'Pocket 3'});
      const onDatalinkLost = fixture.spyOnEvent('datalinkLost');
      injectFault(fixture);

      fixture.link.requestKeyframe();
      await advanceTime(timeoutMs);

      expect(onDatalinkLost).toHaveBeenCalledTimes(1);
      expect(fixture.transports.countOpenResources().udpSockets).toBe(0);
    },
  );
});

describe('before the first picture', () => {
  it('repeats the request at 8 s and the handshake at 16 s when no video arrives', async () => {
    const fixture = await createJoinedLink({faults: {busy: 'videoUnanswered'}});
    await waitForResult(fixture.link.openDatalink(fixture.signal));
    const steps = recordRecoverySteps(fixture);

    await advanceTime(16100);

    expect(steps).toEqual(['request at 8 s', 'handshake at 16 s']);
  });

  it('repeats the request at 5 s when only inter pictures arrive', async () => {
    const fixture = await createStreamingLink();
    fixture.transports.dropNextDatagram('enableLiveView');
    await waitForResult(fixture.link.openDatalink(fixture.signal));
    const steps = recordRecoverySteps(fixture);

    await advanceTime(9000);

    expect(steps).toEqual(['request at 5 s']);
  });
});
