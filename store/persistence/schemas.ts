import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {
  boolean,
  lazy,
  number,
  type NumberSchema,
  object,
  type ObjectSchema,
  string,
} from 'yup';

import {CAMERA_MODELS, EV_RANGE, ZOOM_RANGE} from '../../camera/types';
import type {Range} from '../../helpers/math';
import type {CameraProfile} from '../cameraProfiles';
import type {Installation} from '../installation';
import {type MonitorSettings, ZEBRA_IRE_RANGE} from '../monitorSettings';
import {truncateLabel} from '../presetLabel';
import {type Preset, PRESET_SLOTS} from '../presets';
import {type PresetSettings, RECALL_SECONDS_OPTIONS} from '../presetSettings';
import {PRESET_TILT_RANGE} from '../presetShot';
import type {AppSettings} from '../settings';

const createRangeSchema = ({minimum, maximum}: Range): NumberSchema<number> =>
  number().defined().min(minimum).max(maximum);

const flagSchema = boolean().defined();
const positiveIntegerSchema = number().defined().integer().positive();
const coordinateSchema = createRangeSchema({minimum: 0, maximum: 1});
const timestampSchema = string()
  .required()
  .test({test: text => isValid(parseISO(text)), skipAbsent: true});

export const presetSchema: ObjectSchema<Preset> = object({
  slot: string().defined().oneOf(PRESET_SLOTS),
  label: string()
    .required()
    .test({test: label => label === truncateLabel(label), skipAbsent: true}),
  savedAt: timestampSchema,
  cameraId: string().required(),
  pan: createRangeSchema({minimum: -180, maximum: 180}),
  tilt: createRangeSchema(PRESET_TILT_RANGE),
  zoom: createRangeSchema(ZOOM_RANGE),
  exposureMode: string()
    .defined()
    .oneOf(['auto', 'manual'] as const)
    .nullable(),
  ev: createRangeSchema(EV_RANGE).nullable(),
  iso: lazy(iso =>
    typeof iso === 'string'
      ? string()
          .defined()
          .oneOf(['auto'] as const)
      : positiveIntegerSchema.nullable(),
  ),
  shutter: string()
    .defined()
    .matches(/^(1\/)?\d+(\.\d+)?$/)
    .nullable(),
  whiteBalanceMode: string()
    .defined()
    .oneOf(['auto', 'custom'] as const)
    .nullable(),
  // Automatic white balance can report a temperature outside the range that can be set.
  whiteBalanceK: positiveIntegerSchema.nullable(),
  afPoint: object({x: coordinateSchema, y: coordinateSchema})
    .defined()
    .nullable(),
  // Any other URI would make the preset card send a network request.
  thumbnail: string()
    .defined()
    .matches(/^data:image\/jpeg;base64,/)
    .nullable(),
});

export const presetSettingsSchema: ObjectSchema<PresetSettings> = object({
  includeEv: flagSchema,
  includeIso: flagSchema,
  includeWb: flagSchema,
  includeShutter: flagSchema,
  includeAf: flagSchema,
  locked: flagSchema,
  recallSeconds: number<PresetSettings['recallSeconds']>()
    .defined()
    .oneOf(RECALL_SECONDS_OPTIONS),
});

export const monitorSettingsSchema: ObjectSchema<MonitorSettings> = object({
  waveform: flagSchema,
  zebra: flagSchema,
  grid: flagSchema,
  peaking: flagSchema,
  falseColor: flagSchema,
  histogram: flagSchema,
  vectorscope: flagSchema,
  focusCheck: flagSchema,
  zebraIre: createRangeSchema(ZEBRA_IRE_RANGE),
  gridType: string()
    .defined()
    .oneOf(['thirds', 'center'] as const),
  peakingColor: string()
    .defined()
    .oneOf(['red', 'blue', 'white'] as const),
  peakingLevel: string()
    .defined()
    .oneOf(['low', 'mid', 'high'] as const),
});

export const settingsSchema: ObjectSchema<AppSettings> = object({
  onboardingDone: flagSchema,
  orientation: string()
    .defined()
    .oneOf(['auto', 'portrait', 'landscape'] as const),
  speedCurve: string()
    .defined()
    .oneOf(['linear', 'expo'] as const),
  invertPan: flagSchema,
  invertTilt: flagSchema,
  keepAwake: flagSchema,
});

export const cameraProfileSchema: ObjectSchema<CameraProfile> = object({
  id: string().required(),
  name: string().defined(),
  model: string().defined().oneOf(CAMERA_MODELS),
  verified: flagSchema,
  lastConnectedAt: timestampSchema,
  wifiSsid: string().defined().nullable(),
});

export const installationSchema: ObjectSchema<Installation> = object({
  pairingId: string()
    .defined()
    .matches(/^[0-9a-f]{32}$/i)
    .nullable(),
});
