/** Returns a number in [0, 1). */
export type RandomSource = () => number;

/** A Weyl sequence through an integer hash: equal seeds give equal sequences. */
export function createRandomSource(seed: number): RandomSource {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function createRandomBytes(
  random: RandomSource,
  length: number,
): Uint8Array {
  return new Uint8Array(length).map(() => random() * 256);
}
