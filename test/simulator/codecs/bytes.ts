import {Buffer} from 'buffer';

export function decodeHex(hex: string): Uint8Array {
  return Uint8Array.from(Buffer.from(hex, 'hex'));
}

export function encodeText(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text));
}

export function decodeText(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString();
}

/** Whether `bytes` holds `expected` at `offset`. */
export function hasBytesAt(
  bytes: Uint8Array,
  offset: number,
  expected: Uint8Array | readonly number[],
): boolean {
  return expected.every((byte, index) => bytes[offset + index] === byte);
}

/** Returns consecutive views of at most `partLength` bytes. */
export function splitBytes(
  bytes: Uint8Array,
  partLength: number,
): Uint8Array[] {
  const parts = [];
  for (let offset = 0; offset < bytes.length; offset += partLength) {
    parts.push(bytes.subarray(offset, offset + partLength));
  }
  return parts;
}
