import {
  decodeText,
  encodeInt16,
  encodeInt32,
  encodeText,
  encodeZeros,
  readUint16,
} from '../duml/fields';
import {ADDRESS, createRequest, type DumlRequest} from '../duml/request';

export const SUBSCRIPTION_COMMAND = 0x0099;

const FIRST_REQUEST_ID = 0x69df;
const PUSH_MARKER = 0x0602;
const KEY_LENGTH_OFFSET = 13;
const KEY_OFFSET = 15;
const KEY_PADDING_LENGTH = 6;

export function createSubscriptionRequest(
  key: string,
  requestId: number,
): DumlRequest {
  return createRequest(ADDRESS.subscriptions, SUBSCRIPTION_COMMAND, [
    ...[0x02, 0x02, 0x00, 0x00],
    ...encodeInt32(requestId),
    ...encodeZeros(3),
    ...encodeInt16(key.length + 6),
    ...encodeInt16(key.length),
    ...encodeText(key),
    ...encodeZeros(4),
  ]);
}

export function createSubscriptionRequests(
  keys: readonly string[],
): DumlRequest[] {
  return keys.map((key, index) =>
    createSubscriptionRequest(key, FIRST_REQUEST_ID + index),
  );
}

/** Returns null when `payload` is not a complete subscription push. */
export function parseSubscriptionPush(
  payload: Uint8Array,
): {key: string; value: Uint8Array} | null {
  if (payload.length < KEY_OFFSET || readUint16(payload, 0) !== PUSH_MARKER) {
    return null;
  }
  const keyEnd = KEY_OFFSET + readUint16(payload, KEY_LENGTH_OFFSET);
  const valueLengthOffset = keyEnd + KEY_PADDING_LENGTH;
  const valueOffset = valueLengthOffset + 2;
  const valueEnd = valueOffset + readUint16(payload, valueLengthOffset);
  if (valueEnd > payload.length) {
    return null;
  }
  return {
    key: decodeText(payload.subarray(KEY_OFFSET, keyEnd)),
    value: payload.subarray(valueOffset, valueEnd),
  };
}
