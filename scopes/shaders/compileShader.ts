import {Skia, type SkRuntimeEffect} from '@shopify/react-native-skia';

export function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (effect === null) {
    throw new Error(`SkSL compilation failed for source: ${source}`);
  }
  return effect;
}
