import type {
  SocketFactory,
  UdpHandlers,
} from '../../camera/osmo/datalink/network';
import {UdpChannel} from '../../camera/osmo/datalink/UdpChannel';

export const STUB_CONNECTION_ID = 0x1000;
export const STUB_BASE_SEQUENCE = 0x1000;

interface StubUdpChannel {
  channel: UdpChannel;
  sentDatagrams: Uint8Array[];
  receiveDatagram(datagram: Uint8Array): void;
}

/** A real UdpChannel with fixed identifiers, on a socket that the caller feeds and reads. */
export function createStubUdpChannel(): StubUdpChannel {
  const sentDatagrams: Uint8Array[] = [];
  let socketHandlers: UdpHandlers;
  const sockets: SocketFactory = {
    openTcpSocket: () =>
      Promise.reject(new Error('The stub has no TCP socket')),
    openUdpSocket: (_host, _port, handlers) => {
      socketHandlers = handlers;
      return {send: datagram => sentDatagrams.push(datagram), close: () => {}};
    },
  };
  // The lowest random value selects STUB_CONNECTION_ID and STUB_BASE_SEQUENCE.
  const originalRandom = Math.random;
  Math.random = () => 0;
  const channel = new UdpChannel(sockets, {
    host: 'camera.invalid',
    tcpPort: 7001,
    udpPort: 9004,
  });
  Math.random = originalRandom;
  return {
    channel,
    sentDatagrams,
    receiveDatagram: datagram => socketHandlers.onDatagram(datagram),
  };
}
