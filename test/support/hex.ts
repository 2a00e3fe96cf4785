/** Parses hex digits; spaces are ignored. */
export const parseHex = (hex: string) =>
  Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

export const formatHex = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString('hex');
