import {createNanoEvents} from 'nanoevents';

import {waitForDelay, waitForPromise} from '../../../helpers/async';
import {concatenateBytes} from '../../../helpers/bytes';
import {startRateLoop} from '../../../helpers/rateLoop';
import type {DumlChannel, DumlChannelEvents} from '../duml/DumlChannel';
import type {DumlFrame} from '../duml/frame';
import type {DumlRequest} from '../duml/request';
import {scanFrames} from '../duml/scanFrames';
import type {LinkEmitter} from '../LinkEmitter';
import type {BleCharacteristic, BleConnection} from './BleTransport';
import {BleWriteQueue} from './BleWriteQueue';
import {
  APPROVAL_REPLY,
  isApprovalRequest,
  KEEPALIVE_REQUEST,
} from './sessionMessages';

const SERVICE_UUID = '0000fff0-0000-1000-8000-00805f9b34fb';
const NOTIFY_CHARACTERISTIC: BleCharacteristic = {
  serviceUuid: SERVICE_UUID,
  uuid: '0000fff4-0000-1000-8000-00805f9b34fb',
};
const WRITE_CHARACTERISTIC: BleCharacteristic = {
  serviceUuid: SERVICE_UUID,
  uuid: '0000fff5-0000-1000-8000-00805f9b34fb',
};

const ACTIVATION_DELAY_MS = 200;
const KEEPALIVE_INTERVAL_MS = 1000;

/** DUML frames over one BLE connection. */
export class BleChannel implements DumlChannel {
  readonly events = createNanoEvents<DumlChannelEvents>();
  private readonly lifetime = new AbortController();
  /** Aborts when the channel closes. */
  readonly closeSignal = this.lifetime.signal;
  private readonly queue: BleWriteQueue;
  private nextSequence = 0;

  constructor(
    private readonly connection: BleConnection,
    private readonly linkEvents: LinkEmitter,
  ) {
    this.queue = new BleWriteQueue(connection.maximumWriteLength, value =>
      this.writeValue(value),
    );
  }

  /** The camera answers nothing before this has run. */
  async enableNotifications(signal: AbortSignal): Promise<void> {
    this.subscribeToFrames(NOTIFY_CHARACTERISTIC);
    this.subscribeToFrames(WRITE_CHARACTERISTIC);
    await waitForPromise(
      this.connection.writeWithResponse(
        NOTIFY_CHARACTERISTIC,
        Uint8Array.of(0x01, 0x00),
      ),
      signal,
    );
    await waitForDelay(ACTIVATION_DELAY_MS, signal);
  }

  sendRequest(
    request: DumlRequest,
    sequence: number = this.nextSequence++ & 0xffff,
  ): number {
    if (!this.closeSignal.aborted) {
      this.queue.enqueueRequest(request, sequence);
    }
    return sequence;
  }

  /** The BLE link layer retransmits by itself. */
  canRetransmit(): boolean {
    return false;
  }

  startKeepalive(): void {
    const stopKeepalive = startRateLoop(
      KEEPALIVE_INTERVAL_MS,
      () => this.sendRequest(KEEPALIVE_REQUEST),
      onWakeup => this.events.on('frame', onWakeup),
    );
    this.events.on('close', stopKeepalive);
  }

  discardQueuedValues(): void {
    this.queue.discardValues();
  }

  /** Ends the channel at once, and resolves when the queued commands are written and BLE is closed. */
  close(): Promise<void> {
    this.lifetime.abort();
    this.events.emit('close');
    return new Promise(resolve =>
      this.queue.drain(() => {
        this.connection.close();
        resolve();
      }),
    );
  }

  /** Ends the channel after the connection dropped, when nothing more can be written. */
  handleDisconnect(): void {
    this.queue.clear();
    this.close();
  }

  private writeValue(value: Uint8Array): void {
    this.connection
      .writeWithoutResponse(WRITE_CHARACTERISTIC, value)
      .catch(() => this.linkEvents.emit('log', 'BLE write failed'));
  }

  private subscribeToFrames(characteristic: BleCharacteristic): void {
    let bufferedBytes: Uint8Array = new Uint8Array(0);
    this.connection.subscribeToNotifications(characteristic, value => {
      const {frames, remainder} = scanFrames(
        concatenateBytes([bufferedBytes, value]),
      );
      bufferedBytes = remainder;
      frames.forEach(frame => this.handleFrame(frame));
      // Android pauses the queue's timer under system dialogs and in the background.
      this.queue.writeIfDue();
    });
  }

  private handleFrame(frame: DumlFrame): void {
    if (this.closeSignal.aborted) {
      return;
    }
    if (isApprovalRequest(frame)) {
      this.sendRequest(APPROVAL_REPLY, frame.sequence);
    }
    this.events.emit('frame', frame);
  }
}
