import {Platform} from 'react-native';
import type {LayoutOrientation, Options} from 'react-native-navigation';

import {colors, fonts} from '../helpers/theme';
import type {OrientationLock} from '../services/device';

const ANDROID_ORIENTATIONS: Record<OrientationLock, LayoutOrientation> = {
  auto: 'default',
  portrait: 'portrait',
  landscape: 'sensorLandscape',
};

export function createDefaultOptions(orientation: OrientationLock): Options {
  return {
    layout: {
      backgroundColor: colors.background,
      componentBackgroundColor: colors.background,
      // Android re-applies this option on every screen change. iOS asks the app delegate instead.
      ...(Platform.OS === 'android' && {
        orientation: [ANDROID_ORIENTATIONS[orientation]],
      }),
    },
    statusBar: {
      style: 'light',
      drawBehind: true,
      backgroundColor: 'transparent',
    },
    navigationBar: {backgroundColor: colors.background},
    topBar: {visible: false},
    bottomTabs: {
      backgroundColor: colors.background,
      titleDisplayMode: 'alwaysShow',
      animateTabSelection: false,
    },
    bottomTab: {
      iconColor: colors.textSecondary,
      textColor: colors.textSecondary,
      selectedIconColor: colors.accent,
      selectedTextColor: colors.accent,
      fontFamily: fonts.medium,
      fontSize: 11,
      selectedFontSize: 11,
    },
    hardwareBackButton: {bottomTabsOnPress: 'first'},
    animations: {setRoot: {waitForRender: true}},
  };
}
