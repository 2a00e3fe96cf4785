import {waitForDelay} from '../../../helpers/async';
import type {WifiCredentials} from '../datalink/network';
import {fetchReply, type DumlChannel} from '../duml/DumlChannel';
import type {DumlRequest} from '../duml/request';
import {
  parseCredentialReply,
  READ_PASSWORD_REQUEST,
  READ_SSID_REQUEST,
  START_ACCESS_POINT_REQUEST,
} from './sessionMessages';

const DELAY_AFTER_PAIRING_MS = 200;
const ACCESS_POINT_REPLY_TIMEOUT_MS = 2000;
const ACCESS_POINT_START_DELAY_MS = 600;
const READ_TIMEOUT_MS = 4000;
const READ_RETRY_DELAY_MS = 400;

async function readCredential(
  channel: DumlChannel,
  request: DumlRequest,
  signal: AbortSignal,
): Promise<string | null> {
  while (true) {
    const payload = await fetchReply(channel, request, {
      signal,
      timeoutMs: READ_TIMEOUT_MS,
    });
    const reply = payload && parseCredentialReply(payload);
    if (reply?.type === 'value') {
      return reply.text;
    }
    if (reply?.type === 'withheld') {
      return null;
    }
    await waitForDelay(READ_RETRY_DELAY_MS, signal);
  }
}

/**
 * Starts the access point and reads its credentials, retrying until `signal` aborts while it is
 * not up. Resolves with null when the camera withholds them.
 */
export async function readCredentials(
  channel: DumlChannel,
  signal: AbortSignal,
): Promise<WifiCredentials | null> {
  await waitForDelay(DELAY_AFTER_PAIRING_MS, signal);
  // The Pocket 3 refuses this request and still starts its access point, so the reply is not read.
  await fetchReply(channel, START_ACCESS_POINT_REQUEST, {
    signal,
    timeoutMs: ACCESS_POINT_REPLY_TIMEOUT_MS,
  });
  await waitForDelay(ACCESS_POINT_START_DELAY_MS, signal);
  const ssid = await readCredential(channel, READ_SSID_REQUEST, signal);
  if (ssid === null) {
    return null;
  }
  const password = await readCredential(channel, READ_PASSWORD_REQUEST, signal);
  return password === null ? null : {ssid, password};
}
