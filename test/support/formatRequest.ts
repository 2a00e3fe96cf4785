import type {DumlRequest} from '../../camera/osmo/duml/request';
import {formatHex} from './hex';

/** Formats a request as "set/id receiver flags payload", all in hex. */
export function formatRequest({
  command,
  receiver,
  flags,
  payload,
}: DumlRequest): string {
  const [commandSet, commandId, ...routing] = [
    command >> 8,
    command,
    receiver,
    flags,
  ].map(byte => formatHex(Uint8Array.of(byte)));
  return [`${commandSet}/${commandId}`, ...routing, formatHex(payload)]
    .join(' ')
    .trim();
}
