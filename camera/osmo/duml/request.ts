import {encodeDumlFrame, type DumlFrame} from './frame';

export const ADDRESS = {
  camera: 0x01,
  app: 0x02,
  gimbalRegistration: 0x03,
  gimbal: 0x04,
  wifi: 0x07,
  liveView: 0x08,
  accessPointWake: 0x1c,
  subscriptions: 0x28,
  liveViewFallback: 0x41,
  appRegistration: 0x48,
  wake: 0xf0,
} as const;

export const FLAGS = {
  noReply: 0x00,
  request: 0x40,
  replyBit: 0x80,
  reply: 0xc0,
} as const;

/** A frame from the app, before a channel gives it a sequence number. */
export interface DumlRequest {
  receiver: number;
  /** The command set in the high byte and the command id in the low byte. */
  command: number;
  flags: number;
  payload: Uint8Array;
  /** Names what the request changes. A request makes earlier ones with the same key obsolete. */
  coalescingKey?: string;
  /** Ends a motion, so no later request makes it obsolete. */
  isStop?: boolean;
}

export function createRequest(
  receiver: number,
  command: number,
  payload: readonly number[],
  options: Partial<
    Pick<DumlRequest, 'flags' | 'coalescingKey' | 'isStop'>
  > = {},
): DumlRequest {
  return {
    receiver,
    command,
    flags: FLAGS.request,
    payload: Uint8Array.from(payload),
    ...options,
  };
}

export function encodeRequest(
  request: DumlRequest,
  sequence: number,
): Uint8Array {
  return encodeDumlFrame({
    sender: ADDRESS.app,
    receiver: request.receiver,
    sequence,
    flags: request.flags,
    commandSet: request.command >> 8,
    commandId: request.command & 0xff,
    payload: request.payload,
  });
}

/** Returns the command set and id in the form of `DumlRequest.command`. */
export function getCommand(frame: DumlFrame): number {
  return (frame.commandSet << 8) | frame.commandId;
}

export function isReply(frame: DumlFrame): boolean {
  return (frame.flags & FLAGS.replyBit) !== 0;
}
