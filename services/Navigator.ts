import type {Unsubscribe} from '../helpers/events';

export const TAB_SCREENS = ['Monitor', 'Presets', 'Settings'] as const;

export type TabScreen = (typeof TAB_SCREENS)[number];
/** Pushed on the Settings tab's stack. */
export type DetailScreen = 'Legal' | 'ConnectionLog';
export type ScreenName = 'Onboarding' | 'Connect' | TabScreen | DetailScreen;
/** `Tabs` opens on Monitor. */
export type RootName = 'Onboarding' | 'Connect' | 'Tabs';

/** Screens draw their own headers; the navigator draws only the tab bar. */
export interface Navigator {
  /** Does nothing when `root` is already shown. */
  showRoot(root: RootName): void;
  selectTab(tab: TabScreen): void;
  pushScreen(screen: DetailScreen): void;
  popScreen(): void;
  /** Hides the tab bar and the system bars. Pass true only while Monitor is visible. */
  setMonitorFullScreen(isFullScreen: boolean): void;
  setTabsLocked(isLocked: boolean): void;
  subscribeToVisibleScreen(listener: (screen: ScreenName) => void): Unsubscribe;
  /** Reports a press on the tab bar while it is locked. */
  subscribeToLockedTabPress(listener: () => void): Unsubscribe;
}
