import type {FC} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {useIsLandscape} from '../../components/useIsLandscape';
import {colors} from '../../helpers/theme';
import {TABS} from '../../navigation/tabs';
import {TAB_SCREENS, type TabScreen} from '../../services/Navigator';

interface TabBarProps {
  selectedTab: TabScreen;
  onPress: (tab: TabScreen) => void;
}

/** Stands in for the native tab bar. */
export const TabBar: FC<TabBarProps> = ({selectedTab, onPress}) => {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {TAB_SCREENS.map(tab => {
        const color = tab === selectedTab ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => onPress(tab)}
            style={[styles.tab, isLandscape && styles.landscapeTab]}>
            <Image
              source={TABS[tab].icon}
              tintColor={colors[color]}
              style={styles.icon}
            />
            <AppText
              variant="label"
              color={color}
              allowFontScaling={false}
              style={styles.title}>
              {TABS[tab].title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {flex: 1, height: 48, alignItems: 'center', justifyContent: 'center'},
  landscapeTab: {flexDirection: 'row', gap: 8, height: 44},
  icon: {width: 24, height: 24},
  title: {fontSize: 11, lineHeight: 16},
});
