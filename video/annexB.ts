import {createDataView} from '../helpers/bytes';

const START_CODE_LENGTH = 3;
const LENGTH_PREFIX_SIZE = 4;

/** Returns the index after the next `00 00 01` that starts at or after `fromIndex`, or -1. */
function findNalUnitStart(data: Uint8Array, fromIndex: number): number {
  const {length} = data;
  let index = fromIndex + 2;
  while (index < length) {
    const byte = data[index];
    if (byte === 0) {
      index += 1;
    } else if (byte === 1 && data[index - 1] === 0 && data[index - 2] === 0) {
      return index + 1;
    } else {
      // A non-zero byte rules out a start code that ends at either of the next two indexes.
      index += START_CODE_LENGTH;
    }
  }
  return -1;
}

/** Returns views of the non-empty NAL units, without start codes or trailing zero bytes. */
export function splitNalUnits(data: Uint8Array): Uint8Array[] {
  const nalUnits: Uint8Array[] = [];
  let start = findNalUnitStart(data, 0);
  while (start !== -1) {
    const nextStart = findNalUnitStart(data, start);
    let end = nextStart === -1 ? data.length : nextStart - START_CODE_LENGTH;
    while (end > start && data[end - 1] === 0) {
      end -= 1;
    }
    if (end > start) {
      nalUnits.push(data.subarray(start, end));
    }
    start = nextStart;
  }
  return nalUnits;
}

/** Writes each NAL unit after its 4-byte big-endian length. */
export function encodeLengthPrefixed(
  nalUnits: readonly Uint8Array[],
): Uint8Array {
  const result = new Uint8Array(
    nalUnits.reduce(
      (length, nalUnit) => length + LENGTH_PREFIX_SIZE + nalUnit.length,
      0,
    ),
  );
  const view = createDataView(result);
  let offset = 0;
  for (const nalUnit of nalUnits) {
    view.setUint32(offset, nalUnit.length);
    result.set(nalUnit, offset + LENGTH_PREFIX_SIZE);
    offset += LENGTH_PREFIX_SIZE + nalUnit.length;
  }
  return result;
}
