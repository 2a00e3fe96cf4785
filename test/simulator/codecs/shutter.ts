const RECIPROCAL_BIT = 0x8000;

/** Encodes a label such as "1/50", "1/12.5" or "4" as a u16 and a byte of decimal digits. */
export function encodeShutter(shutter: string): number[] {
  const isReciprocal = shutter.startsWith('1/');
  const [whole, decimals = 0] = shutter
    .slice(isReciprocal ? 2 : 0)
    .split('.')
    .map(Number);
  const word = isReciprocal ? whole | RECIPROCAL_BIT : whole;
  return [word & 0xff, word >> 8, decimals];
}

export function decodeShutter(view: DataView, offset: number): string {
  const word = view.getUint16(offset, true);
  const decimals = view.getUint8(offset + 2);
  const prefix = word & RECIPROCAL_BIT ? '1/' : '';
  return `${prefix}${word & ~RECIPROCAL_BIT}${decimals ? `.${decimals}` : ''}`;
}

export function getShutterSeconds(shutter: string): number {
  const [numerator, denominator = 1] = shutter.split('/').map(Number);
  return numerator / denominator;
}
