import type {Page} from '@playwright/test';

/** Stops publishing the connection's state, so that no timeout ends it between two sizes. */
export const holdConnectionState = (page: Page) =>
  page.evaluate(() => {
    window.panbar.services.connection.events.events.state = [];
  });
