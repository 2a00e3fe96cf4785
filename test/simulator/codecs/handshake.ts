import {createDataView} from '../../../helpers/bytes';
import {decodeHex, hasBytesAt} from './bytes';
import {DATAGRAM_TYPES, SEQUENCE_STEP, TYPE_OFFSET} from './datagrams';

const HANDSHAKE_PARAMETERS = decodeHex(
  '64006400c005140000640000019001c005140000640014006400c00514000064000101040102',
);

/** Returns the proposed base sequence, or null when `datagram` is not a valid handshake. */
export function decodeHandshake(datagram: Uint8Array): number | null {
  if (
    datagram[TYPE_OFFSET] !== DATAGRAM_TYPES.handshake ||
    !hasBytesAt(datagram, 10, HANDSHAKE_PARAMETERS)
  ) {
    return null;
  }
  const baseSequence = createDataView(datagram).getUint16(8, true);
  return baseSequence % SEQUENCE_STEP === 0 ? baseSequence : null;
}
