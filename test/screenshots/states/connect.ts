import {expect, type Page} from '@playwright/test';

import {
  openConnect,
  saveCameras,
  swipeRowOpen,
} from '../../e2e/support/connect';
import {openTab} from '../../e2e/support/presets';
import {getButton, openMonitor, openPreview} from '../../e2e/support/preview';
import {holdConnectionState} from '../holdConnectionState';
import type {ScreenState} from '../ScreenState';

const STEP_TIMEOUT_MS = 15000;

const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).first()).toBeVisible({
    timeout: 2 * STEP_TIMEOUT_MS,
  });

/** A state that `scenario` leads to, when `actions` are tapped in turn, and that shows `text`. */
function createState(name, {scenario = '', actions = [], text}): ScreenState {
  return {
    name: `connect-${name}`,
    async openState(page) {
      await openConnect(page, scenario);
      for (const action of actions) {
        await getButton(page, action).tap();
      }
      await expectText(page, text);
      await holdConnectionState(page);
    },
  };
}

const SCAN = ['Scan'];
const CONNECT = ['Scan', /Studio Left/];

export const states: ScreenState[] = [
  {
    name: 'onboarding',
    isMainState: true,
    async openState(page) {
      await openPreview(page);
      await expectText(page, 'Welcome to Panbar');
    },
  },
  createState('idle', {text: 'No saved cameras yet'}),
  createState('permission-needed', {
    scenario: 'permissions-undetermined',
    text: 'Bluetooth needed',
  }),
  createState('location-rationale', {
    scenario: 'permissions-undetermined',
    actions: SCAN,
    text: 'Allow location',
  }),
  createState('permission-denied', {
    scenario: 'bluetooth-denied',
    text: 'Open Settings',
  }),
  createState('bluetooth-off', {
    scenario: 'bluetooth-off',
    text: 'Open Settings',
  }),
  createState('scanning', {
    scenario: 'nothing-found',
    actions: SCAN,
    text: 'Looking for cameras',
  }),
  createState('nothing-found', {
    scenario: 'nothing-found',
    actions: SCAN,
    text: 'No cameras found',
  }),
  {
    ...createState('results', {actions: SCAN, text: 'Travel Cam'}),
    isMainState: true,
  },
  createState('long-names', {
    scenario: 'long-name',
    actions: SCAN,
    text: 'Main Hall',
  }),
  createState('step-bluetooth', {
    scenario: 'bluetooth-unanswered',
    actions: CONNECT,
    text: 'Reaching the camera',
  }),
  createState('step-pairing', {
    scenario: 'busy-silent',
    actions: CONNECT,
    text: 'Pairing with',
  }),
  createState('step-wifi', {
    scenario: 'wifi-slow',
    actions: CONNECT,
    text: 'Joining the',
  }),
  createState('step-video', {
    scenario: 'no-video',
    actions: CONNECT,
    text: 'Starting the live view',
  }),
  createState('approval', {
    scenario: 'approval',
    actions: CONNECT,
    text: 'Approve on the camera',
  }),
  createState('timeout', {
    scenario: 'approval',
    actions: CONNECT,
    text: 'then retry',
  }),
  createState('busy', {
    scenario: 'busy-disconnects',
    actions: CONNECT,
    text: 'Camera busy',
  }),
  {
    name: 'connect-forget',
    async openState(page) {
      await openConnect(page);
      await saveCameras(page);
    },
    refreshState: page => swipeRowOpen(page, 'Travel Cam'),
  },
  {
    name: 'connection-log',
    async openState(page) {
      await openMonitor(page);
      await openTab(page, 'Settings');
      await getButton(page, 'Connection log').tap();
      await expectText(page, 'Streaming');
    },
  },
  {
    name: 'connection-log-empty',
    async openState(page) {
      await openConnect(page);
      await getButton(page, 'Continue without a camera').tap();
      await openTab(page, 'Settings');
      await getButton(page, 'Connection log').tap();
      await expectText(page, 'Nothing logged yet');
    },
  },
];
