import Tcp from 'react-native-tcp-socket';

import {LinkError} from '../../camera/LinkError';
import type {TcpSocket} from '../../camera/osmo/datalink/network';

export function openTcpSocket(
  host: string,
  port: number,
  timeoutMs: number,
): Promise<TcpSocket> {
  // iOS truncates the timeout to whole seconds.
  const connectTimeout = Math.ceil(timeoutMs / 1000) * 1000;

  return new Promise((resolve, reject) => {
    const socket = Tcp.createConnection({host, port, connectTimeout}, () =>
      resolve({write, close}),
    );
    // The library throws on a write to a closed socket, on Android from a native thread.
    const write = (data: Uint8Array): void => {
      if (!socket.destroyed) {
        socket.write(data);
      }
    };
    const close = (): void => {
      socket.destroy();
    };
    const handleFailure = (reason: string): void => {
      close();
      reject(new LinkError('socketFailed', `TCP port ${port}: ${reason}`));
    };
    socket.on('error', error => handleFailure(error.message));
    socket.on('end', () => handleFailure('closed by the peer'));
    socket.on('close', () => handleFailure('closed'));
  });
}
