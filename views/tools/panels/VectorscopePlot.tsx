import {
  Canvas,
  Circle,
  Line,
  Morphology,
  Rect,
} from '@shopify/react-native-skia';
import type {FC} from 'react';

import type {Point} from '../../../helpers/geometry';
import {CODE_COUNT} from '../../../scopes/bt709';
import {scopeColors} from '../../../scopes/palette';
import {
  type Chroma,
  SKIN_LINE_DEGREES,
  VECTORSCOPE_TARGETS,
} from '../../../scopes/vectorscopeTargets';
import {GraticuleLabel} from './GraticuleLabel';
import {GraticuleLines} from './GraticuleLines';
import type {ScopePlotProps} from './ScopePlotProps';
import {ScopeTrace} from './ScopeTrace';

const PADDING = 4;
const CHROMA_RADIUS = CODE_COUNT / 2;
const SKIN_LINE_RADIANS = (SKIN_LINE_DEGREES * Math.PI) / 180;
const SKIN_LINE_END: Chroma = {
  cb: CHROMA_RADIUS * Math.cos(SKIN_LINE_RADIANS),
  cr: CHROMA_RADIUS * Math.sin(SKIN_LINE_RADIANS),
};
const TARGET_SIZE_RATIO = 0.11;
const LABEL_OFFSET = 6;
const MINIMUM_RADIUS_FOR_LABELS = 36;

export const VectorscopePlot: FC<ScopePlotProps> = ({size, image}) => {
  const center = {x: size.width / 2, y: size.height / 2};
  const radius = Math.min(center.x, center.y) - PADDING;
  const targetSize = radius * TARGET_SIZE_RATIO;
  const mapChroma = ({cb, cr}: Chroma): Point => ({
    x: center.x + (radius * cb) / CHROMA_RADIUS,
    y: center.y - (radius * cr) / CHROMA_RADIUS,
  });
  const targets = VECTORSCOPE_TARGETS.map(target => ({
    ...target,
    ...mapChroma(target),
  }));

  return (
    <>
      <Canvas colorSpace="srgb" style={size}>
        <ScopeTrace
          image={image}
          rect={{
            x: center.x - radius,
            y: center.y - radius,
            width: 2 * radius,
            height: 2 * radius,
          }}>
          <Morphology operator="dilate" radius={0.5} />
        </ScopeTrace>
        <Circle
          c={center}
          r={radius}
          style="stroke"
          color={scopeColors.graticule}
        />
        <GraticuleLines
          endpoints={[
            {x: center.x - radius, y: center.y},
            {x: center.x + radius, y: center.y},
            {x: center.x, y: center.y - radius},
            {x: center.x, y: center.y + radius},
          ]}
        />
        <Line
          p1={center}
          p2={mapChroma(SKIN_LINE_END)}
          color={scopeColors.skinLine}
          strokeWidth={0.5}
        />
        {targets.map(({label, color, x, y}) => (
          <Rect
            key={label}
            x={x - targetSize / 2}
            y={y - targetSize / 2}
            width={targetSize}
            height={targetSize}
            style="stroke"
            strokeWidth={0.75}
            color={color}
          />
        ))}
      </Canvas>
      {radius >= MINIMUM_RADIUS_FOR_LABELS &&
        targets.map(({label, x, y, cr}) => (
          <GraticuleLabel
            key={label}
            text={label}
            center={{x, y: y - Math.sign(cr) * (targetSize / 2 + LABEL_OFFSET)}}
            textAlign="center"
          />
        ))}
    </>
  );
};
