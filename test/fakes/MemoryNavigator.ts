import {createNanoEvents} from 'nanoevents';

import type {Unsubscribe} from '../../helpers/events';
import type {
  DetailScreen,
  Navigator,
  RootName,
  ScreenName,
  TabScreen,
} from '../../services/Navigator';

export interface NavigationState {
  root: RootName | null;
  tab: TabScreen;
  detailScreen: DetailScreen | null;
  isMonitorFullScreen: boolean;
  areTabsLocked: boolean;
}

interface MemoryNavigatorEvents {
  change: () => void;
  visibleScreen: (screen: ScreenName) => void;
  lockedTabPress: () => void;
}

export function getVisibleScreenName({
  root,
  tab,
  detailScreen,
}: NavigationState): ScreenName | null {
  if (root !== 'Tabs') {
    return root;
  }
  return tab === 'Settings' ? detailScreen ?? tab : tab;
}

/** Holds the navigation state in memory, for the browser preview and for tests without screens. */
export class MemoryNavigator implements Navigator {
  readonly events = createNanoEvents<MemoryNavigatorEvents>();
  state: NavigationState = {
    root: null,
    tab: 'Monitor',
    detailScreen: null,
    isMonitorFullScreen: false,
    areTabsLocked: false,
  };

  showRoot(root: RootName): void {
    if (root !== this.state.root) {
      this.updateState({root, tab: 'Monitor', detailScreen: null});
    }
  }

  selectTab(tab: TabScreen): void {
    this.updateState({tab});
  }

  pressTab(tab: TabScreen): void {
    if (this.state.areTabsLocked) {
      this.events.emit('lockedTabPress');
    } else {
      this.selectTab(tab);
    }
  }

  pushScreen(detailScreen: DetailScreen): void {
    this.updateState({detailScreen});
  }

  popScreen(): void {
    this.updateState({detailScreen: null});
  }

  setMonitorFullScreen(isMonitorFullScreen: boolean): void {
    this.updateState({isMonitorFullScreen});
  }

  setTabsLocked(areTabsLocked: boolean): void {
    this.updateState({areTabsLocked});
  }

  subscribeToVisibleScreen(
    listener: (screen: ScreenName) => void,
  ): Unsubscribe {
    return this.events.on('visibleScreen', listener);
  }

  subscribeToLockedTabPress(listener: () => void): Unsubscribe {
    return this.events.on('lockedTabPress', listener);
  }

  private updateState(changes: Partial<NavigationState>): void {
    const previousScreen = getVisibleScreenName(this.state);
    this.state = {...this.state, ...changes};
    const screen = getVisibleScreenName(this.state);
    this.events.emit('change');
    if (screen !== null && screen !== previousScreen) {
      this.events.emit('visibleScreen', screen);
    }
  }
}
