import {Canvas, Group} from '@shopify/react-native-skia';
import type {FC} from 'react';

import {useCameraValue} from '../../../store/hooks';
import {GraticuleLabel, LABEL_WIDTH} from './GraticuleLabel';
import {GraticuleLines} from './GraticuleLines';
import type {ScopePlotProps} from './ScopePlotProps';
import {ScopeTrace} from './ScopeTrace';

const LINE_LEVELS_IRE = [0, 25, 50, 75, 100];
const MAJOR_LEVELS_IRE = [0, 50, 100];
const MINIMUM_HEIGHT_FOR_ALL_LABELS = 100;
const LABEL_MARGIN = 3;
const PLOT_LEFT = LABEL_WIDTH + 2 * LABEL_MARGIN;
const PADDING = 8;

export const WaveformPlot: FC<ScopePlotProps> = ({size, image}) => {
  const isMirrored = useCameraValue('isPictureMirrored');
  const plot = {
    x: PLOT_LEFT,
    y: PADDING,
    width: size.width - PLOT_LEFT - PADDING,
    height: size.height - 2 * PADDING,
  };
  const getLevelY = (ire: number): number =>
    plot.y + plot.height * (1 - ire / 100);
  const labelledLevels =
    size.height >= MINIMUM_HEIGHT_FOR_ALL_LABELS
      ? LINE_LEVELS_IRE
      : MAJOR_LEVELS_IRE;

  return (
    <>
      <Canvas colorSpace="srgb" style={size}>
        <Group
          origin={{x: plot.x + plot.width / 2, y: 0}}
          transform={[{scaleX: isMirrored ? -1 : 1}]}>
          <ScopeTrace image={image} rect={plot} />
        </Group>
        <GraticuleLines
          endpoints={LINE_LEVELS_IRE.map(getLevelY).flatMap(y => [
            {x: plot.x, y},
            {x: plot.x + plot.width, y},
          ])}
        />
      </Canvas>
      {labelledLevels.map(ire => (
        <GraticuleLabel
          key={ire}
          text={String(ire)}
          center={{x: PLOT_LEFT / 2, y: getLevelY(ire)}}
          textAlign="right"
        />
      ))}
    </>
  );
};
