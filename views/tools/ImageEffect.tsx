import {
  Blend,
  ColorShader,
  FilterMode,
  ImageShader,
  Shader,
  type SkImage,
  type SkRuntimeEffect,
  type Uniforms,
} from '@shopify/react-native-skia';
import type {FC} from 'react';
import type {SharedValue} from 'react-native-reanimated';

import type {Rect} from '../../helpers/geometry';

interface ImageEffectProps {
  source: SkRuntimeEffect;
  uniforms: Uniforms;
  image: SharedValue<SkImage | null>;
  /** The bounds of `image` in the coordinates that `source` samples. */
  imageRect: Rect;
}

/** Paints its parent with a shader whose one input is `image`. */
export const ImageEffect: FC<ImageEffectProps> = ({
  source,
  uniforms,
  image,
  imageRect,
}) => (
  <Shader source={source} uniforms={uniforms}>
    {/* ImageShader declares nothing for a null image. The blend then yields a transparent input. */}
    <Blend mode="srcOver">
      <ColorShader color="transparent" />
      <ImageShader
        image={image}
        rect={imageRect}
        fit="fill"
        tx="clamp"
        ty="clamp"
        sampling={{filter: FilterMode.Linear}}
      />
    </Blend>
  </Shader>
);
