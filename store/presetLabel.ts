import {collectGraphemes} from 'unicode-segmenter/grapheme';

import {presetMessages} from './presetMessages';
import type {PresetSlot} from './presets';

/** In grapheme clusters, so that an emoji or an accented letter counts once. */
export const MAXIMUM_LABEL_LENGTH = 12;

/** Replaces each run of white space with one space and cuts `text` to the maximum length. */
export function truncateLabel(text: string): string {
  return collectGraphemes(text.replace(/\s+/g, ' ').trimStart())
    .slice(0, MAXIMUM_LABEL_LENGTH)
    .join('');
}

/** The label to store for the typed `text`: the default of `slot` when `text` is blank. */
export function normalizeLabel(text: string, slot: PresetSlot): string {
  return truncateLabel(text).trimEnd() || presetMessages.defaultLabel(slot);
}
