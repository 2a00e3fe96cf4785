import {concatenateBytes} from '../../../helpers/bytes';
import {encodeInt16, encodeZeros, readUint16} from '../duml/fields';
import {SEQUENCE_STEP} from './sequence';

export const DATAGRAM_TYPE = {
  handshake: 0,
  telemetry: 1,
  video: 2,
  reply: 3,
  ack: 4,
  command: 5,
} as const;

interface DatagramHeader {
  connectionId: number;
  sequence: number;
  type: number;
}

/** A transport sequence for each of the three streams. */
export interface StreamCursors {
  video: number;
  reply: number;
  command: number;
}

/** The last video and reply sequences that the camera sent, and the last command that it received. */
export interface CameraWindow extends StreamCursors {
  /** In the first window, the base sequence of the connection that the camera serves. */
  videoStart: number;
}

export const HEADER_LENGTH = 8;
export const WINDOW_LENGTH = 34;
export const VIDEO_DATA_OFFSET = 20;
const MAXIMUM_DATAGRAM_LENGTH = 1472;

const LENGTH_MARKER = 0x8000;
const CONNECTION_ID_OFFSET = 2;
const SEQUENCE_OFFSET = 4;
const TYPE_OFFSET = 6;
const CHECKSUM_OFFSET = 7;
const VIDEO_START_OFFSET = 8;
const VIDEO_END_OFFSET = 10;
const REPLY_END_OFFSET = 18;
const COMMAND_END_OFFSET = 26;

/** Proposes a window of 100 datagrams and an MTU of 1472 bytes. */
const HANDSHAKE_PARAMETERS = [
  0x64, 0x00, 0x64, 0x00, 0xc0, 0x05, 0x14, 0x00, 0x00, 0x64, 0x00, 0x00, 0x01,
  0x90, 0x01, 0xc0, 0x05, 0x14, 0x00, 0x00, 0x64, 0x00, 0x14, 0x00, 0x64, 0x00,
  0xc0, 0x05, 0x14, 0x00, 0x00, 0x64, 0x00, 0x01, 0x01, 0x04, 0x01, 0x02,
];

function computeChecksum(datagram: Uint8Array): number {
  let checksum = 0;
  for (let offset = 0; offset < CHECKSUM_OFFSET; offset++) {
    checksum ^= datagram[offset];
  }
  return checksum;
}

function encodeDatagram(
  {connectionId, sequence, type}: DatagramHeader,
  body: ArrayLike<number>,
): Uint8Array {
  const datagram = new Uint8Array(HEADER_LENGTH + body.length);
  datagram.set(encodeInt16(LENGTH_MARKER | datagram.length));
  datagram.set(encodeInt16(connectionId), CONNECTION_ID_OFFSET);
  datagram.set(encodeInt16(sequence), SEQUENCE_OFFSET);
  datagram[TYPE_OFFSET] = type;
  datagram[CHECKSUM_OFFSET] = computeChecksum(datagram);
  datagram.set(body, HEADER_LENGTH);
  return datagram;
}

export function encodeHandshake(
  connectionId: number,
  sequence: number,
  baseSequence: number,
): Uint8Array {
  return encodeDatagram(
    {connectionId, sequence, type: DATAGRAM_TYPE.handshake},
    [...encodeInt16(baseSequence), ...HANDSHAKE_PARAMETERS],
  );
}

/** The 8-byte block in which ACKs and commands state a window. */
function encodeWindowBlock(start: number, end: number): number[] {
  return [...encodeInt16(start), ...encodeInt16(end), ...encodeZeros(4)];
}

export function encodeAck(
  connectionId: number,
  {video, reply, command}: StreamCursors,
): Uint8Array {
  return encodeDatagram({connectionId, sequence: 0, type: DATAGRAM_TYPE.ack}, [
    ...encodeWindowBlock(video, video),
    ...encodeWindowBlock(reply, reply),
    ...encodeWindowBlock(command, command),
    ...encodeZeros(2),
  ]);
}

/** `commandNumber` counts the socket's commands from 1. */
export function encodeCommand(
  connectionId: number,
  sequence: number,
  commandNumber: number,
  frame: Uint8Array,
): Uint8Array {
  const routingHeader = Uint8Array.from([
    ...encodeWindowBlock(sequence - SEQUENCE_STEP, sequence),
    ...[commandNumber & 0xff, 0x01, 0x00, 0x00],
  ]);
  return encodeDatagram(
    {connectionId, sequence, type: DATAGRAM_TYPE.command},
    concatenateBytes([routingHeader, frame]),
  );
}

/** Returns null when the length or the checksum is wrong. */
export function parseHeader(datagram: Uint8Array): DatagramHeader | null {
  if (
    datagram.length < HEADER_LENGTH ||
    datagram.length > MAXIMUM_DATAGRAM_LENGTH ||
    readUint16(datagram, 0) !== (LENGTH_MARKER | datagram.length) ||
    datagram[CHECKSUM_OFFSET] !== computeChecksum(datagram)
  ) {
    return null;
  }
  return {
    connectionId: readUint16(datagram, CONNECTION_ID_OFFSET),
    sequence: readUint16(datagram, SEQUENCE_OFFSET),
    type: datagram[TYPE_OFFSET],
  };
}

/** Reads the window that starts a telemetry datagram. Returns null when it is truncated. */
export function parseWindow(datagram: Uint8Array): CameraWindow | null {
  if (datagram.length < WINDOW_LENGTH) {
    return null;
  }
  return {
    videoStart: readUint16(datagram, VIDEO_START_OFFSET),
    video: readUint16(datagram, VIDEO_END_OFFSET),
    reply: readUint16(datagram, REPLY_END_OFFSET),
    command: readUint16(datagram, COMMAND_END_OFFSET),
  };
}
