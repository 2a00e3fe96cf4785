import {createPreset} from '../../test/support/createPreset';
import {formatExtras, formatSaveTime} from './formatPreset';

it.each([
  ['2027-01-09T00:05', 'Today 00:05'],
  ['2027-01-08T23:55', 'Yesterday 23:55'],
  ['2027-01-02T14:02', '2 Jan 14:02'],
  ['2026-12-31T14:02', '31 Dec 2026 14:02'],
  ['2027-01-10T09:00', '10 Jan 09:00'],
])('formats the local save time %s as "%s"', (savedAt, expectedText) => {
  expect(formatSaveTime(savedAt, new Date(2027, 0, 9, 12))).toBe(expectedText);
});

describe('formatExtras', () => {
  const EXTRAS = {
    ev: 2 / 3,
    iso: 800,
    shutter: '1/50',
    whiteBalanceK: 4300,
    afPoint: {x: 0.5, y: 0.5},
  };

  it.each([
    ['no extras', {}, ['—', '—', '—', '—', '—']],
    [
      'manual values',
      {...EXTRAS, exposureMode: 'manual', whiteBalanceMode: 'custom'},
      ['+0.7', '800', '4300K', '1/50', 'Set'],
    ],
    [
      'automatic modes',
      {...EXTRAS, exposureMode: 'auto', whiteBalanceMode: 'auto'},
      ['+0.7', 'Auto', 'Auto', 'Auto', 'Set'],
    ],
    [
      'automatic ISO in Manual',
      {exposureMode: 'manual', iso: 'auto', shutter: '1/50'},
      ['—', 'Auto', '—', '1/50', '—'],
    ],
  ])('formats %s', (_description, fields, expectedValues) => {
    const extras = formatExtras(createPreset(fields));

    expect(extras.map(({value}) => value)).toEqual(expectedValues);
  });
});
