import {waitForDelay, waitForPromise} from '../../../helpers/async';
import {createPairingRequest} from '../ble/sessionMessages';
import {encodeRequest} from '../duml/request';
import type {CameraAddress, SocketFactory, TcpSocket} from './network';

const CONNECT_TIMEOUT_MS = 2000;
const ATTEMPT_COUNT = 4;
const RETRY_DELAY_MS = 350;
const DELAY_BEFORE_UDP_MS = 400;

/** The TCP connection that repeats the pairing request, without which the camera sends no video. */
export class TcpAnnouncement {
  private socket: TcpSocket | null = null;

  constructor(
    private readonly sockets: SocketFactory,
    private readonly address: CameraAddress,
  ) {}

  /** Does nothing while the connection is open. Also resolves when every attempt failed. */
  async open(pairingId: string, signal: AbortSignal): Promise<void> {
    for (let attempt = 1; !this.socket && attempt <= ATTEMPT_COUNT; attempt++) {
      const socket = await waitForPromise(this.connectSocket(signal), signal);
      if (socket && !signal.aborted) {
        socket.write(encodeRequest(createPairingRequest(pairingId), 0));
        await waitForDelay(DELAY_BEFORE_UDP_MS, signal);
      } else if (attempt < ATTEMPT_COUNT) {
        await waitForDelay(RETRY_DELAY_MS, signal);
      }
    }
  }

  isOpen(): boolean {
    return this.socket !== null;
  }

  close(): void {
    this.socket?.close();
    this.socket = null;
  }

  private async connectSocket(signal: AbortSignal): Promise<TcpSocket | null> {
    const {host, tcpPort} = this.address;
    const socket = await this.sockets
      .openTcpSocket(host, tcpPort, CONNECT_TIMEOUT_MS)
      .catch(() => null);
    if (signal.aborted) {
      socket?.close();
      return null;
    }
    this.socket = socket;
    return socket;
  }
}
