import type {Page} from '@playwright/test';

import {openTabWithoutCamera} from '../../e2e/support/presets';
import {getButton} from '../../e2e/support/preview';
import type {ScreenState} from '../ScreenState';
import {scrollToHeading} from '../scrollToHeading';

const openSettings = (page: Page) => openTabWithoutCamera(page, 'Settings');

async function openLegal(page: Page) {
  await openSettings(page);
  await getButton(page, 'Legal and licences').click();
}

export const states: ScreenState[] = [
  {name: 'settings-list', isMainState: true, openState: openSettings},
  {name: 'settings-legal', openState: openLegal},
  {
    name: 'settings-credits',
    openState: openLegal,
    refreshState: page => scrollToHeading(page, 'Credits'),
  },
  {
    name: 'settings-licence-text',
    async openState(page) {
      await openLegal(page);
      await getButton(page, 'react-native, MIT').click();
    },
    refreshState: page =>
      getButton(page, 'react-is, MIT').evaluate(row => row.scrollIntoView()),
  },
  {
    name: 'settings-delete-confirmation',
    async openState(page) {
      await openSettings(page);
      await getButton(page, 'Delete all data').click();
    },
  },
];
