import {throwIfAborted} from '../../helpers/async';
import type {CommandResult} from '../CameraLink';

export type CommandStep = () => Promise<CommandResult>;

/**
 * Sends each command after the reply to the one before, so that a retransmission cannot reorder
 * them. Rejects with AbortError, sending no more, when `signal` aborts.
 */
export async function runCommandSequence(
  steps: readonly CommandStep[],
  signal: AbortSignal,
): Promise<CommandResult[]> {
  const results: CommandResult[] = [];
  for (const sendCommand of steps) {
    results.push(await sendCommand());
    throwIfAborted(signal);
  }
  return results;
}
