import {expect, type Page} from '@playwright/test';

import {NO_EXTRAS} from '../../../camera/control/shot';
import {
  applyScenario,
  expectStoreState,
  getLiveViewPoint,
  getSlider,
  holdPoint,
  trackSubject,
} from '../../e2e/support/monitor';
import {
  getButton,
  openMonitor,
  openPreview,
  readStoreState,
} from '../../e2e/support/preview';
import {setCameraPose} from '../../e2e/support/tools';
import {holdConnectionState} from '../holdConnectionState';
import type {ScreenState} from '../ScreenState';

const PRESETS = [
  {slot: 'A', label: 'Wide', pan: 0, tilt: 0, zoom: 1},
  {slot: 'B', label: 'Host', pan: -17.5, tilt: -6, zoom: 2},
  {slot: 'C', label: 'Guest', pan: 17, tilt: -6, zoom: 2},
];
const ALL_SCOPES = {waveform: true, histogram: true, vectorscope: true};
const LONG_LABELS = ['Guest medium', 'Presentation', 'Overhead'];
/** Points at the studio's window. */
const WHITE_PICTURE_POSE = {pan: -48, tilt: 8, zoom: 4};

const dispatchAction = (page: Page, type: string, payload) =>
  page.evaluate(action => window.panbar.store.dispatch(action), {
    type,
    payload,
  });

const enableTools = settings => (page: Page) =>
  dispatchAction(page, 'monitorSettings/updateMonitorSettings', settings);

const tapButton = (name: string) => (page: Page) => getButton(page, name).tap();

const waitForText = (text: string) => (page: Page) =>
  expect(page.getByText(text).first()).toBeVisible();

async function fillSlots(page: Page, presets = PRESETS) {
  const cameraId = await page.evaluate(() => window.panbar.camera.identity.id);
  for (const preset of presets) {
    await dispatchAction(page, 'presets/setPreset', {
      ...NO_EXTRAS,
      ...preset,
      cameraId,
      savedAt: new Date().toISOString(),
      thumbnail: null,
    });
  }
}

/** Opens the preview with `query` and three presets, then runs `steps`. */
function createState(
  name: string,
  {query = '', open = openMonitor, steps = [], ...options} = {},
): ScreenState {
  return {
    name: `monitor-${name}`,
    async openState(page) {
      await open(page, query);
      for (const runStep of [fillSlots, ...steps]) {
        await runStep(page);
      }
    },
    ...options,
  };
}

async function tapPicture(page: Page) {
  const {x, y} = await getLiveViewPoint(page, 0.35, 0.55);
  await page.touchscreen.tap(x, y);
}

async function lockAeAf(page: Page) {
  const point = await getLiveViewPoint(page, 0.3, 0.6);
  await (await holdPoint(page, point)).releaseFingers();
}

async function showEvPanel(page: Page) {
  await dispatchAction(page, 'monitor/closePanel', undefined);
  for (const name of ['EV', 'Reset EV to 0.0', 'Increase EV', 'Increase EV']) {
    await getButton(page, name).tap();
  }
}

/** Skips the three reconnect attempts, which take a minute. */
async function failConnection(page: Page) {
  const {connection} = await readStoreState(page);
  await dispatchAction(page, 'connection/setConnectionState', {
    ...connection,
    status: 'failed',
    error: 'linkLost',
  });
}

