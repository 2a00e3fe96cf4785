import {PRESET_SLOTS, type Presets, type PresetSlot} from '../presets';

/** Each of these slices is one record. */
const SINGLE_RECORD_SLICES = [
  'presetSettings',
  'monitorSettings',
  'settings',
  'cameraProfiles',
  'installation',
] as const;
type SingleRecordSlice = (typeof SINGLE_RECORD_SLICES)[number];

export const PERSISTED_SLICES = ['presets', ...SINGLE_RECORD_SLICES] as const;

/** A record is one storage item. Each preset is its own, so that damage to one spares the others. */
export type RecordName = `preset${PresetSlot}` | SingleRecordSlice;

export const RECORD_NAMES: readonly RecordName[] = [
  ...PRESET_SLOTS.map(slot => `preset${slot}` as const),
  ...SINGLE_RECORD_SLICES,
];

export type PersistedSlices = {presets: Presets} & Record<
  SingleRecordSlice,
  object
>;

/** Null stands for a record that is not in storage. */
export type RecordValue = object | null;

export function splitIntoRecords({
  presets,
  ...slices
}: PersistedSlices): Record<RecordName, RecordValue> {
  return {
    ...slices,
    presetA: presets.A,
    presetB: presets.B,
    presetC: presets.C,
  };
}

export function joinRecords({
  presetA,
  presetB,
  presetC,
  ...slices
}: Record<string, RecordValue>): object {
  return {...slices, presets: {A: presetA, B: presetB, C: presetC}};
}
