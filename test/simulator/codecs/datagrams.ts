import {createDataView} from '../../../helpers/bytes';

export const DATAGRAM_TYPES = {
  handshake: 0,
  telemetry: 1,
  video: 2,
  reply: 3,
  ack: 4,
  command: 5,
};

export const TYPE_OFFSET = 6;
/** Where the frame of a command or reply, or the data of a video fragment, starts. */
export const DATA_OFFSET = 20;
export const WINDOW_LENGTH = 34;
export const SEQUENCE_STEP = 8;
/** The number of datagrams that a stream may have in flight. */
export const WINDOW_SIZE = 100;

const HEADER_LENGTH = 8;
const LENGTH_MARKER = 0x8000;

export interface DatagramHeader {
  connectionId: number;
  sequence: number;
  type: number;
}

function computeChecksum(datagram: Uint8Array): number {
  let checksum = 0;
  for (let index = 0; index < HEADER_LENGTH - 1; index++) {
    checksum ^= datagram[index];
  }
  return checksum;
}

/** Allocates a datagram of `length` bytes in total and fills in its transport header. */
export function createDatagram(
  {connectionId, sequence, type}: DatagramHeader,
  length: number,
): {datagram: Uint8Array; view: DataView} {
  const datagram = new Uint8Array(length);
  const view = createDataView(datagram);
  view.setUint16(0, LENGTH_MARKER | length, true);
  view.setUint16(2, connectionId, true);
  view.setUint16(4, sequence, true);
  datagram[TYPE_OFFSET] = type;
  datagram[7] = computeChecksum(datagram);
  return {datagram, view};
}

/** Returns null when the length field or the checksum is wrong. */
export function decodeDatagramHeader(
  datagram: Uint8Array,
): DatagramHeader | null {
  const view = createDataView(datagram);
  if (
    datagram.length < HEADER_LENGTH ||
    view.getUint16(0, true) !== (LENGTH_MARKER | datagram.length) ||
    datagram[7] !== computeChecksum(datagram)
  ) {
    return null;
  }
  return {
    connectionId: view.getUint16(2, true),
    sequence: view.getUint16(4, true),
    type: datagram[TYPE_OFFSET],
  };
}

export function getNextSequence(sequence: number): number {
  return (sequence + SEQUENCE_STEP) & 0xffff;
}

/** Counts forward, across wrap-around. The result is fractional for unrelated sequences. */
export function countDatagramsBetween(older: number, newer: number): number {
  return ((newer - older) & 0xffff) / SEQUENCE_STEP;
}
