import {StyleSheet} from 'react-native';

import {
  colors,
  DISABLED_OPACITY,
  PRESSED_OPACITY,
  radii,
} from '../../helpers/theme';

/** The styles that the controls over the picture share. */
export const overlayStyles = StyleSheet.create({
  surface: {
    backgroundColor: colors.overlay,
    borderWidth: 1,
    borderColor: colors.overlayBorder,
  },
  active: {backgroundColor: colors.accent, borderColor: colors.accent},
  round: {borderRadius: radii.round},
  centered: {alignItems: 'center', justifyContent: 'center'},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 32,
    paddingHorizontal: 10,
    borderRadius: radii.round,
  },
  pressed: {opacity: PRESSED_OPACITY},
  dimmed: {opacity: DISABLED_OPACITY},
  pointerEventsNone: {pointerEvents: 'none'},
  pointerEventsBoxNone: {pointerEvents: 'box-none'},
});
