import type {PresetSlot} from '../../store/presets';

export const messages = {
  title: 'Presets',
  presetLock: 'Preset Lock',
  noCamera: 'No camera connected',
  noControl: 'The camera can’t be controlled right now',
  connect: 'Connect',

  formatCardLabel: (slot: PresetSlot): string => `Preset ${slot}`,
  formatActiveSlot: (slot: PresetSlot): string => `${slot}, current shot`,
  formatProgressLabel: (slot: PresetSlot): string => `Moving to ${slot}`,
  empty: 'Empty',
  formatEmptyHint: (slot: PresetSlot): string =>
    `Frame a shot, then tap +${slot} on the monitor.`,
  pan: 'Pan',
  tilt: 'Tilt',
  zoom: 'Zoom',
  ev: 'EV',
  iso: 'ISO',
  whiteBalanceShort: 'WB',
  shutter: 'Shutter',
  autofocusShort: 'AF',
  auto: 'Auto',
  focusPointStored: 'Set',

  recall: 'Recall',
  rename: 'Rename',
  clear: 'Clear',
  formatActionLabel: (action: string, slot: PresetSlot): string =>
    `${action} ${slot}`,
  formatClearTitle: (slot: PresetSlot): string => `Clear preset ${slot}?`,
  formatClearDescription: (label: string): string =>
    `The shot saved as “${label}” will be deleted. This can’t be undone.`,
  formatRenameTitle: (slot: PresetSlot): string => `Rename preset ${slot}`,
  label: 'Label',
  formatLabelLength: (length: number, maximumLength: number): string =>
    `${length}/${maximumLength}`,
  save: 'Save',

  presetSettings: 'Preset settings',
  whiteBalance: 'White balance',
  autofocus: 'AF-S refocus',
  extrasHint:
    'Pan, tilt and zoom are always saved. Each setting above is saved and recalled only while it is on.',
  movement: 'Movement',
  recallTime: 'Recall time',
  formatRecallTime: (seconds: number): string =>
    seconds === 0 ? 'Fast' : `${seconds} s`,
  recallTimeHint:
    'A move takes at least this long. Choose a longer time when viewers will see it.',
} as const;
