import {
  ColorMatrix,
  FilterMode,
  Image,
  MipmapMode,
} from '@shopify/react-native-skia';
import type {FC, PropsWithChildren} from 'react';

import type {Rect} from '../../../helpers/geometry';
import type {ScopePlotProps} from './ScopePlotProps';

/** Maps density, a grey level, to a green that first becomes opaque and then turns white. */
// prettier-ignore
const DENSITY_COLOR_MATRIX = [
  0.7, 0, 0, 0, 0.25,
  0.2, 0, 0, 0, 0.88,
  0.4, 0, 0, 0, 0.56,
  6.0, 0, 0, 0, 0,
];

interface ScopeTraceProps extends PropsWithChildren {
  image: ScopePlotProps['image'];
  rect: Rect;
}

/** Mipmaps keep every bin visible in a panel that has fewer pixels than the image. */
export const ScopeTrace: FC<ScopeTraceProps> = ({image, rect, children}) => (
  <Image
    image={image}
    rect={rect}
    fit="fill"
    sampling={{filter: FilterMode.Linear, mipmap: MipmapMode.Linear}}>
    <ColorMatrix matrix={DENSITY_COLOR_MATRIX} />
    {children}
  </Image>
);
