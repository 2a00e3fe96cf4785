import {ignoreAbortError} from '../../../helpers/async';
import {startRateLoop} from '../../../helpers/rateLoop';
import {waitForReply, type DumlChannel} from '../duml/DumlChannel';
import type {DumlRequest} from '../duml/request';

const RETRANSMIT_INTERVAL_MS = 300;
const REPLY_TIMEOUT_MS = 2000;

/** The reply's payload, or the reason that there is none. */
export type RequestOutcome = Uint8Array | 'superseded' | 'unanswered';

interface PendingRequest {
  coalescingKey: string | undefined;
  isSuperseded: boolean;
  stopRetransmission: () => void;
}

/** Sends requests on the current channel, matches their replies and retransmits unanswered ones. */
export class RequestDispatcher {
  private readonly pendingRequests = new Set<PendingRequest>();

  constructor(private readonly getChannel: () => DumlChannel | null) {}

  /** Sends `request` once and ignores any reply. Returns false when no channel is open. */
  sendRequest(request: DumlRequest): boolean {
    this.supersedeRequests(request);
    const channel = this.getChannel();
    channel?.sendRequest(request);
    return channel !== null;
  }

  /**
   * Sends `request` in the calling tick. Retransmission ends for good with a newer request of the
   * same `coalescingKey` or an outage, so a motion command is never replayed after either.
   */
  async fetchOutcome(request: DumlRequest): Promise<RequestOutcome> {
    this.supersedeRequests(request);
    const channel = this.getChannel();
    if (!channel) {
      return 'unanswered';
    }
    const sequence = channel.sendRequest(request);
    const stopRetransmission = startRateLoop(RETRANSMIT_INTERVAL_MS, () => {
      if (channel.canRetransmit()) {
        channel.sendRequest(request, sequence);
      } else {
        stopRetransmission();
      }
    });
    const pending = {
      coalescingKey: request.coalescingKey,
      isSuperseded: false,
      stopRetransmission,
    };
    this.pendingRequests.add(pending);
    const controller = new AbortController();
    const unsubscribe = channel.events.on('close', () => {
      stopRetransmission();
      controller.abort();
    });

    const reply = await waitForReply(
      channel,
      {command: request.command, sequence},
      {signal: controller.signal, timeoutMs: REPLY_TIMEOUT_MS},
    ).catch(ignoreAbortError);

    unsubscribe();
    stopRetransmission();
    this.pendingRequests.delete(pending);
    return reply ?? (pending.isSuperseded ? 'superseded' : 'unanswered');
  }

  /** Pending requests still accept their replies. */
  stopRetransmissions(): void {
    this.pendingRequests.forEach(pending => pending.stopRetransmission());
  }

  private supersedeRequests({coalescingKey}: DumlRequest): void {
    this.pendingRequests.forEach(pending => {
      if (coalescingKey && pending.coalescingKey === coalescingKey) {
        pending.isSuperseded = true;
        pending.stopRetransmission();
      }
    });
  }
}
