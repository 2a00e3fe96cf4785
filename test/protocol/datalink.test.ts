import {waitForDelay} from '../../helpers/async';
import {connectLink} from '../support/connectLink';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  countDecodedPictures,
  createJoinedLink,
  createLinkFixture,
  createStreamingLink,
} from '../support/linkFixture';

it.each(['Pocket 4 Pro', 'Pocket 4', 'Pocket 3'])(
  'keeps a %s streaming beyond its registration timeout',
  async model => {
    const {decoder} = await createStreamingLink({model});

    expect(await countDecodedPictures(decoder, 12000)).toBe(300);
  },
);

it('connects at the minimum BLE MTU to a camera that joins split writes', async () => {
  const fixture = createLinkFixture({faults: {joinsBleWrites: true}});
  fixture.transports.conditions.bleMtu = 23;

  const {decoder} = await connectLink(fixture);

  expect(await countDecodedPictures(decoder, 200)).toBe(5);
});

it('keeps streaming when BLE drops', async () => {
  const {camera, decoder} = await createStreamingLink();

  camera.disconnectBluetooth();

  expect(await countDecodedPictures(decoder, 4000)).toBe(100);
});

describe('opening', () => {
  const failTcpSlowly = ({transports, signal}) => {
    transports.sockets.openTcpSocket = async (_host, _port, timeoutMs) => {
      await waitForDelay(timeoutMs, signal);
      throw new Error('TCP connection timed out');
    };
  };

  it.each([
    [
      'noDatagrams',
      'a VPN drops UDP',
      ({transports}) => (transports.conditions.isUdpBlocked = true),
    ],
    [
      'localNetworkDenied',
      'the permission is denied',
      ({transports}) => (transports.conditions.isLocalNetworkDenied = true),
    ],
    [
      'connectionHeld',
      'an earlier connection is held',
      ({camera}) => (camera.faults.isConnectionHeld = true),
    ],
    [
      'socketFailed',
      'the phone has no address',
      ({camera}) => camera.accessPoint.stop(),
    ],
    [
      'noDatagrams',
      'TCP times out as well',
      fixture => {
        fixture.transports.conditions.isOutage = true;
        failTcpSlowly(fixture);
      },
    ],
  ])(
    'reports %s after 12 s and closes its sockets when %s',
    async (code, _, injectFault) => {
      const fixture = await createJoinedLink();
      injectFault(fixture);
      const onError = jest.fn();

      fixture.link.openDatalink(fixture.signal).catch(onError);
      await advanceTime(12000);

      expect(onError).toHaveBeenCalledWith(expect.objectContaining({code}));
      expect(fixture.transports.countOpenResources()).toMatchObject({
        tcpSockets: 0,
        udpSockets: 0,
      });
    },
  );

  it('connects once the camera releases the earlier connection', async () => {
    const {link, camera, signal} = await createJoinedLink({
      faults: {isConnectionHeld: true},
    });
    const opening = link.openDatalink(signal);
    await advanceTime(9000);

    camera.faults.isConnectionHeld = false;
    await waitForResult(opening);

    expect(await waitForResult(link.setEv(1))).toBe('accepted');
  });

  it('tries UDP when TCP fails', async () => {
    const fixture = await createJoinedLink();
    failTcpSlowly(fixture);

    await waitForResult(fixture.link.openDatalink(fixture.signal));

    expect(await waitForResult(fixture.link.setEv(1))).toBe('accepted');
  });

  it('starts the video when TCP failed in an outage that ended before the handshake', async () => {
    const {link, transports, decoder, signal} = await createJoinedLink();
    transports.conditions.isOutage = true;
    link.openDatalink(signal);
    await advanceTime(1500);

    transports.conditions.isOutage = false;
    await advanceTime(1500);

    expect(await countDecodedPictures(decoder, 1000)).toBe(25);
  });

  it('replaces an open datalink', async () => {
    const {link, transports, signal} = await createStreamingLink();

    await waitForResult(link.openDatalink(signal));

    expect(transports.countOpenResources()).toMatchObject({
      tcpSockets: 1,
      udpSockets: 1,
    });
  });
});

describe('silence', () => {
  it.each([
    [1900, 0],
    [2000, 1],
    [6000, 1],
  ])(
    'after %d ms has reported datalinkLost %d times',
    async (durationMs, expectedCount) => {
      const {transports, spyOnEvent} = await createStreamingLink();
      const onDatalinkLost = spyOnEvent('datalinkLost');

      transports.conditions.isOutage = true;
      await advanceTime(durationMs);

      expect(onDatalinkLost).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    [100, 0],
    [250, 1],
  ])(
    'after an outage of %d ms reports trafficResumed %d times',
    async (durationMs, expectedCount) => {
      const {transports, spyOnEvent} = await createStreamingLink();
      const onTrafficResumed = spyOnEvent('trafficResumed');
      transports.conditions.isOutage = true;
      await advanceTime(durationMs);

      transports.conditions.isOutage = false;
      await advanceTime(500);

      expect(onTrafficResumed).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
