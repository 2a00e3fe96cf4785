import {formatHex, parseHex} from '../../../test/support/hex';
import {AccessUnitAssembler} from './AccessUnitAssembler';

const createFirstFragment = (lengthHex, dataHex) =>
  `000001ff ${lengthHex} 1122334455667788 ${dataHex}`;
const WHOLE_UNIT = createFirstFragment('01000000', 'ee');

function assembleFragments(fragments) {
  const output = [];
  const assembler = new AccessUnitAssembler({
    onAccessUnit: data => output.push(formatHex(data)),
    onLoss: () => output.push('loss'),
  });
  fragments.forEach(hex =>
    hex === 'gap'
      ? assembler.handleLoss()
      : assembler.pushFragment(parseHex(hex)),
  );
  return output;
}

it('finishes an access unit at its declared length', () => {
  expect(
    assembleFragments([
      createFirstFragment('04000000', 'aa'),
      'bbcc',
      'dd',
      WHOLE_UNIT,
    ]),
  ).toEqual(['aabbccdd', 'ee']);
});

it('skips the rest of a picture that began before the connection', () => {
  expect(assembleFragments(['bbcc', 'dd', WHOLE_UNIT])).toEqual(['ee']);
});

it.each([
  ['a gap', [createFirstFragment('03000000', 'aa'), 'gap', 'cc', 'dd']],
  ['length 0', [createFirstFragment('00000000', ''), 'bb']],
  ['a length over 4 MiB', [createFirstFragment('01004000', 'aa'), 'bb']],
  ['an overrun', [createFirstFragment('02000000', 'aa'), 'bbcc', 'dd']],
  ['an unfinished picture', [createFirstFragment('02000000', 'aa')]],
])('reports one loss for %s and reads the next picture', (_, fragments) => {
  expect(assembleFragments([...fragments, WHOLE_UNIT])).toEqual(['loss', 'ee']);
});

it('reports a loss for a picture whose header is corrupt', () => {
  expect(
    assembleFragments([WHOLE_UNIT, WHOLE_UNIT.replace('01ff', '01fe')]),
  ).toEqual(['ee', 'loss']);
});
