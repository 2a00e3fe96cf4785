import {waitForValue} from '../../../helpers/async';
import type {DumlChannel} from '../duml/DumlChannel';
import {
  createPairingRequest,
  parsePairingStatus,
  WAKE_REQUEST,
} from './sessionMessages';

const RESEND_TIMES_MS = [2500, 5000];

/** One pairing exchange. Resolves with whether the camera approved; silence lasts until `signal` aborts. */
export async function requestPairing(
  channel: DumlChannel,
  pairingId: string,
  onPrompt: () => void,
  signal: AbortSignal,
): Promise<boolean> {
  const request = createPairingRequest(pairingId);
  channel.sendRequest(WAKE_REQUEST);
  channel.sendRequest(request);

  const finalStatus = await waitForValue(
    reportStatus => {
      const timers = RESEND_TIMES_MS.map(timeMs =>
        setTimeout(() => channel.sendRequest(request), timeMs),
      );
      const cancelResends = (): void =>
        timers.forEach(timer => clearTimeout(timer));
      const unsubscribe = channel.events.on('frame', frame => {
        const status = parsePairingStatus(frame);
        if (status === 'prompting') {
          cancelResends();
          onPrompt();
        } else if (status) {
          reportStatus(status);
        }
      });
      return () => {
        cancelResends();
        unsubscribe();
      };
    },
    {signal},
  );
  return finalStatus === 'approved';
}
