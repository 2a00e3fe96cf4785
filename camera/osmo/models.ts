import type {ColorMode} from '../telemetry';
import type {CameraModel} from '../types';

/** Everything that differs between camera models. */
export interface ModelProfile {
  /** Public projects confirmed every command that the app needs on this model. */
  verified: boolean;
  /** Identifies the model in the new advertisement format. */
  productType: number;
  /** Identifies the model in the old advertisement format. */
  modelId: number;
  /** Matches the default BLE name, in lower case and without spaces. */
  namePattern: RegExp;
  hasTimedMoves: boolean;
  hasTint: boolean;
  /** A keyframe request alone does not restore the picture. */
  needsHandshakeForKeyframe: boolean;
  /** The first picture sometimes comes only after the recording format changes. */
  needsFormatToggle: boolean;
  colorModes: Partial<Record<number, ColorMode>>;
  /** Used until the camera sends its own list. */
  isoOptions: readonly number[];
  /** Used until the camera sends its own list. */
  shutterOptions: readonly string[];
}

const COMMON_ISO_OPTIONS = [100, 200, 400, 800, 1600, 3200, 6400];
const COMMON_SHUTTER_OPTIONS = [
  8000, 6400, 5000, 4000, 3200, 2500, 2000, 1600, 1250, 1000, 800, 640, 500,
  400, 320, 240, 200, 160, 120, 100, 80, 60, 50, 40, 30, 25,
].map(denominator => `1/${denominator}`);

export const MODEL_PROFILES: Record<CameraModel, ModelProfile> = {
  'Pocket 4 Pro': {
    verified: true,
    productType: 218,
    modelId: 0x22,
    namePattern: /pocket4p/,
    hasTimedMoves: true,
    hasTint: true,
    needsHandshakeForKeyframe: false,
    needsFormatToggle: false,
    colorModes: {0x3f: 'Normal', 0x3c: 'HDR', 0x17: 'D-Log', 0x41: 'D-Log2'},
    isoOptions: [...COMMON_ISO_OPTIONS, 12800, 25600],
    shutterOptions: ['1/16000', ...COMMON_SHUTTER_OPTIONS],
  },
  'Pocket 4': {
    verified: false,
    productType: 219,
    modelId: 0x21,
    namePattern: /pocket4(?!p)/,
    hasTimedMoves: false,
    hasTint: true,
    needsHandshakeForKeyframe: false,
    needsFormatToggle: false,
    colorModes: {0x3f: 'Normal', 0x3c: 'HDR', 0x17: 'D-Log'},
    isoOptions: COMMON_ISO_OPTIONS,
    shutterOptions: COMMON_SHUTTER_OPTIONS,
  },
  'Pocket 3': {
    verified: false,
    productType: 145,
    modelId: 0x20,
    namePattern: /pocket3/,
    hasTimedMoves: false,
    hasTint: false,
    needsHandshakeForKeyframe: true,
    needsFormatToggle: true,
    colorModes: {0x00: 'Normal', 0x3c: 'HLG', 0x3d: 'D-Log M'},
    isoOptions: [50, ...COMMON_ISO_OPTIONS],
    shutterOptions: COMMON_SHUTTER_OPTIONS,
  },
};
