import type {Layout} from 'react-native-navigation';

import {
  type RootName,
  type ScreenName,
  TAB_SCREENS,
  type TabScreen,
} from '../services/Navigator';
import {TABS} from './tabs';

export const TABS_ID = 'Tabs';

/** Each screen is shown at most once, so its name is also its component id. */
export function createScreenLayout(screen: ScreenName): Layout {
  return {component: {id: screen, name: screen}};
}

function createTabLayout(tab: TabScreen): Layout {
  const {title, icon} = TABS[tab];
  return {
    stack: {
      children: [createScreenLayout(tab)],
      options: {bottomTab: {text: title, icon, testID: `${tab}Tab`}},
    },
  };
}

function createTabsLayout(): Layout {
  return {
    bottomTabs: {
      id: TABS_ID,
      children: TAB_SCREENS.map(createTabLayout),
      // Android does not read this option from the defaults.
      options: {hardwareBackButton: {bottomTabsOnPress: 'first'}},
    },
  };
}

export function createRootLayout(root: RootName): Layout {
  return root === 'Tabs' ? createTabsLayout() : createScreenLayout(root);
}
