import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {Rect, Size} from '../../../helpers/geometry';
import {clampValue} from '../../../helpers/math';
import {type ColorRole, colors, fonts, radii} from '../../../helpers/theme';
import {getRectStyle} from '../layout/getRectStyle';
import {SMALL_GAP} from '../layout/metrics';
import {getBottom, getCenter, limitWidth} from '../layout/rects';
import {overlayStyles} from '../overlayStyles';
import {CornerFrame} from './CornerFrame';

const BADGE_SIZE: Size = {width: 68, height: 20};

interface LabelledFrameProps {
  rect: Rect;
  label: string;
  color: ColorRole;
  /** The label stays inside this, even when the frame does not. */
  bounds: Rect;
}

function computeBadgeRect(frame: Rect, bounds: Rect): Rect {
  const {width, height} = BADGE_SIZE;
  const yAbove = frame.y - SMALL_GAP - height;
  const y = yAbove >= bounds.y ? yAbove : getBottom(frame) + SMALL_GAP;
  return {
    ...limitWidth(bounds, width, getCenter(frame).x),
    y: clampValue(y, bounds.y, getBottom(bounds) - height),
    height,
  };
}

export const LabelledFrame: FC<LabelledFrameProps> = ({
  rect,
  label,
  color,
  bounds,
}) => (
  <>
    <View role="img" aria-label={label} style={getRectStyle(rect)}>
      <CornerFrame color={color} />
    </View>
    <View
      style={[
        getRectStyle(computeBadgeRect(rect, bounds)),
        overlayStyles.centered,
        styles.badge,
        {backgroundColor: colors[color]},
      ]}>
      <AppText color="onAccent" allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
    </View>
  </>
);

const styles = StyleSheet.create({
  badge: {borderRadius: radii.badge},
  label: {fontFamily: fonts.monoBold, fontSize: 11, lineHeight: 14},
});
