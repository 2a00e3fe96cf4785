import {
  FilterMode,
  Group,
  Image,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import type {FC} from 'react';
import type {SharedValue} from 'react-native-reanimated';

import type {Size} from '../../../helpers/geometry';
import {overlayShader} from '../../../scopes/shaders/overlayShader';
import {createOverlayUniforms} from '../../../scopes/shaders/overlayUniforms';
import type {MonitorSettings} from '../../../store/monitorSettings';
import {
  mapToViewPoint,
  type PictureTransform,
} from '../../monitor/live-view/pictureTransform';
import {ImageEffect} from '../ImageEffect';
import {PictureGrid} from './PictureGrid';

interface PictureDrawingProps {
  frame: SharedValue<SkImage | null>;
  streamSize: Size;
  transform: PictureTransform;
  settings: MonitorSettings;
  pixelRatio: number;
}

/** The picture and its overlays share one group in stream pixels, which keeps them aligned. */
export const PictureDrawing: FC<PictureDrawingProps> = ({
  frame,
  streamSize,
  transform,
  settings,
  pixelRatio,
}) => {
  const streamRect = {x: 0, y: 0, ...streamSize};
  const origin = mapToViewPoint(transform, {x: 0, y: 0});
  const oppositeCorner = mapToViewPoint(transform, {x: 1, y: 1});
  const viewScale = {
    x: (oppositeCorner.x - origin.x) / streamSize.width,
    y: (oppositeCorner.y - origin.y) / streamSize.height,
  };

  return (
    <Group clip={transform.visibleRect}>
      <Group
        transform={[
          {translateX: origin.x},
          {translateY: origin.y},
          {scaleX: viewScale.x},
          {scaleY: viewScale.y},
        ]}>
        <Image
          image={frame}
          rect={streamRect}
          fit="fill"
          sampling={{filter: FilterMode.Linear}}
        />
        {(settings.zebra || settings.falseColor || settings.peaking) && (
          <Rect rect={streamRect}>
            <ImageEffect
              source={overlayShader}
              uniforms={createOverlayUniforms(settings, viewScale, pixelRatio)}
              image={frame}
              imageRect={streamRect}
            />
          </Rect>
        )}
      </Group>
      {settings.grid && (
        <PictureGrid type={settings.gridType} transform={transform} />
      )}
    </Group>
  );
};
