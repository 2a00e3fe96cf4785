import {formatLastConnected} from './formatLastConnected';

it.each([
  ['2027-06-20T00:05', 'Today'],
  ['2027-06-19T23:55', 'Yesterday'],
  ['2027-06-18T23:55', '2 days ago'],
  ['2027-04-20T12:00', '2 months ago'],
])('formats %s as "%s" shortly after midnight', (lastConnectedAt, expected) => {
  jest.setSystemTime(new Date('2027-06-20T00:10'));

  expect(formatLastConnected(lastConnectedAt)).toBe(expected);
});
