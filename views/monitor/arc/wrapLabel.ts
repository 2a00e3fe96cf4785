import {collectGraphemes} from 'unicode-segmenter/grapheme';

/** The number of graphemes that fit one line of a slot button at the smaller font size. */
const LINE_LENGTH = 9;

/** Halves a single word that is too long for one line. The platform wraps any other `label`. */
export function wrapLabel(label: string): string {
  const graphemes = collectGraphemes(label);
  if (graphemes.length > LINE_LENGTH && !/[ -]/.test(label)) {
    graphemes.splice(Math.ceil(graphemes.length / 2), 0, '\n');
  }
  return graphemes.join('');
}
