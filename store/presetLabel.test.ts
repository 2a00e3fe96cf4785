import {normalizeLabel, truncateLabel} from './presetLabel';

it.each([
  ['surrounding spaces', '  Host  ', 'Host'],
  ['only spaces', '    ', 'Shot B'],
  ['nothing', '', 'Shot B'],
  ['a line break', 'Wide\n\nshot', 'Wide shot'],
  ['200 characters', 'abcdefghij'.repeat(20), 'abcdefghijab'],
  ['a space at the limit', 'Close up on guest', 'Close up on'],
  ['a joined emoji at the limit', 'Family shot👨‍👩‍👧‍👦!', 'Family shot👨‍👩‍👧‍👦'],
  ['13 flags', '🇳🇴'.repeat(13), '🇳🇴'.repeat(12)],
  ['13 combining accents', 'e\u0301'.repeat(13), 'e\u0301'.repeat(12)],
])('normalises a label with %s', (_description, text, expectedLabel) => {
  expect(normalizeLabel(text, 'B')).toBe(expectedLabel);
});

it('keeps a trailing space while the user types', () => {
  expect(truncateLabel('Wide ')).toBe('Wide ');
});
