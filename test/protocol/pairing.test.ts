import {
  PAIRING_ID,
  runBluetoothSteps,
  runConnectionSteps,
} from '../support/connectLink';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {createLinkFixture, createPairedLink} from '../support/linkFixture';

it('reports the prompt and waits for approval without resending', async () => {
  const {link, camera, spyOnEvent, recordCommandTimes} = createLinkFixture({
    faults: {approval: 'prompt'},
  });
  const onApprovalRequested = spyOnEvent('approvalRequested');
  const requestTimes = recordCommandTimes('requestPairing');

  runBluetoothSteps(link, camera.identity);
  await advanceTime(6000);

  expect(onApprovalRequested).toHaveBeenCalledTimes(1);
  expect(requestTimes).toHaveLength(1);
});

it.each(['prompt', 'silent'])(
  'continues after a late approval on a camera whose approval is %s',
  async approval => {
    const {link, camera} = createLinkFixture({faults: {approval}});
    const connection = runConnectionSteps(link, camera.identity);
    await advanceTime(20000);

    camera.approvePairing();
    await waitForResult(connection);
    await advanceTime(2000);

    expect(link.isBluetoothConnected()).toBe(true);
  },
);

it('resends an unanswered pairing request at 2.5 s and 5 s', async () => {
  const {link, camera, signal, recordCommandTimes} = createLinkFixture({
    faults: {busy: 'pairingUnanswered'},
  });
  await waitForResult(link.connectBluetooth(camera.identity, signal));
  const requestTimes = recordCommandTimes('requestPairing');

  link.pairCamera(PAIRING_ID, signal);
  await advanceTime(20000);

  expect(requestTimes).toEqual([120, 2500, 5000]);
});

it('pairs on the second retry with a camera that refuses for 5 s after a disconnect', async () => {
  const {link, camera, recordCommandTimes} = await createPairedLink({
    faults: {pairingCooldownMs: 5000},
  });
  const requestTimes = recordCommandTimes('requestPairing');

  await waitForResult(runBluetoothSteps(link, camera.identity));

  expect(requestTimes).toHaveLength(3);
});

it.each([
  {busy: 'pairingRefused'},
  {busy: 'pairingDisconnects'},
  {busy: 'credentialsWithheld'},
  {isUnactivated: true},
])(
  'reports cameraBusy within 15 s for %j, with 2 s for each BLE connection',
  async faults => {
    const {link, camera, transports} = createLinkFixture({faults});
    transports.conditions.bleConnectMs = 2000;
    const onError = jest.fn();

    runConnectionSteps(link, camera.identity).catch(onError);
    await advanceTime(14999);

    expect(onError).toHaveBeenCalledWith(
      expect.objectContaining({code: 'cameraBusy'}),
    );
  },
);

it('sends a keepalive every second once paired', async () => {
  const {recordCommandTimes} = await createPairedLink({
    faults: {sendsBlePushes: false},
  });
  const keepaliveTimes = recordCommandTimes('keepAlive');

  await advanceTime(3500);

  expect(keepaliveTimes).toEqual([1000, 2000, 3000]);
});

it('reports a BLE drop after pairing', async () => {
  const {link, camera, spyOnEvent} = await createPairedLink();
  const onBluetoothLost = spyOnEvent('bluetoothLost');

  camera.disconnectBluetooth();

  expect(onBluetoothLost).toHaveBeenCalledTimes(1);
  expect(link.isBluetoothConnected()).toBe(false);
});
