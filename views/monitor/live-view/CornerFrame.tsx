import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorRole, colors, radii} from '../../../helpers/theme';

const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

/** Marks the four corners of its parent. A dark outline keeps them visible on a bright picture. */
export const CornerFrame: FC<{color: ColorRole}> = ({color}) =>
  CORNERS.map(corner => (
    <View key={corner} style={[styles.corner, styles[corner]]}>
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      <View style={[styles.stroke, {borderColor: colors[color]}]} />
    </View>
  ));

const styles = StyleSheet.create({
  corner: {position: 'absolute', width: 17, height: 17},
  outline: {
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radii.badge + 1,
    borderColor: colors.scrim,
  },
  stroke: {
    flex: 1,
    margin: 1,
    borderTopWidth: 2,
    borderLeftWidth: 2,
    borderTopLeftRadius: radii.badge,
  },
  topLeft: {top: 0, left: 0},
  topRight: {top: 0, right: 0, transform: [{rotate: '90deg'}]},
  bottomRight: {bottom: 0, right: 0, transform: [{rotate: '180deg'}]},
  bottomLeft: {bottom: 0, left: 0, transform: [{rotate: '270deg'}]},
});
