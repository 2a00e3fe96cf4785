import {Skia, type Uniforms} from '@shopify/react-native-skia';

import type {Point} from '../../helpers/geometry';
import {convertIreToCode} from '../bt709';
import {FALSE_COLOR_BANDS} from '../falseColor';
import {peakingColors} from '../palette';

/** The luma step, as a fraction of the full range, above which an edge peaks at each sensitivity. */
const PEAKING_THRESHOLDS = {low: 0.32, mid: 0.22, high: 0.14};

interface OverlaySettings {
  zebra: boolean;
  zebraIre: number;
  falseColor: boolean;
  peaking: boolean;
  peakingColor: keyof typeof peakingColors;
  peakingLevel: keyof typeof PEAKING_THRESHOLDS;
}

/** `viewScale` is in points per stream pixel, and `pixelRatio` in screen pixels per point. */
export function createOverlayUniforms(
  settings: OverlaySettings,
  viewScale: Point,
  pixelRatio: number,
): Uniforms {
  return {
    viewScale,
    minification: 1 / (viewScale.y * pixelRatio),
    isZebraEnabled: Number(settings.zebra),
    zebraCode: convertIreToCode(settings.zebraIre),
    isFalseColorEnabled: Number(settings.falseColor),
    bandRanges: FALSE_COLOR_BANDS.flatMap(band =>
      [band.minimumIre, band.maximumIre].map(convertIreToCode),
    ),
    bandColors: FALSE_COLOR_BANDS.flatMap(band => [...Skia.Color(band.color)]),
    isPeakingEnabled: Number(settings.peaking),
    peakingThreshold: PEAKING_THRESHOLDS[settings.peakingLevel],
    peakingColor: [...Skia.Color(peakingColors[settings.peakingColor])],
  };
}
