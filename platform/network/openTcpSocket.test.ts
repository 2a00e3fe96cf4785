import {DeviceEventEmitter, NativeModules} from 'react-native';

import {openTcpSocket} from './openTcpSocket';

// Only the native half is mocked, so the library's JavaScript runs.
jest.mock('react-native-tcp-socket', () => {
  require('react-native').NativeModules.TcpSockets = {
    connect: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-tcp-socket');
});

const nativeTcp = NativeModules.TcpSockets;

beforeEach(() => jest.clearAllMocks());

function emitSocketEvent(name, fields) {
  const [id] = nativeTcp.connect.mock.lastCall;
  DeviceEventEmitter.emit(name, {id, ...fields});
}

function openConnectedSocket() {
  const socket = openTcpSocket('192.0.2.1', 7001, 2000);
  emitSocketEvent('connect', {connection: {}});
  return socket;
}

describe('openTcpSocket', () => {
  it('rounds the timeout up to whole seconds and selects no interface', () => {
    openTcpSocket('192.0.2.1', 7001, 350);

    expect(nativeTcp.connect.mock.lastCall[3]).toEqual({
      host: '192.0.2.1',
      port: 7001,
      connectTimeout: 1000,
    });
  });

  it.each(['error', 'close'])(
    'rejects with socketFailed on the %s event before the connection',
    async event => {
      const socket = openTcpSocket('192.0.2.1', 7001, 2000);

      emitSocketEvent(event, {error: 'Connection refused'});

      await expect(socket).rejects.toMatchObject({code: 'socketFailed'});
    },
  );

  it('writes data', async () => {
    const socket = await openConnectedSocket();

    socket.write(Uint8Array.of(1, 2, 3));

    expect(nativeTcp.write.mock.lastCall[1]).toBe('AQID');
  });

  it.each(['error', 'end', 'close'])(
    'drops a write after the %s event',
    async event => {
      const socket = await openConnectedSocket();

      emitSocketEvent(event, {error: 'Connection reset'});
      socket.write(Uint8Array.of(1));

      expect(nativeTcp.write).not.toHaveBeenCalled();
    },
  );

  it('destroys the socket once', async () => {
    const socket = await openConnectedSocket();

    socket.close();
    socket.close();

    expect(nativeTcp.destroy).toHaveBeenCalledTimes(1);
  });
});
