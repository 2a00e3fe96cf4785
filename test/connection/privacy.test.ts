import {Buffer} from 'buffer';

import {LinkError} from '../../camera/LinkError';
import {selectLogEntries} from '../../store/connectionLog';
import {connectUntil, launchStore} from '../support/launchStore';

async function connectAndRejoin() {
  const app = await connectUntil('streaming');
  app.camera.accessPoint.stop();
  await app.waitForPhase('reconnecting');
  await app.waitForPhase('streaming');
  return app;
}

it.each([
  ['the store, which holds the log', app => app.store.getState()],
  ['storage', app => [...app.storage.items]],
])('keeps the Wi-Fi password out of %s', async (_location, readContent) => {
  const app = await connectAndRejoin();
  const password = Buffer.from(app.camera.accessPoint.password);

  const content = JSON.stringify(readContent(app));

  expect(content).toContain('Studio Left');
  expect(content).not.toContain(password.toString());
  expect(content).not.toContain(password.toString('hex'));
});

it('keeps a system error that quotes the password out of the log', async () => {
  const app = await launchStore();
  app.transports.wifi.joinNetwork = async ({password}) => {
    throw new LinkError('wifiFailed', `Invalid passphrase ${password}`);
  };

  await app.tapCamera();
  await app.waitForPhase('controlOnly');

  const log = JSON.stringify(selectLogEntries(app.store.getState()));
  expect(log).toContain('wifiFailed');
  expect(log).not.toContain(app.camera.accessPoint.password);
});

it('contacts no host but the camera', async () => {
  const openConnection = jest.fn();
  Object.assign(global, {
    fetch: openConnection,
    XMLHttpRequest: openConnection,
    WebSocket: openConnection,
  });

  const {transports} = await connectAndRejoin();

  expect([...transports.contactedHosts]).toEqual([transports.address.host]);
  expect(openConnection).not.toHaveBeenCalled();
});
