import {spawn} from 'node:child_process';
import {setTimeout as waitForTimeout} from 'node:timers/promises';

// Metro serves every project file, so it must listen on loopback only.
const HOST = '127.0.0.1';
const PORT = process.env.PORT ?? '8081';
const ORIGIN = `http://${HOST}:${PORT}`;
const BUNDLE_URL = `${ORIGIN}/dev/preview.bundle?platform=web&dev=false&minify=false`;
const POLL_INTERVAL_MS = 250;

function startMetro(): void {
  const metro = spawn(
    process.execPath,
    [
      require.resolve('@react-native-community/cli/build/bin.js'),
      'start',
      '--host',
      HOST,
      '--port',
      PORT,
      '--no-interactive',
    ],
    {stdio: 'inherit'},
  );
  metro.on('exit', exitCode => process.exit(exitCode ?? 0));
  process.on('SIGINT', () => metro.kill());
  process.on('SIGTERM', () => metro.kill());
}

/** Builds the bundle once, so that the printed URL opens without a wait. */
async function waitForBundle(): Promise<void> {
  let response: Response | null = null;
  while (response === null) {
    await waitForTimeout(POLL_INTERVAL_MS);
    response = await fetch(BUNDLE_URL).catch(() => null);
  }
  const body = await response.text();
  if (!response.ok) {
    console.error(
      `The preview bundle failed with status ${response.status}: ${body}`,
    );
  }
}

startMetro();
waitForBundle().then(() => console.log(`\nPreview: ${ORIGIN}/dev/index.html`));
