import type {Options} from 'react-native-navigation';

import {colors, fonts} from '../helpers/theme';

/**
 * These must be constant: on each rotation, Android copies the defaults into the visible screen's
 * own options. The orientation lock is therefore set by Display, not by `layout.orientation`.
 */
export const DEFAULT_OPTIONS: Options = {
  layout: {
    backgroundColor: colors.background,
    componentBackgroundColor: colors.background,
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
  animations: {setRoot: {waitForRender: true}},
};
