import {wrapLabel} from './wrapLabel';

it.each([
  ['Interview', 'Interview'],
  ['Guest medium', 'Guest medium'],
  ['Whiteboard', 'White\nboard'],
  ['Host👨‍👩‍👧Guest', 'Host👨‍👩‍👧\nGuest'],
])('wraps %j as %j', (label, expected) => {
  expect(wrapLabel(label)).toBe(expected);
});
