import type {LinkError} from '../../LinkError';

export interface CameraAddress {
  host: string;
  tcpPort: number;
  udpPort: number;
}

export interface WifiCredentials {
  ssid: string;
  password: string;
}

export interface WifiClient {
  /** One attempt. Rejects with LinkError, on iOS possibly before `timeoutMs`. */
  joinNetwork(credentials: WifiCredentials, timeoutMs: number): Promise<void>;
  /** Also abandons a pending join. */
  leaveNetwork(ssid: string): void;
  /** Whether the system blocks this app's traffic to `host`. Takes up to 2 s. */
  checkLocalNetworkDenied(host: string): Promise<boolean>;
}

/** Incoming data and errors after the connection are discarded. */
export interface TcpSocket {
  write(data: Uint8Array): void;
  close(): void;
}

/** A connected socket on an ephemeral local port. No handler is called after `close`. */
export interface UdpSocket {
  /** A datagram that cannot be sent is dropped. */
  send(datagram: Uint8Array): void;
  close(): void;
}

export interface UdpHandlers {
  /** The receiver may keep `datagram`. */
  onDatagram: (datagram: Uint8Array) => void;
  onError: (error: LinkError) => void;
}

/** Both methods fail with LinkError `socketFailed`. */
export interface SocketFactory {
  openTcpSocket(
    host: string,
    port: number,
    timeoutMs: number,
  ): Promise<TcpSocket>;
  /** Throws while the phone has no address on the subnet of `host`. */
  openUdpSocket(host: string, port: number, handlers: UdpHandlers): UdpSocket;
}
