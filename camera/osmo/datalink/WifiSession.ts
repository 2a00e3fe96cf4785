import {
  runWithTimeout,
  waitForDelay,
  waitForPromise,
} from '../../../helpers/async';
import {LinkError, type LinkErrorCode} from '../../LinkError';
import type {LinkEmitter} from '../LinkEmitter';
import type {WifiClient, WifiCredentials} from './network';

/** A 5.8 GHz access point can spend 60 s on its radar check before it appears. */
const JOIN_TIMEOUT_MS = 90000;
const ATTEMPT_TIMEOUT_MS = 30000;
const RETRY_DELAY_MS = 1000;

type JoinResult = 'joined' | LinkErrorCode;

/** Joins and leaves the camera's network. It is the only holder of the Wi-Fi password. */
export class WifiSession {
  private credentials: WifiCredentials | null = null;
  private areCredentialsConfirmed = false;
  /** The network that is joined or being joined. */
  private activeSsid: string | null = null;

  constructor(
    private readonly wifi: WifiClient,
    private readonly events: LinkEmitter,
  ) {}

  /** Returns the SSID to join. With null, the credentials of the last successful join stay in use. */
  updateCredentials(credentials: WifiCredentials | null): string {
    this.credentials =
      credentials ?? (this.areCredentialsConfirmed ? this.credentials : null);
    if (!this.credentials) {
      throw new LinkError(
        'cameraBusy',
        'The camera withheld its Wi-Fi credentials',
      );
    }
    return this.credentials.ssid;
  }

  async join(signal: AbortSignal): Promise<void> {
    const {credentials} = this;
    if (!credentials) {
      throw new LinkError('wifiFailed', 'No Wi-Fi credentials have been read');
    }
    if (this.activeSsid !== credentials.ssid) {
      this.leaveNetwork();
    }
    this.activeSsid = credentials.ssid;
    const result =
      (await runWithTimeout(
        taskSignal => this.joinWhenFound(credentials, taskSignal),
        {signal, timeoutMs: JOIN_TIMEOUT_MS},
      )) ?? 'wifiNotFound';
    this.areCredentialsConfirmed = result === 'joined';
    if (result !== 'joined' && result !== 'wifiUnconfirmed') {
      throw new LinkError(result, `Wi-Fi join failed: ${result}`);
    }
  }

  forgetCredentials(): void {
    this.credentials = null;
    this.areCredentialsConfirmed = false;
  }

  leaveNetwork(): void {
    if (this.activeSsid !== null) {
      this.wifi.leaveNetwork(this.activeSsid);
      this.activeSsid = null;
    }
  }

  private async joinWhenFound(
    credentials: WifiCredentials,
    signal: AbortSignal,
  ): Promise<JoinResult> {
    while (true) {
      const result = await waitForPromise(
        this.attemptJoin(credentials),
        signal,
      );
      this.events.emit('log', `Wi-Fi join result: ${result}`);
      if (result !== 'wifiNotFound') {
        return result;
      }
      await waitForDelay(RETRY_DELAY_MS, signal);
    }
  }

  /** Keeps only the code of an error, because a system's message can quote the password. */
  private attemptJoin(credentials: WifiCredentials): Promise<JoinResult> {
    return this.wifi.joinNetwork(credentials, ATTEMPT_TIMEOUT_MS).then(
      () => 'joined',
      error => (error instanceof LinkError ? error.code : 'wifiFailed'),
    );
  }
}
