import {Points} from '@shopify/react-native-skia';
import type {FC} from 'react';

import type {Point} from '../../../helpers/geometry';
import {scopeColors} from '../../../scopes/palette';

/** Joins each pair of `endpoints` with a line of exactly one screen pixel. */
export const GraticuleLines: FC<{endpoints: Point[]}> = ({endpoints}) => (
  <Points
    mode="lines"
    points={endpoints}
    color={scopeColors.graticule}
    strokeWidth={0}
    antiAlias={false}
  />
);
