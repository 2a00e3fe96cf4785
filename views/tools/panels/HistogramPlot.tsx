import {Canvas, Group, Rect} from '@shopify/react-native-skia';
import type {FC} from 'react';
import {PixelRatio} from 'react-native';

import {CODE_COUNT} from '../../../scopes/bt709';
import {histogramShader} from '../../../scopes/shaders/histogramShader';
import {ImageEffect} from '../ImageEffect';
import {GraticuleLabel} from './GraticuleLabel';
import {GraticuleLines} from './GraticuleLines';
import type {ScopePlotProps} from './ScopePlotProps';

const PADDING = 6;
const LABEL_ROW_HEIGHT = 14;

export const HistogramPlot: FC<ScopePlotProps> = ({size, image}) => {
  const width = size.width - 2 * PADDING;
  const height = size.height - PADDING - LABEL_ROW_HEIGHT;
  const labelY = size.height - LABEL_ROW_HEIGHT / 2;

  return (
    <>
      <Canvas colorSpace="srgb" style={size}>
        <Group transform={[{translateX: PADDING}, {translateY: PADDING}]}>
          <Rect x={0} y={0} width={width} height={height}>
            <ImageEffect
              source={histogramShader}
              uniforms={{size: [width, height], pixelRatio: PixelRatio.get()}}
              image={image}
              imageRect={{x: 0, y: 0, width: CODE_COUNT, height: 2}}
            />
          </Rect>
          <GraticuleLines
            endpoints={[
              ...[0.25, 0.5, 0.75].flatMap(fraction => [
                {x: fraction * width, y: 0},
                {x: fraction * width, y: height},
              ]),
              {x: 0, y: height},
              {x: width, y: height},
            ]}
          />
        </Group>
      </Canvas>
      <GraticuleLabel
        text="0"
        center={{x: PADDING + 3, y: labelY}}
        textAlign="center"
      />
      <GraticuleLabel
        text="50"
        center={{x: size.width / 2, y: labelY}}
        textAlign="center"
      />
      <GraticuleLabel
        text="100"
        center={{x: size.width - PADDING - 9, y: labelY}}
        textAlign="right"
      />
    </>
  );
};
