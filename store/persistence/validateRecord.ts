import {type AnyObjectSchema, LazySchema, Schema, string} from 'yup';

import {NO_EXTRAS} from '../../camera/control/shot';
import {presetMessages} from '../presetMessages';
import type {Preset, PresetSlot} from '../presets';
import type {RecordName, RecordValue} from './records';
import {
  cameraProfileSchema,
  installationSchema,
  monitorSettingsSchema,
  presetSchema,
  presetSettingsSchema,
  settingsSchema,
} from './schemas';

interface ValidatedRecord {
  /** The valid part of the stored value. The slice's initial state supplies the rest. */
  value: RecordValue;
  isDamaged: boolean;
}

const matchesSchema = (schema: unknown, value: unknown): boolean =>
  (schema instanceof Schema || schema instanceof LazySchema) &&
  schema.isValidSync(value, {strict: true});

function filterEntries(
  entries: [string, unknown][],
  isEntryValid: (key: string, value: unknown) => boolean,
): ValidatedRecord {
  const validEntries = entries.filter(entry => isEntryValid(...entry));
  return {
    value: Object.fromEntries(validEntries),
    isDamaged: validEntries.length < entries.length,
  };
}

/** A missing or unknown field is not damage, so a release can add or remove one without a migration. */
function validateFields(
  {fields}: AnyObjectSchema,
  stored: object,
): ValidatedRecord {
  return filterEntries(
    Object.entries(stored).filter(([key]) => key in fields),
    (key, value) => matchesSchema(fields[key], value),
  );
}

function validateCameraProfiles(stored: object): ValidatedRecord {
  return filterEntries(Object.entries(stored), (id, profile) =>
    matchesSchema(
      cameraProfileSchema.shape({id: string().defined().oneOf([id])}),
      profile,
    ),
  );
}

/** A preset is dropped only when its pose, save time or camera is invalid. */
function validatePreset(slot: PresetSlot, stored: object): ValidatedRecord {
  const {value: validFields, isDamaged} = validateFields(presetSchema, stored);
  const preset: Partial<Preset> = {
    label: presetMessages.defaultLabel(slot),
    ...NO_EXTRAS,
    thumbnail: null,
    ...validFields,
    slot,
  };
  return matchesSchema(presetSchema, preset)
    ? {value: preset, isDamaged}
    : {value: null, isDamaged: true};
}

const VALIDATORS: Record<RecordName, (stored: object) => ValidatedRecord> = {
  presetA: stored => validatePreset('A', stored),
  presetB: stored => validatePreset('B', stored),
  presetC: stored => validatePreset('C', stored),
  presetSettings: stored => validateFields(presetSettingsSchema, stored),
  monitorSettings: stored => validateFields(monitorSettingsSchema, stored),
  settings: stored => validateFields(settingsSchema, stored),
  cameraProfiles: validateCameraProfiles,
  installation: stored => validateFields(installationSchema, stored),
};

export function validateRecord(
  name: RecordName,
  stored: object,
): ValidatedRecord {
  return VALIDATORS[name](stored);
}
