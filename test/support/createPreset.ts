import type {Preset} from '../../store/presets';
import {MODEL_PROFILES} from '../simulator/profiles';
import {createShot} from './setUpControl';

export const ALL_EXTRAS_ON = {
  includeEv: true,
  includeIso: true,
  includeWb: true,
  includeShutter: true,
  includeAf: true,
};

/** Preset A of the default simulated camera, except for `fields`. */
export function createPreset(fields: Partial<Preset> = {}): Preset {
  return {
    slot: 'A',
    label: 'Wide',
    savedAt: '2027-01-09T14:02:00.000Z',
    cameraId: MODEL_PROFILES['Pocket 4 Pro'].defaultId,
    thumbnail: null,
    ...createShot(fields),
  };
}
