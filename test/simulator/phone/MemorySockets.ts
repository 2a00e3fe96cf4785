import {LinkError} from '../../../camera/LinkError';
import type {
  CameraAddress,
  SocketFactory,
  TcpSocket,
  UdpHandlers,
  UdpSocket,
} from '../../../camera/osmo/datalink/network';
import {CAMERA_UDP_PORT} from '../link/DatalinkSession';
import type {PhoneConditions} from './conditions';
import type {MemoryWifi} from './MemoryWifi';
import type {RadioPath} from './RadioPath';

/** The top-level domain `invalid` is reserved and never resolves. */
export const MEMORY_ADDRESS: CameraAddress = {
  host: 'camera.invalid',
  tcpPort: 7001,
  udpPort: CAMERA_UDP_PORT,
};

const FIRST_EPHEMERAL_PORT = 49152;

/** Sockets that reach the camera whose network the phone has joined. */
export class MemorySockets implements SocketFactory {
  readonly contactedHosts = new Set<string>();
  readonly tcpSockets = new Set<TcpSocket>();
  readonly udpSockets = new Map<UdpSocket, UdpHandlers>();
  private nextLocalPort = FIRST_EPHEMERAL_PORT;

  constructor(
    private readonly wifi: MemoryWifi,
    private readonly conditions: PhoneConditions,
    private readonly path: RadioPath,
  ) {}

  async openTcpSocket(host: string, port: number): Promise<TcpSocket> {
    this.contactedHosts.add(host);
    const camera = this.wifi.getJoinedCamera();
    const isBlocked =
      this.conditions.isLocalNetworkDenied || this.conditions.isOutage;
    if (
      !camera ||
      isBlocked ||
      host !== MEMORY_ADDRESS.host ||
      port !== MEMORY_ADDRESS.tcpPort
    ) {
      throw new LinkError('socketFailed', `TCP ${host}:${port} is unreachable`);
    }
    const socket: TcpSocket = {
      write: data => camera.receiveTcpData(data),
      close: () => this.tcpSockets.delete(socket),
    };
    this.tcpSockets.add(socket);
    return socket;
  }

  openUdpSocket(host: string, port: number, handlers: UdpHandlers): UdpSocket {
    this.contactedHosts.add(host);
    const camera = this.wifi.getJoinedCamera();
    if (!camera || host !== MEMORY_ADDRESS.host) {
      throw new LinkError(
        'socketFailed',
        `No local address is on the subnet of ${host}`,
      );
    }
    const isConnected = (): boolean =>
      this.udpSockets.has(socket) && camera.accessPoint.hasClient;
    const peer = {
      port: this.nextLocalPort++,
      send: this.path.createChannel(datagram => {
        if (isConnected()) {
          handlers.onDatagram(datagram);
        }
      }),
    };
    const sendToCamera = this.path.createChannel(datagram =>
      camera.receiveDatagram(datagram, peer),
    );
    const socket: UdpSocket = {
      send: datagram => {
        if (isConnected() && port === MEMORY_ADDRESS.udpPort) {
          sendToCamera(datagram.slice());
        }
      },
      close: () => this.udpSockets.delete(socket),
    };
    this.udpSockets.set(socket, handlers);
    return socket;
  }
}
