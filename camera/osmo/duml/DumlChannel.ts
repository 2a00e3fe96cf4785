import {waitForValue, type WaitOptions} from '../../../helpers/async';
import type {Subscribable} from '../../../helpers/events';
import type {DumlFrame} from './frame';
import {getCommand, isReply, type DumlRequest} from './request';

export interface DumlChannelEvents {
  frame: (frame: DumlFrame) => void;
  close: () => void;
}

/** One BLE connection or one UDP socket, seen as a carrier of DUML frames. */
export interface DumlChannel {
  readonly events: Subscribable<DumlChannelEvents>;
  /** Returns the frame's sequence number: `sequence` when given, else the channel's next one. */
  sendRequest(request: DumlRequest, sequence?: number): number;
  /** Whether a frame may have been lost and a copy sent now would arrive without delay. */
  canRetransmit(): boolean;
}

/** Resolves with the reply's payload, or with null on timeout. */
export function waitForReply(
  channel: DumlChannel,
  expected: {command: number; sequence: number},
  options: WaitOptions,
): Promise<Uint8Array | null> {
  return waitForValue<Uint8Array>(
    reportPayload =>
      channel.events.on('frame', frame => {
        const isMatch =
          isReply(frame) &&
          frame.sequence === expected.sequence &&
          getCommand(frame) === expected.command;
        // The camera can send an empty reply ahead of the real one.
        if (isMatch && frame.payload.length > 0) {
          reportPayload(frame.payload);
        }
      }),
    options,
  );
}

/** Sends `request` once. Resolves with the reply's payload, or with null on timeout. */
export function fetchReply(
  channel: DumlChannel,
  request: DumlRequest,
  options: WaitOptions,
): Promise<Uint8Array | null> {
  const sequence = channel.sendRequest(request);
  return waitForReply(channel, {command: request.command, sequence}, options);
}
