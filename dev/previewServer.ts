import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import connect from 'connect';
import {createConnectMiddleware, loadConfig} from 'metro';
import serveStatic from 'serve-static';

// The server exposes the project's files, so it listens on loopback only.
const HOST = '127.0.0.1';
const PAGE_PATH = '/dev/index.html';
const BUNDLE_PATH = '/dev/preview.bundle?platform=web&dev=false&minify=false';

/** Resolves with the preview's URL once its bundle is built. `port` 0 selects a free port. */
export async function startPreviewServer(port: number): Promise<string> {
  const metro = await createConnectMiddleware({
    ...(await loadConfig()),
    reporter: {update: () => {}},
  });
  const server = connect()
    .use(serveStatic('.', {index: PAGE_PATH}))
    .use(metro.middleware)
    .listen(port, HOST);
  await once(server, 'listening');
  const origin = `http://${HOST}:${(server.address() as AddressInfo).port}`;

  const response = await fetch(origin + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `The preview build failed with status ${response.status}: ${body}`,
    );
  }
  return origin + PAGE_PATH;
}
