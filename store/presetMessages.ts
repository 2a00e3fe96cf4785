import {formatDegrees, formatZoom} from '../helpers/format';
import type {PresetSlot} from './presets';

export const presetMessages = {
  defaultLabel: (slot: PresetSlot): string => `Shot ${slot}`,
  locked: 'Presets are locked',
  noControl: 'No camera to control',
  waitingForRest: 'Saving when the camera stops…',
  stillMoving: 'Not saved — the camera was still moving',
  linkLost: 'Not saved — the camera disconnected',
  saved: (slot: PresetSlot, limits: string[]): string =>
    limits.length === 0
      ? `Saved to ${slot}`
      : `Saved to ${slot}, limited to ${limits.join(' and ')}`,
  tiltLimit: (tilt: number): string => `${formatDegrees(tilt)} tilt`,
  zoomLimit: (zoom: number): string => `${formatZoom(zoom)} zoom`,
  notPersisted: (slot: PresetSlot): string =>
    `${slot} works for now, but couldn’t be saved`,
  restored: (slot: PresetSlot): string => `${slot} restored`,
  cleared: (slot: PresetSlot): string => `${slot} cleared`,
  slotEmpty: 'Slot empty',
  otherCamera: 'Saved on another camera',
  missed: (slot: PresetSlot): string =>
    `Couldn’t reach ${slot} — check that the gimbal can move`,
} as const;
