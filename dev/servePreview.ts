import {once} from 'node:events';

import connect from 'connect';
import {createConnectMiddleware, loadConfig} from 'metro';
import serveStatic from 'serve-static';

// The server exposes the project's files, so it listens on loopback only.
const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8081);
const ORIGIN = `http://${HOST}:${PORT}`;
const PAGE_PATH = '/dev/index.html';
const BUNDLE_PATH = '/dev/preview.bundle?platform=web&dev=false&minify=false';

async function servePreview(): Promise<void> {
  const metro = await createConnectMiddleware(await loadConfig({port: PORT}));
  const server = connect()
    .use(serveStatic('.', {index: PAGE_PATH}))
    .use(metro.middleware)
    .listen(PORT, HOST);
  await once(server, 'listening');

  console.log('Building the preview. The first build takes a few minutes.');
  const response = await fetch(ORIGIN + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    console.error(`The build failed with status ${response.status}: ${body}`);
  }
  console.log(`Preview: ${ORIGIN}${PAGE_PATH}`);
}

servePreview();
