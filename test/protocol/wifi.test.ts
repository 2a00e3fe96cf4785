import {LinkError} from '../../camera/LinkError';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {createJoinedLink, createPairedLink} from '../support/linkFixture';

it('joins a network that appears after 60 s', async () => {
  const {transports} = await createJoinedLink({
    faults: {accessPointDelayMs: 60000, sendsBlePushes: false},
  });

  expect(transports.getJoinedSsid()).toBe('Studio Left');
});

it('reports wifiNotFound after 90 s', async () => {
  const {link, signal} = await createPairedLink({
    faults: {accessPointDelayMs: 200000, sendsBlePushes: false},
  });
  await waitForResult(link.readWifiCredentials(signal));
  const onError = jest.fn();

  link.joinWifi(signal).catch(onError);
  await advanceTime(90000);

  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'wifiNotFound'}),
  );
});

it('continues after a join that the system could not confirm', async () => {
  const {link, transports, signal} = await createJoinedLink();
  transports.conditions.wifiError = 'wifiUnconfirmed';

  await expect(waitForResult(link.joinWifi(signal))).resolves.toBeUndefined();
});

it('uses the new SSID and password after a rename and a Wi-Fi reset', async () => {
  const {link, camera, transports, signal} = await createJoinedLink();
  camera.setName('Stage Right');
  camera.accessPoint.resetPassword();

  await waitForResult(link.readWifiCredentials(signal));
  await waitForResult(link.joinWifi(signal));

  expect(transports.getJoinedSsid()).toBe('Stage Right');
});

it('reuses the credentials of the last join when the camera withholds them', async () => {
  const {link, camera, signal} = await createJoinedLink();
  camera.faults.busy = 'credentialsWithheld';

  expect(await waitForResult(link.readWifiCredentials(signal))).toEqual({
    ssid: 'Studio Left',
  });
});

it('does not reuse credentials that the network rejected', async () => {
  const {link, camera, transports, signal} = await createJoinedLink();
  transports.conditions.wifiError = 'wifiFailed';
  await waitForResult(link.joinWifi(signal).catch(() => {}));
  camera.faults.busy = 'credentialsWithheld';

  await expect(
    waitForResult(link.readWifiCredentials(signal)),
  ).rejects.toMatchObject({code: 'cameraBusy'});
});

it('keeps a password that the system quotes out of the error and the log', async () => {
  const {link, transports, signal, spyOnEvent} = await createJoinedLink();
  const onLog = spyOnEvent('log');
  transports.wifi.joinNetwork = async ({password}) => {
    throw new LinkError('wifiFailed', `Invalid passphrase ${password}`);
  };

  const error = await waitForResult(
    link.joinWifi(signal).catch(reason => reason),
  );

  expect(error.message).toBe('Wi-Fi join failed: wifiFailed');
  expect(onLog.mock.calls).toEqual([['Wi-Fi join result: wifiFailed']]);
});
