import {createUdpSocket} from 'camera-io';

import {openUdpSocket} from './openUdpSocket';

jest.mock('camera-io', () => ({createUdpSocket: jest.fn()}));

const SOCKET_FAILED = expect.objectContaining({code: 'socketFailed'});
const nativeSocket = {
  openSocket: jest.fn(),
  sendDatagram: jest.fn(),
  closeSocket: jest.fn(),
};

beforeEach(() => {
  jest.clearAllMocks();
  createUdpSocket.mockReturnValue(nativeSocket);
  nativeSocket.openSocket.mockReturnValue('192.0.2.20');
});

function openSocket() {
  const handlers = {onDatagram: jest.fn(), onError: jest.fn()};
  const socket = openUdpSocket('192.0.2.1', 9004, handlers);
  const [, , emitDatagrams, emitError] = nativeSocket.openSocket.mock.lastCall;
  return {socket, ...handlers, emitDatagrams, emitError};
}

describe('openUdpSocket', () => {
  it('connects to the host and port', () => {
    openSocket();

    expect(nativeSocket.openSocket.mock.lastCall.slice(0, 2)).toEqual([
      '192.0.2.1',
      9004,
    ]);
  });

  it('delivers a batch in order', () => {
    const {emitDatagrams, onDatagram} = openSocket();

    emitDatagrams([Uint8Array.of(1).buffer, Uint8Array.of(2).buffer]);

    expect(onDatagram.mock.calls).toEqual([
      [Uint8Array.of(1)],
      [Uint8Array.of(2)],
    ]);
  });

  it('drops the rest of a batch when a handler closes the socket', () => {
    const {socket, emitDatagrams, onDatagram} = openSocket();
    onDatagram.mockImplementation(() => socket.close());

    emitDatagrams([new ArrayBuffer(1), new ArrayBuffer(1)]);

    expect(onDatagram).toHaveBeenCalledTimes(1);
  });

  it('sends only the bytes of the view', () => {
    openSocket().socket.send(Uint8Array.of(1, 2, 3).subarray(1));

    const [buffer] = nativeSocket.sendDatagram.mock.lastCall;
    expect(new Uint8Array(buffer)).toEqual(Uint8Array.of(2, 3));
  });

  it('reports a receive error as socketFailed', () => {
    const {emitError, onError} = openSocket();

    emitError(57);

    expect(onError).toHaveBeenCalledWith(SOCKET_FAILED);
  });

  it('reports no error after close', () => {
    const {socket, emitError, onError} = openSocket();

    socket.close();
    emitError(57);

    expect(onError).not.toHaveBeenCalled();
  });

  it('throws socketFailed when the socket cannot connect', () => {
    nativeSocket.openSocket.mockImplementation(() => {
      throw new Error('connect: Network is unreachable');
    });

    expect(openSocket).toThrow(SOCKET_FAILED);
  });

  it.each(['10.64.3.7', '192.0.20.5'])(
    'closes a socket whose local address %s is on another subnet',
    address => {
      nativeSocket.openSocket.mockReturnValue(address);

      expect(openSocket).toThrow(SOCKET_FAILED);
      expect(nativeSocket.closeSocket).toHaveBeenCalledTimes(1);
    },
  );
});
