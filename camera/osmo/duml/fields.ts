import {Buffer} from 'buffer';

import {createDataView} from '../../../helpers/bytes';

// Each encoder returns little-endian bytes to spread into a payload literal.

/** Encodes a signed or unsigned 16-bit integer. */
export function encodeInt16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

export function encodeInt32(value: number): number[] {
  return [...encodeInt16(value), ...encodeInt16(value >> 16)];
}

export function encodeFloat32(value: number): number[] {
  const bytes = new Uint8Array(4);
  createDataView(bytes).setFloat32(0, value, true);
  return Array.from(bytes);
}

export function encodeZeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

export function encodeText(text: string): number[] {
  return Array.from(Buffer.from(text, 'utf8'));
}

export function decodeText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('utf8');
}

/** Reads without allocating a DataView, which matters once per datagram. */
export function readUint16(bytes: Uint8Array, offset: number): number {
  return bytes[offset] | (bytes[offset + 1] << 8);
}
