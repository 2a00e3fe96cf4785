import {
  AbortError,
  runCancellableTask,
  runWithTimeout,
  waitForDelay,
  waitForPromise,
} from '../../../helpers/async';
import {LinkError, type LinkErrorCode} from '../../LinkError';
import type {WifiCredentials} from '../datalink/network';
import type {DumlFrame} from '../duml/frame';
import type {LinkEmitter} from '../LinkEmitter';
import {BleChannel} from './BleChannel';
import type {BleTransport} from './BleTransport';
import {readCredentials} from './readCredentials';
import {requestPairing} from './requestPairing';

const CREDENTIALS_TIMEOUT_MS = 12000;
const PAIRING_RETRY_COUNT = 2;
const PAIRING_RETRY_DELAY_MS = 3000;

/** The BLE steps of a connection: connect, pair and read the Wi-Fi credentials. */
export class BleSession {
  private channel: BleChannel | null = null;
  private isPaired = false;
  private deviceId = '';
  private previousClose = Promise.resolve();

  constructor(
    private readonly ble: BleTransport,
    private readonly events: LinkEmitter,
    private readonly onFrame: (frame: DumlFrame) => void,
  ) {}

  isConnected(): boolean {
    return this.channel !== null;
  }

  getPairedChannel(): BleChannel | null {
    return this.isPaired ? this.channel : null;
  }

  connect(deviceId: string, signal: AbortSignal): Promise<void> {
    this.deviceId = deviceId;
    return this.openChannel(signal);
  }

  async pair(pairingId: string, signal: AbortSignal): Promise<void> {
    const isApproved =
      (await this.attemptPairing(pairingId, signal)) ||
      (await this.retryPairing(pairingId, signal));
    if (!isApproved || !this.channel) {
      throw new LinkError('cameraBusy', 'The camera refused pairing');
    }
    this.isPaired = true;
    this.channel.startKeepalive();
    this.events.emit('log', 'Pairing approved');
  }

  /** Resolves with null when the camera withholds the credentials or never has them ready. */
  readCredentials(signal: AbortSignal): Promise<WifiCredentials | null> {
    return runWithTimeout(
      taskSignal =>
        this.runOnChannel(readCredentials, taskSignal, 'bluetoothFailed'),
      {signal, timeoutMs: CREDENTIALS_TIMEOUT_MS},
    );
  }

  /** Queued stops and settings are still written before the connection closes. */
  close(): void {
    this.previousClose = this.channel?.close() ?? this.previousClose;
    this.channel = null;
    this.isPaired = false;
  }

  private async openChannel(signal: AbortSignal): Promise<void> {
    this.close();
    // The system keeps one connection per device, so a late close would end the new one.
    await waitForPromise(this.previousClose, signal);
    let channel: BleChannel | null = null;
    const connection = await this.ble.connect(this.deviceId, {
      signal,
      onDisconnect: () => this.handleDisconnect(channel),
    });
    if (signal.aborted) {
      connection.close();
      throw new AbortError();
    }
    channel = new BleChannel(connection, this.events);
    channel.events.on('frame', this.onFrame);
    this.channel = channel;
    this.events.emit('log', 'BLE connected');
    await this.runOnChannel(
      (openChannel, taskSignal) => openChannel.enableNotifications(taskSignal),
      signal,
      'cameraBusy',
    );
  }

  private handleDisconnect(channel: BleChannel | null): void {
    if (!channel || channel !== this.channel) {
      return;
    }
    const wasPaired = this.isPaired;
    this.channel = null;
    this.isPaired = false;
    channel.handleDisconnect();
    this.events.emit('log', 'BLE connection dropped');
    if (wasPaired) {
      this.events.emit('bluetoothLost');
    }
  }

  private attemptPairing(
    pairingId: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    const handlePrompt = (): void => this.events.emit('approvalRequested');
    return this.runOnChannel(
      (channel, taskSignal) =>
        requestPairing(channel, pairingId, handlePrompt, taskSignal),
      signal,
      'cameraBusy',
    );
  }

  /** A camera refuses pairing for a few seconds after an earlier connection closed. */
  private async retryPairing(
    pairingId: string,
    signal: AbortSignal,
  ): Promise<boolean> {
    for (let retry = 1; retry <= PAIRING_RETRY_COUNT; retry++) {
      this.events.emit(
        'log',
        `Pairing refused; retry ${retry} of ${PAIRING_RETRY_COUNT}`,
      );
      this.close();
      await waitForDelay(PAIRING_RETRY_DELAY_MS, signal);
      await this.openChannel(signal);
      if (await this.attemptPairing(pairingId, signal)) {
        return true;
      }
    }
    return false;
  }

  /** Rejects with `disconnectCode` when BLE is or goes down. */
  private async runOnChannel<Result>(
    task: (channel: BleChannel, signal: AbortSignal) => Promise<Result>,
    signal: AbortSignal,
    disconnectCode: LinkErrorCode,
  ): Promise<Result> {
    const {channel} = this;
    if (!channel) {
      throw new LinkError(disconnectCode, 'BLE is not connected');
    }
    try {
      return await runCancellableTask(
        taskSignal => task(channel, taskSignal),
        [signal, channel.closeSignal],
      );
    } catch (error) {
      throw channel.closeSignal.aborted && !signal.aborted
        ? new LinkError(disconnectCode, 'The camera closed the BLE connection')
        : error;
    }
  }
}
