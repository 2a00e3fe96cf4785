import {Navigation} from 'react-native-navigation';

import type {Unsubscribe} from '../helpers/events';
import {
  type DetailScreen,
  type Navigator,
  type RootName,
  type ScreenName,
  TAB_SCREENS,
  type TabScreen,
} from '../services/Navigator';
import {DEFAULT_OPTIONS} from './defaultOptions';
import {createRootLayout, createScreenLayout, TABS_ID} from './layouts';

export class NativeNavigator implements Navigator {
  private root: RootName | null = null;
  private isDetailScreenOpen = false;
  private areTabsLocked = false;

  constructor() {
    // The system's back gesture also pops, so the event is the only complete source.
    Navigation.events().registerScreenPoppedListener(() => {
      this.isDetailScreenOpen = false;
    });
  }

  /** Sets the root unconditionally, because a recreated activity has none. */
  launchRoot(root: RootName): void {
    this.root = root;
    this.isDetailScreenOpen = false;
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    Navigation.setRoot({root: createRootLayout(root)});
  }

  showRoot(root: RootName): void {
    if (root !== this.root) {
      this.launchRoot(root);
    }
  }

  selectTab(tab: TabScreen): void {
    Navigation.mergeOptions(TABS_ID, {
      bottomTabs: {currentTabIndex: TAB_SCREENS.indexOf(tab)},
    });
  }

  pushScreen(screen: DetailScreen): void {
    if (!this.isDetailScreenOpen) {
      this.isDetailScreenOpen = true;
      Navigation.push('Settings', createScreenLayout(screen));
    }
  }

  popScreen(): void {
    if (this.isDetailScreenOpen) {
      this.isDetailScreenOpen = false;
      Navigation.pop('Settings');
    }
  }

  setMonitorFullScreen(isFullScreen: boolean): void {
    if (this.root === 'Tabs') {
      Navigation.mergeOptions('Monitor', {
        bottomTabs: {
          visible: !isFullScreen,
          drawBehind: isFullScreen,
          animate: false,
        },
        statusBar: {visible: !isFullScreen},
        navigationBar: {visible: !isFullScreen},
      });
    }
  }

  setTabsLocked(isLocked: boolean): void {
    this.areTabsLocked = isLocked;
    if (this.root === 'Tabs') {
      for (const tab of TAB_SCREENS) {
        Navigation.mergeOptions(tab, {
          bottomTab: {selectTabOnPress: !isLocked},
        });
      }
    }
  }

  subscribeToVisibleScreen(
    listener: (screen: ScreenName) => void,
  ): Unsubscribe {
    const subscription = Navigation.events().registerComponentDidAppearListener(
      ({componentName}) => listener(componentName as ScreenName),
    );
    return () => subscription.remove();
  }

  subscribeToLockedTabPress(listener: () => void): Unsubscribe {
    const subscription = Navigation.events().registerBottomTabPressedListener(
      () => {
        if (this.areTabsLocked) {
          listener();
        }
      },
    );
    return () => subscription.remove();
  }
}
