import type {PresetSlot} from '../../store/presets';

export const messages = {
  title: 'Presets',
  presetLock: 'Preset Lock',
  noCamera: 'No camera connected',
  noControl: 'The camera can’t be controlled right now',
  connect: 'Connect',

  card: (slot: PresetSlot): string => `Preset ${slot}`,
  activeSlot: (slot: PresetSlot): string => `${slot}, current shot`,
  moving: (slot: PresetSlot): string => `Moving to ${slot}`,
  empty: 'Empty',
  emptyHint: (slot: PresetSlot): string =>
    `Frame a shot, then tap +${slot} on the monitor.`,
  today: 'Today',
  yesterday: 'Yesterday',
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
  slotAction: (action: string, slot: PresetSlot): string => `${action} ${slot}`,
  clearTitle: (slot: PresetSlot): string => `Clear preset ${slot}?`,
  clearDescription: (label: string): string =>
    `“${label}” will be deleted. This can’t be undone.`,
  renameTitle: (slot: PresetSlot): string => `Rename preset ${slot}`,
  label: 'Label',
  labelLength: (length: number, maximumLength: number): string =>
    `${length}/${maximumLength}`,
  save: 'Save',

  presetSettings: 'Preset settings',
  whiteBalance: 'White balance',
  autofocus: 'AF-S refocus',
  extrasHint:
    'Pan, tilt and zoom are always saved. These are saved and recalled only while switched on.',
  movement: 'Movement',
  recallTime: 'Recall time',
  recallSeconds: (seconds: number): string =>
    seconds === 0 ? 'Fast' : `${seconds} s`,
  recallTimeHint:
    'A move takes at least this long. Choose a longer time when viewers will see it.',
} as const;
