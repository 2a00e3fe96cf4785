import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../../helpers/theme';

const STROKE_WIDTH = 1.5;

/** An outline of a pocket gimbal camera, which the icon set lacks. */
export const CameraGlyph: FC = () => (
  <View style={styles.tile}>
    <View style={[styles.outline, styles.head]}>
      <View style={[styles.outline, styles.lens]} />
    </View>
    <View style={styles.neck} />
    <View style={[styles.outline, styles.grip]}>
      <View style={styles.screenEdge} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.raised,
  },
  outline: {
    justifyContent: 'center',
    borderWidth: STROKE_WIDTH,
    borderColor: colors.text,
    borderRadius: 3.5,
  },
  head: {width: 13, height: 11, alignItems: 'center'},
  lens: {width: 5, height: 5, borderRadius: radii.round},
  neck: {width: STROKE_WIDTH, height: 2, backgroundColor: colors.text},
  grip: {width: 11, height: 18},
  screenEdge: {height: STROKE_WIDTH, backgroundColor: colors.text},
});
