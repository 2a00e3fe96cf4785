import {decodeText, encodeText, encodeZeros} from '../duml/fields';
import type {DumlFrame} from '../duml/frame';
import {
  ADDRESS,
  createRequest,
  FLAGS,
  getCommand,
  isReply,
  type DumlRequest,
} from '../duml/request';

const PAIRING_COMMAND = 0x0745;
const APPROVAL_COMMAND = 0x0746;
/** The camera shows it in the pairing prompt. It is the value that shipping clients send. */
const PAIRING_TOKEN = 'osmo';

export const WAKE_REQUEST = createRequest(ADDRESS.wake, 0x002b, [0x04, 0x00]);
export const KEEPALIVE_REQUEST = createRequest(
  ADDRESS.wake,
  0x002b,
  [0x01, 0x01],
);
export const APPROVAL_REPLY = createRequest(
  ADDRESS.wifi,
  APPROVAL_COMMAND,
  [0x00],
  {flags: FLAGS.reply},
);
export const START_ACCESS_POINT_REQUEST = createRequest(
  ADDRESS.accessPointWake,
  0x5310,
  encodeZeros(4),
);
export const READ_SSID_REQUEST = createRequest(ADDRESS.wifi, 0x0707, []);
export const READ_PASSWORD_REQUEST = createRequest(ADDRESS.wifi, 0x070e, []);

function encodeString(text: string): number[] {
  const bytes = encodeText(text);
  return [bytes.length, ...bytes];
}

export function createPairingRequest(pairingId: string): DumlRequest {
  return createRequest(ADDRESS.wifi, PAIRING_COMMAND, [
    ...encodeString(pairingId),
    ...encodeString(PAIRING_TOKEN),
  ]);
}

/** Whether `frame` is the camera's report that the user approved pairing. It needs APPROVAL_REPLY. */
export function isApprovalRequest(frame: DumlFrame): boolean {
  return (
    getCommand(frame) === APPROVAL_COMMAND &&
    !isReply(frame) &&
    frame.payload[0] === 0x01
  );
}

type PairingStatus = 'approved' | 'prompting' | 'refused';

const PAIRING_STATUSES: Partial<Record<number, PairingStatus>> = {
  0x01: 'approved',
  0x02: 'prompting',
};

/** Returns null for a frame that says nothing about pairing. */
export function parsePairingStatus(frame: DumlFrame): PairingStatus | null {
  if (isApprovalRequest(frame)) {
    return 'approved';
  }
  if (
    getCommand(frame) !== PAIRING_COMMAND ||
    !isReply(frame) ||
    frame.payload.length === 0
  ) {
    return null;
  }
  const [status, pairingCode] = frame.payload;
  return status === 0x00
    ? PAIRING_STATUSES[pairingCode] ?? 'refused'
    : 'refused';
}

type CredentialReply =
  | {type: 'value'; text: string}
  | {type: 'notReady' | 'withheld'};

const CREDENTIAL_OFFSET = 2;

/** Parses the reply to READ_SSID_REQUEST or READ_PASSWORD_REQUEST. */
export function parseCredentialReply(reply: Uint8Array): CredentialReply {
  const [status, textLength] = reply;
  if (reply.length < CREDENTIAL_OFFSET || (status & 0xf0) === 0xe0) {
    return {type: 'withheld'};
  }
  const textEnd = CREDENTIAL_OFFSET + textLength;
  return status === 0x00 && textLength > 0 && textEnd <= reply.length
    ? {
        type: 'value',
        text: decodeText(reply.subarray(CREDENTIAL_OFFSET, textEnd)),
      }
    : {type: 'notReady'};
}
