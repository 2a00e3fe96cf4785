const EMULATION_PREVENTION_BYTE = 3;
const MAXIMUM_GOLOMB_PREFIX_LENGTH = 31;

/** Reads the bits of a NAL unit, most significant first. Reading past the end throws RangeError. */
export class BitReader {
  private readonly bytes: Uint8Array;
  private bitIndex = 0;

  constructor(nalUnit: Uint8Array) {
    this.bytes = nalUnit.filter(
      (byte, index) =>
        byte !== EMULATION_PREVENTION_BYTE ||
        nalUnit[index - 1] !== 0 ||
        nalUnit[index - 2] !== 0,
    );
  }

  readFlag(): boolean {
    const byteIndex = this.bitIndex >> 3;
    if (byteIndex >= this.bytes.length) {
      throw new RangeError(
        `Bit ${this.bitIndex} is beyond the NAL unit's ${this.bytes.length} bytes`,
      );
    }
    const mask = 0x80 >> (this.bitIndex & 7);
    this.bitIndex += 1;
    return (this.bytes[byteIndex] & mask) !== 0;
  }

  readBits(bitCount: number): number {
    let value = 0;
    for (let index = 0; index < bitCount; index++) {
      value = value * 2 + Number(this.readFlag());
    }
    return value;
  }

  skipBits(bitCount: number): void {
    this.bitIndex += bitCount;
  }

  /** ue(v) */
  readUnsignedGolomb(): number {
    let prefixLength = 0;
    while (!this.readFlag()) {
      prefixLength += 1;
    }
    if (prefixLength > MAXIMUM_GOLOMB_PREFIX_LENGTH) {
      throw new RangeError(
        `An Exp-Golomb prefix of ${prefixLength} bits exceeds 32-bit values`,
      );
    }
    return 2 ** prefixLength - 1 + this.readBits(prefixLength);
  }

  /** se(v) */
  readSignedGolomb(): number {
    const code = this.readUnsignedGolomb();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  skipGolombCodes(codeCount: number): void {
    for (let index = 0; index < codeCount; index++) {
      this.readUnsignedGolomb();
    }
  }
}
