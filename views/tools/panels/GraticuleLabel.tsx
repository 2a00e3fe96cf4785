import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {Point} from '../../../helpers/geometry';

export const LABEL_WIDTH = 18;
const LABEL_HEIGHT = 12;

interface GraticuleLabelProps {
  text: string;
  center: Point;
  textAlign: 'center' | 'right';
}

export const GraticuleLabel: FC<GraticuleLabelProps> = ({
  text,
  center,
  textAlign,
}) => (
  <AppText
    variant="smallNumber"
    color="textSecondary"
    allowFontScaling={false}
    style={[
      styles.label,
      {
        left: center.x - LABEL_WIDTH / 2,
        top: center.y - LABEL_HEIGHT / 2,
        textAlign,
      },
    ]}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    fontSize: 9,
    lineHeight: LABEL_HEIGHT,
  },
});
