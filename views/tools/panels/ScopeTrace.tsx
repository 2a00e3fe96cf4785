import {
  ColorMatrix,
  FilterMode,
  ImageShader,
  MipmapMode,
  Rect,
  type SkRect,
} from '@shopify/react-native-skia';
import type {FC, PropsWithChildren} from 'react';

import type {ScopePlotProps} from './ScopePlotProps';

/** Maps density, a grey level, to a green that first becomes opaque and then turns white. */
// prettier-ignore
const DENSITY_COLOR_MATRIX = [
  0.7, 0, 0, 0, 0.25,
  0.2, 0, 0, 0, 0.88,
  0.4, 0, 0, 0, 0.56,
  8.0, 0, 0, 0, 0,
];

interface ScopeTraceProps extends PropsWithChildren {
  image: ScopePlotProps['image'];
  rect: SkRect;
}

/**
 * Mipmaps keep every bin visible in a panel that has fewer pixels than the image. Skia's Image
 * ignores them, so this uses a shader. Without an image the rectangle is black, which is density 0.
 */
export const ScopeTrace: FC<ScopeTraceProps> = ({image, rect, children}) => (
  <Rect rect={rect}>
    <ImageShader
      image={image}
      rect={rect}
      fit="fill"
      tx="clamp"
      ty="clamp"
      sampling={{filter: FilterMode.Linear, mipmap: MipmapMode.Linear}}
    />
    <ColorMatrix matrix={DENSITY_COLOR_MATRIX} />
    {children}
  </Rect>
);
