import {createNanoEvents} from 'nanoevents';

import {
  ignoreAbortError,
  runCancellableTask,
  runWithTimeout,
  throwIfAborted,
  waitForDelay,
  waitForPromise,
} from '../../../helpers/async';
import {LinkError} from '../../LinkError';
import type {LinkEmitter} from '../LinkEmitter';
import type {OsmoTransports} from '../OsmoTransports';
import type {HandshakeResult} from './ReceiveState';
import {registerApp} from './registration';
import {TcpAnnouncement} from './TcpAnnouncement';
import {SILENCE_TIMEOUT_MS, UdpChannel} from './UdpChannel';

/** With the 2 s local network check that follows, a failure is reported within a 15 s step. */
const OPEN_TIMEOUT_MS = 12000;
const FIRST_RETRY_DELAY_MS = 500;
const MAXIMUM_RETRY_DELAY_MS = 2000;
/** The camera ignores a live view request that arrives together with the subscriptions. */
const DELAY_AFTER_REGISTRATION_MS = 150;

type AttemptResult = HandshakeResult | 'socketFailed';

interface DatalinkEvents {
  /** A socket is about to send its handshake. */
  channel: (channel: UdpChannel) => void;
  /** The camera now accepts a live view request. */
  ready: () => void;
}

/** The Wi-Fi connection to the camera: one TCP socket, and a UDP socket that each handshake replaces. */
export class Datalink {
  readonly events = createNanoEvents<DatalinkEvents>();
  private readonly tcp: TcpAnnouncement;
  private channel: UdpChannel | null = null;
  private isRegistered = false;
  private pairingId = '';
  /** Aborts when the datalink closes. */
  private lifetime = new AbortController();

  constructor(
    private readonly transports: OsmoTransports,
    private readonly linkEvents: LinkEmitter,
  ) {
    this.tcp = new TcpAnnouncement(transports.sockets, transports.address);
  }

  getRegisteredChannel(): UdpChannel | null {
    return this.isRegistered ? this.channel : null;
  }

  /** Leaves nothing open when it rejects. */
  async open(pairingId: string, signal: AbortSignal): Promise<void> {
    this.close();
    this.pairingId = pairingId;
    const {signal: closeSignal} = this.lifetime;
    try {
      await runCancellableTask(
        taskSignal => this.connectOrThrow(taskSignal),
        [signal, closeSignal],
      );
    } catch (error) {
      if (!closeSignal.aborted) {
        this.close();
      }
      throw error;
    }
  }

  /** Repeats the handshake on a new UDP socket. Without success in 2 s the datalink is lost. */
  repeatHandshake(): void {
    const {signal} = this.lifetime;
    this.connectWithRetries(
      attemptSignal => this.attemptHandshake(attemptSignal),
      signal,
      SILENCE_TIMEOUT_MS,
    )
      .then(result => {
        if (result !== 'connected' && !signal.aborted) {
          this.reportLoss(`handshake failed with ${result}`);
        }
      })
      .catch(ignoreAbortError);
  }

  reportLoss(reason: string): void {
    this.close();
    this.linkEvents.emit('log', `Datalink lost: ${reason}`);
    this.linkEvents.emit('datalinkLost');
  }

  close(): void {
    this.lifetime.abort();
    this.lifetime = new AbortController();
    this.closeChannel();
    this.tcp.close();
  }

  private async connectOrThrow(signal: AbortSignal): Promise<void> {
    const attemptConnection = async (
      attemptSignal: AbortSignal,
    ): Promise<AttemptResult> => {
      await this.tcp.open(this.pairingId, attemptSignal);
      if (!this.tcp.isOpen()) {
        this.linkEvents.emit('log', 'TCP connection failed; trying UDP');
      }
      return this.attemptHandshake(attemptSignal);
    };
    const result = await this.connectWithRetries(
      attemptConnection,
      signal,
      OPEN_TIMEOUT_MS,
    );
    if (result === 'connected') {
      return;
    }
    const {wifi, address} = this.transports;
    const isDenied =
      result !== 'connectionHeld' &&
      (await waitForPromise(
        wifi.checkLocalNetworkDenied(address.host),
        signal,
      ));
    const code = isDenied ? 'localNetworkDenied' : result;
    throw new LinkError(code, `Datalink handshake failed: ${code}`);
  }

  /** Repeats `attemptConnection` for up to `timeoutMs`, registers on success, and returns the last result. */
  private async connectWithRetries(
    attemptConnection: (signal: AbortSignal) => Promise<AttemptResult>,
    signal: AbortSignal,
    timeoutMs: number,
  ): Promise<AttemptResult> {
    let lastFailure: AttemptResult = 'noDatagrams';
    const channel = await runWithTimeout(
      async taskSignal => {
        for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs *= 2) {
          const result = await attemptConnection(taskSignal);
          throwIfAborted(taskSignal);
          this.linkEvents.emit('log', `Handshake result: ${result}`);
          if (result === 'connected') {
            return this.channel;
          }
          lastFailure = result;
          this.closeChannel();
          await waitForDelay(
            Math.min(delayMs, MAXIMUM_RETRY_DELAY_MS),
            taskSignal,
          );
        }
      },
      {signal, timeoutMs},
    );
    if (!channel) {
      return lastFailure;
    }
    await this.registerChannel(channel, signal);
    return 'connected';
  }

  private async attemptHandshake(signal: AbortSignal): Promise<AttemptResult> {
    throwIfAborted(signal);
    this.closeChannel();
    try {
      this.channel = new UdpChannel(
        this.transports.sockets,
        this.transports.address,
      );
    } catch {
      return 'socketFailed';
    }
    // A broken socket can report an error for each ACK; the silence timeout ends it.
    const unsubscribe = this.channel.events.on('error', error => {
      unsubscribe();
      this.linkEvents.emit('log', `UDP socket error: ${error.message}`);
    });
    this.events.emit('channel', this.channel);
    return this.channel.performHandshake(signal);
  }

  private async registerChannel(
    channel: UdpChannel,
    signal: AbortSignal,
  ): Promise<void> {
    throwIfAborted(signal);
    channel.events.on('outageEnd', () =>
      this.linkEvents.emit('trafficResumed'),
    );
    channel.events.on('silenceTimeout', () =>
      this.reportLoss(`no datagram for ${SILENCE_TIMEOUT_MS} ms`),
    );
    channel.startAckLoop();
    registerApp(channel);
    this.isRegistered = true;
    this.linkEvents.emit('trafficResumed');
    await waitForDelay(DELAY_AFTER_REGISTRATION_MS, signal);
    throwIfAborted(signal);
    if (!this.tcp.isOpen()) {
      this.retryTcp(channel).catch(ignoreAbortError);
    }
    this.events.emit('ready');
  }

  /** TCP can fail in an outage that ends before UDP is tried. Video needs TCP first, then a handshake. */
  private async retryTcp(channel: UdpChannel): Promise<void> {
    const controller = new AbortController();
    channel.events.on('close', () => controller.abort());
    await this.tcp.open(this.pairingId, controller.signal);
    if (this.tcp.isOpen() && channel === this.channel) {
      this.repeatHandshake();
    }
  }

  private closeChannel(): void {
    this.isRegistered = false;
    this.channel?.close();
    this.channel = null;
  }
}
