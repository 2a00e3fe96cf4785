import {defineConfig} from '@playwright/test';

import {findChromium} from './scripts/findChromium';

// PREVIEW_ORIGIN names a preview that is already running, such as http://127.0.0.1:8081.
const runningOrigin = process.env.PREVIEW_ORIGIN;
const TEST_PORT = '8097';

export default defineConfig({
  outputDir: process.env.TEST_OUTPUT_DIRECTORY ?? 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  // The simulated camera runs in real time, and a browser without a GPU needs about two cores.
  workers: '50%',
  timeout: 90_000,
  expect: {timeout: 20_000},
  projects: [
    {name: 'e2e', testDir: 'test', testMatch: '{acceptance,e2e}/*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: {deviceScaleFactor: 2},
    },
  ],
  use: {
    baseURL: runningOrigin ?? `http://127.0.0.1:${TEST_PORT}`,
    hasTouch: true,
    launchOptions: {executablePath: findChromium()},
  },
  webServer: runningOrigin
    ? undefined
    : {
        command: 'npm run dev',
        env: {PORT: TEST_PORT},
        wait: {stdout: /Preview: /},
        timeout: 600_000,
      },
});
