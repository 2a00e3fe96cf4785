import {ignoreAbortError} from '../../../helpers/async';
import {READ_GIMBAL_PARAMETERS_REQUEST} from '../commands/gimbalSettings';
import {fetchReply} from '../duml/DumlChannel';
import {createSubscriptionRequests} from '../telemetry/subscriptions';
import {PARSED_SUBSCRIPTION_KEYS} from '../telemetry/TelemetryState';
import type {BleChannel} from './BleChannel';

const PROBE_TIMEOUT_MS = 2000;

/**
 * Resolves with whether the gimbal answers a read over BLE. Also subscribes to the settings,
 * which a camera reports over BLE even when it ignores commands there.
 */
export async function probeControl(channel: BleChannel): Promise<boolean> {
  const reply = fetchReply(channel, READ_GIMBAL_PARAMETERS_REQUEST, {
    signal: channel.closeSignal,
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  for (const request of createSubscriptionRequests(PARSED_SUBSCRIPTION_KEYS)) {
    channel.sendRequest(request);
  }
  return Boolean(await reply.catch(ignoreAbortError));
}
