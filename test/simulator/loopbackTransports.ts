import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import {type AddressInfo, connect, createServer} from 'node:net';

import {LinkError} from '../../camera/LinkError';
import type {SocketFactory} from '../../camera/osmo/datalink/network';
import type {OsmoTransports} from '../../camera/osmo/OsmoTransports';
import type {CameraSimulator} from './CameraSimulator';
import {
  createDefaultConditions,
  type PhoneConditions,
} from './phone/conditions';
import {MemoryBle} from './phone/MemoryBle';
import {MemoryWifi} from './phone/MemoryWifi';
import {RadioPath} from './phone/RadioPath';

const HOST = '127.0.0.1';
const RECEIVE_BUFFER_BYTES = 512 * 1024;

const NODE_SOCKETS: SocketFactory = {
  openTcpSocket: (host, port) =>
    new Promise((resolve, reject) => {
      const socket = connect(port, host, () =>
        resolve({
          write: data => socket.write(data),
          close: () => socket.destroy(),
        }),
      );
      socket.on('error', error =>
        reject(new LinkError('socketFailed', error.message)),
      );
    }),

  openUdpSocket: (host, port, {onDatagram, onError}) => {
    const socket = createSocket({
      type: 'udp4',
      recvBufferSize: RECEIVE_BUFFER_BYTES,
    });
    let isOpen = true;
    socket.on('message', message => onDatagram(new Uint8Array(message)));
    socket.on('error', error =>
      onError(new LinkError('socketFailed', error.message)),
    );
    socket.bind(0, HOST);
    return {
      send: datagram => {
        if (isOpen) {
          socket.send(datagram.slice(), port, host);
        }
      },
      close: () => {
        if (isOpen) {
          isOpen = false;
          socket.close();
        }
      },
    };
  },
};

interface LoopbackTransports extends OsmoTransports {
  /** Datagram conditions apply to what the camera sends. */
  conditions: PhoneConditions;
  /** Powers the camera off and stops its servers. Disconnect the client first. */
  close(): void;
}

/**
 * Serves `camera` on real UDP and TCP ports of 127.0.0.1. BLE and the Wi-Fi join stay in memory.
 * Needs Node and real timers.
 */
export async function createLoopbackTransports(
  camera: CameraSimulator,
): Promise<LoopbackTransports> {
  const conditions = createDefaultConditions();
  const path = new RadioPath(conditions, camera.random);

  const udpServer = createSocket('udp4', (message, {port}) =>
    camera.receiveDatagram(new Uint8Array(message), {
      port,
      send: path.createChannel(datagram => {
        if (camera.isPoweredOn) {
          udpServer.send(datagram, port, HOST);
        }
      }),
    }),
  );
  const tcpServer = createServer(socket => {
    socket.on('data', data => camera.receiveTcpData(new Uint8Array(data)));
    socket.on('error', () => socket.destroy());
  });
  await once(udpServer.bind(0, HOST), 'listening');
  await once(tcpServer.listen(0, HOST), 'listening');

  return {
    ble: new MemoryBle([camera], conditions),
    wifi: new MemoryWifi([camera], conditions),
    sockets: NODE_SOCKETS,
    address: {
      host: HOST,
      tcpPort: (tcpServer.address() as AddressInfo).port,
      udpPort: udpServer.address().port,
    },
    conditions,
    close: () => {
      camera.powerOff();
      udpServer.close();
      tcpServer.close();
    },
  };
}
