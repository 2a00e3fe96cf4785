import {Points} from '@shopify/react-native-skia';
import type {FC} from 'react';

import type {Point} from '../../../helpers/geometry';
import {scopeColors} from '../../../scopes/palette';
import type {MonitorSettings} from '../../../store/monitorSettings';
import {
  mapToViewPoint,
  type PictureTransform,
} from '../../monitor/live-view/pictureTransform';

const CROSS_ARM_LENGTH = 16;

interface PictureGridProps {
  type: MonitorSettings['gridType'];
  transform: PictureTransform;
}

function getThirdsEndpoints(transform: PictureTransform): Point[] {
  return [1 / 3, 2 / 3]
    .flatMap(fraction => [
      {x: fraction, y: 0},
      {x: fraction, y: 1},
      {x: 0, y: fraction},
      {x: 1, y: fraction},
    ])
    .map(point => mapToViewPoint(transform, point));
}

function getCrossEndpoints(transform: PictureTransform): Point[] {
  const {x, y} = mapToViewPoint(transform, {x: 0.5, y: 0.5});
  return [
    {x: x - CROSS_ARM_LENGTH, y},
    {x: x + CROSS_ARM_LENGTH, y},
    {x, y: y - CROSS_ARM_LENGTH},
    {x, y: y + CROSS_ARM_LENGTH},
  ];
}

/** Light lines with a dark outline, so that they show on any picture. */
export const PictureGrid: FC<PictureGridProps> = ({type, transform}) => {
  const endpoints =
    type === 'thirds'
      ? getThirdsEndpoints(transform)
      : getCrossEndpoints(transform);
  const lineWidth = type === 'thirds' ? 0.75 : 1.5;

  return (
    <>
      <Points
        mode="lines"
        points={endpoints}
        color={scopeColors.gridOutline}
        strokeWidth={lineWidth + 1.5}
      />
      <Points
        mode="lines"
        points={endpoints}
        color={scopeColors.grid}
        strokeWidth={lineWidth}
      />
    </>
  );
};
