const REFUSAL_CODES = {
  unsupported: 0xe0,
  wrongState: 0xd9,
  invalidValue: 0xdf,
  invalidLength: 0xe3,
  withheld: 0xe4,
  cardMissing: 0xe8,
  cardFull: 0xe9,
  cardFaulty: 0xea,
};

export type Refusal = keyof typeof REFUSAL_CODES;

/** A reply's payload, or null when the camera stays silent. */
export type Reply = readonly number[] | null;

export const ACCEPTED: Reply = [0x00];
export const REPLY_DELAY_MS = 10;

export function encodeRefusal(refusal: Refusal): Reply {
  return [REFUSAL_CODES[refusal]];
}
