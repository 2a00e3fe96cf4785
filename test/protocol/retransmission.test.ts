import {recordCommands} from '../simulator/recordCommands';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {createStreamingLink} from '../support/linkFixture';

it('retransmits a lost command after 300 ms', async () => {
  const {link, transports, recordCommandTimes} = await createStreamingLink();
  const receiveTimes = recordCommandTimes('setEv');
  transports.dropNextDatagram('setEv');

  const result = link.setEv(1);
  await advanceTime(2000);

  expect(await result).toBe('accepted');
  expect(receiveTimes).toEqual([300]);
});

it('gives up on a command after 2 s', async () => {
  const {link, recordCommandTimes} = await createStreamingLink({
    faults: {commands: {setEv: 'ignored'}},
  });
  const receiveTimes = recordCommandTimes('setEv');

  const result = link.setEv(1);
  await advanceTime(3000);

  expect(await result).toBe('unanswered');
  expect(receiveTimes).toEqual([0, 300, 600, 900, 1200, 1500, 1800]);
});

it('matches each reply to its own request', async () => {
  const {link} = await createStreamingLink({
    faults: {commands: {setTiltLock: 'unsupported'}},
  });

  const results = Promise.all([
    link.setGimbalSettings({isTiltLocked: true}),
    link.setGimbalSettings({speed: 'fast'}),
  ]);

  expect(await waitForResult(results)).toEqual(['unsupported', 'accepted']);
});

it('sends only the first and the newest of values set within 100 ms', async () => {
  const {link, camera} = await createStreamingLink();
  const commands = recordCommands(camera);

  const results = Promise.all([link.setEv(1), link.setEv(2), link.setEv(3)]);

  expect(await waitForResult(results)).toEqual([
    'accepted',
    'superseded',
    'accepted',
  ]);
  expect(commands).toMatchObject([{ev: 1}, {ev: 3}]);
});

it('reports a started recording as accepted when its reply was lost', async () => {
  const {link, transports} = await createStreamingLink();
  transports.dropNextDatagram('reply');

  expect(await waitForResult(link.setRecording(true))).toBe('accepted');
});

describe.each([
  ['setZoom', link => link.sendZoomTarget(3), link => link.stopZoom()],
  ['recenterGimbal', link => link.recenterGimbal(), link => link.stopGimbal()],
  [
    'setTrackingBox',
    link =>
      link.setTrackingBox({
        centerX: 0.5,
        centerY: 0.5,
        width: 0.2,
        height: 0.2,
      }),
    link => link.clearTracking(),
  ],
])('a lost %s', (name, startMotion, stopMotion) => {
  it('is not replayed after its stop', async () => {
    const {link, transports, recordCommandTimes} = await createStreamingLink();
    const receiveTimes = recordCommandTimes(name);
    transports.dropNextDatagram(name);

    const result = startMotion(link);
    stopMotion(link);

    expect(await waitForResult(result)).toBe('superseded');
    expect(receiveTimes).toEqual([]);
  });

  it.each([250, 599, 1000])(
    'is not replayed after an outage of %d ms',
    async outageMs => {
      const {link, transports, recordCommandTimes} =
        await createStreamingLink();
      const receiveTimes = recordCommandTimes(name);
      transports.conditions.isOutage = true;
      startMotion(link);
      await advanceTime(outageMs);

      transports.conditions.isOutage = false;
      await advanceTime(1000);

      expect(receiveTimes).toEqual([]);
    },
  );
});
