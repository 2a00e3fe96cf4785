import {AbortError} from '../../helpers/async';
import {recordCommands} from '../simulator/recordCommands';
import {runBluetoothSteps, runConnectionSteps} from '../support/connectLink';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {
  createLinkFixture,
  createPairedLink,
  createStreamingLink,
} from '../support/linkFixture';

it.each([
  ['disconnect', 'the datalink', createStreamingLink],
  ['closeDatalink', 'the datalink', createStreamingLink],
  ['disconnect', 'BLE', createPairedLink],
])(
  'delivers the commands issued just before %s over %s',
  async (method, _, createLink) => {
    const {link, camera} = await createLink();
    link.setExposureMode('manual');
    const commands = recordCommands(camera);

    link.stopGimbal();
    link.stopZoom();
    link.setExposureMode('auto');
    link.setGimbalSettings({speed: 'slow', isTiltLocked: true});
    link[method]();
    await advanceTime(1000);

    expect(new Set(commands)).toEqual(
      new Set([
        {name: 'stopGimbal'},
        {name: 'stopZoom'},
        {name: 'setExposureMode', mode: 'auto'},
        {name: 'setGimbalSpeed', speed: 'slow'},
        {name: 'setTiltLock', isLocked: true},
      ]),
    );
  },
);

it('connects again while the previous BLE connection is still writing its stops', async () => {
  const {link, camera, transports} = await createPairedLink();
  link.stopGimbal();
  link.stopZoom();
  link.disconnect();

  await waitForResult(runBluetoothSteps(link, camera.identity));
  await advanceTime(1000);

  expect(transports.countOpenResources().bleConnections).toBe(1);
});

it.each([
  ['the BLE connection', 5],
  ['notification set-up', 100],
  ['pairing', 300],
  ['the credential read', 800],
  ['the Wi-Fi join', 1285],
  ['the TCP delay', 1500],
  ['the handshake', 1695],
  ['registration', 1800],
])('aborts %s and leaves no timer, socket or network', async (_, elapsedMs) => {
  const {link, camera, transports} = createLinkFixture();
  const outcome = runConnectionSteps(link, camera.identity).catch(
    error => error,
  );
  await advanceTime(elapsedMs);

  link.disconnect();

  expect(await outcome).toBeInstanceOf(AbortError);
  expect(transports.countOpenResources()).toEqual({
    bleScans: 0,
    bleConnections: 0,
    tcpSockets: 0,
    udpSockets: 0,
  });
  expect(transports.getJoinedSsid()).toBeNull();
  camera.powerOff();
  expect(jest.getTimerCount()).toBe(0);
});
