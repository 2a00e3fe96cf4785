/** A transport sequence advances by this step per datagram, modulo 65536. */
export const SEQUENCE_STEP = 8;

export function getNextSequence(sequence: number): number {
  return (sequence + SEQUENCE_STEP) & 0xffff;
}

/** Returns `sequence - reference` across wrap-around: positive when `sequence` is newer. */
export function subtractSequences(sequence: number, reference: number): number {
  return ((sequence - reference) << 16) >> 16;
}

export function selectNewerSequence(
  current: number | null,
  candidate: number,
): number {
  return current === null || subtractSequences(candidate, current) > 0
    ? candidate
    : current;
}