export const states: ScreenState[] = [
  createState('live', {isMainState: true}),
  {name: 'monitor-empty-slots', openState: page => openMonitor(page)},
  createState('long-labels', {
    steps: [
      page =>
        fillSlots(
          page,
          PRESETS.map((preset, index) => ({
            ...preset,
            label: LONG_LABELS[index],
          })),
        ),
    ],
  }),
  createState('recording', {
    isMainState: true,
    steps: [tapButton('Start recording'), waitForText('00:01')],
  }),
  createState('tall-stream', {query: 'scenario=portrait'}),
  createState('tall-stream-scopes', {
    query: 'scenario=portrait',
    steps: [enableTools(ALL_SCOPES)],
  }),
  createState('square-stream', {query: 'scenario=square'}),
  createState('scopes', {isMainState: true, steps: [enableTools(ALL_SCOPES)]}),
  createState('focus-reticle', {refreshState: tapPicture}),
  createState('white-picture', {
    query: 'scenario=low-battery',
    steps: [page => setCameraPose(page, WHITE_PICTURE_POSE)],
    refreshState: tapPicture,
  }),
  createState('tracking', {steps: [trackSubject, waitForText('Tracking')]}),
  createState('ae-af-lock', {steps: [lockAeAf, waitForText('AE/AF L')]}),
  createState('ev-mode', {isMainState: true, refreshState: showEvPanel}),
  createState('exposure-sheet', {
    isMainState: true,
    steps: [
      tapButton('Exposure'),
      page => page.getByRole('radio', {name: 'Mode Manual'}).tap(),
    ],
  }),
  createState('camera-details', {
    query: 'scenario=long-name',
    steps: [tapButton('Camera details')],
  }),
  createState('recall', {
    steps: [
      page =>
        dispatchAction(page, 'presetSettings/updatePresetSettings', {
          recallSeconds: 8,
        }),
    ],
    async refreshState(page) {
      await page.evaluate(() => {
        window.panbar.services.control.stopMotion();
        window.panbar.camera.setPose({pan: 10, tilt: 0, zoom: 1});
      });
      await expectStoreState(page, {camera: {pan: 10}});
      await getButton(page, 'Recall B').tap();
      await page.waitForFunction(
        () => window.panbar.store.getState().recall.current?.progress > 0.4,
      );
    },
  }),
  createState('touch-lock', {
    steps: [tapButton('Touch lock')],
    refreshState: tapPicture,
  }),
  createState('preset-lock', {
    steps: [
      page =>
        dispatchAction(page, 'presetSettings/updatePresetSettings', {
          locked: true,
        }),
    ],
    refreshState: tapButton('Store C'),
  }),
  createState('toast', {
    async refreshState(page) {
      await getButton(page, 'Store B').tap();
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
  }),
  createState('overheat', {
    query: 'scenario=overheat',
    steps: [page => applyScenario(page, 'recording'), waitForText('00:01')],
  }),
  createState('low-battery', {query: 'scenario=low-battery,no-card'}),
  createState('experimental', {
    query: 'model=pocket-3&scenario=unsupported',
    steps: [
      page => getSlider(page, 'Zoom').tap({position: {x: 22, y: 16}}),
      waitForText('isn’t supported'),
    ],
  }),
  createState('control-only', {
    open: openPreview,
    query: 'start=monitor&model=pocket-4&scenario=wifi-fails,ble-control',
    steps: [waitForText('control only')],
  }),
  createState('needs-wifi', {
    open: openPreview,
    query: 'start=monitor&scenario=location-denied',
    steps: [waitForText('needs Wi-Fi')],
  }),
  createState('frozen', {
    query: 'scenario=frozen',
    steps: [holdConnectionState, waitForText('Picture frozen')],
  }),
  createState('playback', {
    query: 'scenario=playback',
    steps: [waitForText('Return to live view')],
  }),
  createState('reconnecting', {
    query: 'scenario=power-off',
    steps: [waitForText('1 of 3'), holdConnectionState],
  }),
  createState('failed', {
    query: 'scenario=power-off',
    steps: [waitForText('1 of 3'), holdConnectionState, failConnection],
  }),
  createState('no-camera', {
    open: openPreview,
    query: 'start=connect',
    steps: [tapButton('Continue without a camera')],
  }),
  createState('clean-view', {
    query: 'model=pocket-4',
    steps: [tapButton('Tools'), tapButton('Clean view')],
  }),
  createState('everything', {
    isMainState: true,
    query: 'model=pocket-4&scenario=overheat,low-battery',
    steps: [enableTools({...ALL_SCOPES, falseColor: true, focusCheck: true})],
    refreshState: tapButton('Store B'),
  }),
];
