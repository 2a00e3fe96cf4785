import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorRole, colors, radii} from '../../../helpers/theme';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Marks the four corners of its parent. */
export const CornerFrame: FC<{color: ColorRole}> = ({color}) =>
  CORNERS.map(corner => (
    <View
      key={corner}
      style={[styles.corner, styles[corner], {borderColor: colors[color]}]}
    />
  ));

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    width: 15,
    height: 15,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderTopLeftRadius: radii.badge,
  },
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
});
