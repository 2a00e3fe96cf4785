import {createDatagram, DATAGRAM_TYPES} from '../simulator/codecs/datagrams';
import {STUB_CONNECTION_ID} from './stubUdpChannel';

const HEADER_LENGTH = 8;

/** Puts `body` behind a valid transport header for the channel of `createStubUdpChannel`. */
export function createCameraDatagram(
  type: keyof typeof DATAGRAM_TYPES,
  sequence: number,
  body: Uint8Array,
): Uint8Array {
  const {datagram} = createDatagram(
    {connectionId: STUB_CONNECTION_ID, sequence, type: DATAGRAM_TYPES[type]},
    HEADER_LENGTH + body.length,
  );
  datagram.set(body, HEADER_LENGTH);
  return datagram;
}
