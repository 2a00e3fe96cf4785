import {type FC, memo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {type ScreenName, TAB_SCREENS} from '../../services/Navigator';
import {
  getVisibleScreenName,
  type MemoryNavigator,
  type NavigationState,
} from '../../test/fakes/MemoryNavigator';
import {SCREENS} from '../../views/screens';
import {TabBar} from './TabBar';

function listMountedScreens({
  root,
  detailScreen,
}: NavigationState): ScreenName[] {
  const screens = root === 'Tabs' ? [...TAB_SCREENS, detailScreen] : [root];
  return screens.filter(screen => screen !== null);
}

/** A hidden screen stays mounted and keeps its size, as a native tab does. */
const MountedScreen = memo<{name: ScreenName; isVisible: boolean}>(
  ({name, isVisible}) => {
    const ScreenComponent = SCREENS[name];
    return (
      <div className="screen" data-screen={name} data-visible={isVisible}>
        <ScreenComponent />
      </div>
    );
  },
);

/** Stands in for react-native-navigation, which cannot be imported in a browser. */
export const ScreenHost: FC<{navigator: MemoryNavigator}> = ({navigator}) => {
  const state = useSyncExternalStore(
    listener => navigator.events.on('change', listener),
    () => navigator.state,
  );
  const insets = useSafeAreaInsets();
  const visibleScreen = getVisibleScreenName(state);
  const hasTabBar =
    state.root === 'Tabs' &&
    !(visibleScreen === 'Monitor' && state.isMonitorFullScreen);

  return (
    <View style={styles.fill}>
      <SafeAreaInsetsContext
        value={hasTabBar ? {...insets, bottom: 0} : insets}>
        <View style={styles.fill}>
          {listMountedScreens(state).map(name => (
            <MountedScreen
              key={name}
              name={name}
              isVisible={name === visibleScreen}
            />
          ))}
        </View>
      </SafeAreaInsetsContext>
      {hasTabBar && (
        <TabBar
          selectedTab={state.tab}
          onPress={tab => navigator.pressTab(tab)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
