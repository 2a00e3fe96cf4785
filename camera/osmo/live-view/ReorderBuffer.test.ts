import {ReorderBuffer} from './ReorderBuffer';

/** Pushes the fragments with the given indexes. Returns the growing list of delivered indexes and losses. */
function pushFragments(indexes, firstSequence = 0x1000) {
  const output = [];
  const buffer = new ReorderBuffer(firstSequence, {
    pushFragment: data => output.push(data[0]),
    handleLoss: () => output.push('loss'),
  });
  const pushFragment = index =>
    buffer.pushFragment(
      (firstSequence + index * 8) & 0xffff,
      Uint8Array.of(index),
    );
  indexes.forEach(pushFragment);
  return {buffer, output, pushFragment};
}

it.each([
  ['reordered', [1, 0, 3, 2]],
  ['duplicated', [0, 0, 2, 2, 1, 3, 1]],
])('delivers %s fragments once and in order', (_, indexes) => {
  const {output} = pushFragments(indexes);

  jest.advanceTimersByTime(1000);

  expect(output).toEqual([0, 1, 2, 3]);
});

it('orders fragments across sequence wrap-around', () => {
  expect(pushFragments([0, 3, 2, 1], 0xfff0).output).toEqual([0, 1, 2, 3]);
});

it.each([
  [49, [0]],
  [50, [0, 'loss', 2, 3]],
])('after a gap of %d ms has delivered %j', (elapsedMs, expected) => {
  const {output} = pushFragments([0, 3, 2], 0xffe8);

  jest.advanceTimersByTime(elapsedMs);

  expect(output).toEqual(expected);
});

it('does not extend the gap timeout for later fragments', () => {
  const {output, pushFragment} = pushFragments([0, 2]);
  jest.advanceTimersByTime(40);

  pushFragment(3);
  jest.advanceTimersByTime(10);

  expect(output).toEqual([0, 'loss', 2, 3]);
});

it.each([
  [16, false],
  [17, true],
])('with %d fragments behind a gap, reports a loss: %s', (count, expected) => {
  const indexes = Array.from({length: count}, (_, index) => index + 1);

  expect(pushFragments(indexes).output.includes('loss')).toBe(expected);
});

it('reports a loss at once for a jump of more than 64 datagrams', () => {
  expect(pushFragments([0, 66]).output).toEqual([0, 'loss', 66]);
});

it('follows a stream that starts at an unexpected sequence', () => {
  expect(pushFragments([200, 201]).output).toEqual([200, 201]);
});

it('delivers nothing after it is cleared', () => {
  const {buffer, output} = pushFragments([0, 2]);

  buffer.clear();
  jest.advanceTimersByTime(1000);

  expect(output).toEqual([0]);
});
