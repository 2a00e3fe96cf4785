import {createUdpSocket} from 'camera-io';

import {LinkError} from '../../camera/LinkError';
import type {UdpHandlers, UdpSocket} from '../../camera/osmo/datalink/network';

/** The camera's access point serves a /24 subnet. */
function getSubnet(address: string): string {
  return address.slice(0, address.lastIndexOf('.'));
}

export function openUdpSocket(
  host: string,
  port: number,
  {onDatagram, onError}: UdpHandlers,
): UdpSocket {
  const socket = createUdpSocket();
  let isOpen = true;
  const close = (): void => {
    isOpen = false;
    socket.closeSocket();
  };
  const handleDatagrams = (datagrams: ArrayBuffer[]): void => {
    for (const datagram of datagrams) {
      if (isOpen) {
        onDatagram(new Uint8Array(datagram));
      }
    }
  };
  const handleError = (errorCode: number): void => {
    if (isOpen) {
      onError(
        new LinkError('socketFailed', `recv failed with errno ${errorCode}`),
      );
    }
  };

  let localAddress: string;
  try {
    localAddress = socket.openSocket(host, port, handleDatagrams, handleError);
  } catch (error) {
    close();
    throw new LinkError('socketFailed', String(error));
  }
  // Until DHCP completes, iOS routes a new socket over cellular, and it keeps that route.
  if (getSubnet(localAddress) !== getSubnet(host)) {
    close();
    throw new LinkError(
      'socketFailed',
      `The phone has no address on the subnet of ${host}`,
    );
  }
  return {
    // `datagram` can be a view of a larger buffer, so it is copied.
    send: datagram => socket.sendDatagram(new Uint8Array(datagram).buffer),
    close,
  };
}
