import {computeCrc16, computeCrc8} from './crc';
import {encodeInt16, readUint16} from './fields';

export interface DumlFrame {
  sender: number;
  receiver: number;
  sequence: number;
  flags: number;
  commandSet: number;
  commandId: number;
  payload: Uint8Array;
}

export const START_BYTE = 0x55;
/** The start byte, the length and version field, and their CRC8. */
export const PREFIX_LENGTH = 4;

const LENGTH_OFFSET = 1;
const CRC8_OFFSET = 3;
const SENDER_OFFSET = 4;
const RECEIVER_OFFSET = 5;
const SEQUENCE_OFFSET = 6;
const FLAGS_OFFSET = 8;
const COMMAND_SET_OFFSET = 9;
const COMMAND_ID_OFFSET = 10;
const PAYLOAD_OFFSET = 11;
const CRC16_LENGTH = 2;

const VERSION = 1;
const VERSION_SHIFT = 10;
const MINIMUM_FRAME_LENGTH = PAYLOAD_OFFSET + CRC16_LENGTH;
const MAXIMUM_FRAME_LENGTH = (1 << VERSION_SHIFT) - 1;

/** Throws RangeError when `frame.payload` does not fit the 10-bit length field. */
export function encodeDumlFrame(frame: DumlFrame): Uint8Array {
  const length = MINIMUM_FRAME_LENGTH + frame.payload.length;
  if (length > MAXIMUM_FRAME_LENGTH) {
    throw new RangeError(
      `DUML frame length ${length} exceeds ${MAXIMUM_FRAME_LENGTH} bytes`,
    );
  }
  const bytes = new Uint8Array(length);
  const crc16Offset = length - CRC16_LENGTH;
  bytes[0] = START_BYTE;
  bytes.set(encodeInt16(length | (VERSION << VERSION_SHIFT)), LENGTH_OFFSET);
  bytes[CRC8_OFFSET] = computeCrc8(bytes.subarray(0, CRC8_OFFSET));
  bytes[SENDER_OFFSET] = frame.sender;
  bytes[RECEIVER_OFFSET] = frame.receiver;
  bytes.set(encodeInt16(frame.sequence), SEQUENCE_OFFSET);
  bytes[FLAGS_OFFSET] = frame.flags;
  bytes[COMMAND_SET_OFFSET] = frame.commandSet;
  bytes[COMMAND_ID_OFFSET] = frame.commandId;
  bytes.set(frame.payload, PAYLOAD_OFFSET);
  const crc16 = computeCrc16(bytes.subarray(0, crc16Offset));
  bytes.set(encodeInt16(crc16), crc16Offset);
  return bytes;
}

/** Returns the length that the frame at the start of `bytes` declares, or null for an invalid prefix. */
export function readFrameLength(bytes: Uint8Array): number | null {
  if (
    bytes.length < PREFIX_LENGTH ||
    bytes[0] !== START_BYTE ||
    bytes[CRC8_OFFSET] !== computeCrc8(bytes.subarray(0, CRC8_OFFSET))
  ) {
    return null;
  }
  const field = readUint16(bytes, LENGTH_OFFSET);
  const length = field & MAXIMUM_FRAME_LENGTH;
  return field >> VERSION_SHIFT === VERSION && length >= MINIMUM_FRAME_LENGTH
    ? length
    : null;
}

/** Returns null unless `bytes` is exactly one valid frame. The payload is a view into `bytes`. */
export function decodeDumlFrame(bytes: Uint8Array): DumlFrame | null {
  if (readFrameLength(bytes) !== bytes.length) {
    return null;
  }
  const crc16Offset = bytes.length - CRC16_LENGTH;
  const expectedCrc16 = computeCrc16(bytes.subarray(0, crc16Offset));
  if (readUint16(bytes, crc16Offset) !== expectedCrc16) {
    return null;
  }
  return {
    sender: bytes[SENDER_OFFSET],
    receiver: bytes[RECEIVER_OFFSET],
    sequence: readUint16(bytes, SEQUENCE_OFFSET),
    flags: bytes[FLAGS_OFFSET],
    commandSet: bytes[COMMAND_SET_OFFSET],
    commandId: bytes[COMMAND_ID_OFFSET],
    payload: bytes.subarray(PAYLOAD_OFFSET, crc16Offset),
  };
}
