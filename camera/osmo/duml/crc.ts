const CRC8_POLYNOMIAL = 0x8c;
const CRC8_INITIAL_VALUE = 0x77;
const CRC16_POLYNOMIAL = 0x8408;
const CRC16_INITIAL_VALUE = 0x3692;

/** Builds the lookup table of a reflected CRC. */
function createCrcTable(polynomial: number): Uint16Array {
  return new Uint16Array(256).map((_, byte) => {
    let register = byte;
    for (let bit = 0; bit < 8; bit++) {
      register = register & 1 ? (register >> 1) ^ polynomial : register >> 1;
    }
    return register;
  });
}

const CRC8_TABLE = createCrcTable(CRC8_POLYNOMIAL);
const CRC16_TABLE = createCrcTable(CRC16_POLYNOMIAL);

function computeCrc(
  bytes: Uint8Array,
  table: Uint16Array,
  initialValue: number,
): number {
  let register = initialValue;
  for (let index = 0; index < bytes.length; index++) {
    register = table[(register ^ bytes[index]) & 0xff] ^ (register >> 8);
  }
  return register;
}

export function computeCrc8(bytes: Uint8Array): number {
  return computeCrc(bytes, CRC8_TABLE, CRC8_INITIAL_VALUE);
}

export function computeCrc16(bytes: Uint8Array): number {
  return computeCrc(bytes, CRC16_TABLE, CRC16_INITIAL_VALUE);
}
