import type {Page} from '@playwright/test';

/** A state is opened once, in portrait, and then photographed at each device size. */
export interface ScreenState {
  /** The start of the file name, such as `monitor-recording`. */
  name: string;
  openState(page: Page): Promise<void>;
  /** Runs after each resize, for what a rotation or a timeout ends, such as a toast. */
  refreshState?(page: Page): Promise<void>;
  /** Also photographed at tablet size. */
  isMainState?: boolean;
}
