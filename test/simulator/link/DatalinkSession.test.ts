import {formatHex} from '../../support/hex';
import {connectOverUdp, REQUESTS} from '../../support/rawClients';

it.each([
  ['repeats the base sequence', false, '0010'],
  ['differs from the base sequence while a connection is held', true, '801c'],
])('sends a first window that %s', (_title, isConnectionHeld, expected) => {
  const {client} = connectOverUdp({faults: {isConnectionHeld}});

  const [firstWindow] = client.getDatagrams('telemetry');

  expect(firstWindow).toHaveLength(34);
  expect(formatHex(firstWindow.subarray(8, 10))).toBe(expected);
});

it('answers no command while a connection is held', () => {
  const {client} = connectOverUdp({faults: {isConnectionHeld: true}});

  expect(client.sendRequest(REQUESTS.readGimbalSettings)).toBeNull();
});

it('ignores commands whose sequence is seeded from the handshake reply', () => {
  const {client} = connectOverUdp();
  client.commandSequence = 1;

  expect(client.sendRequest(REQUESTS.readGimbalSettings)).toBeNull();
});

it.each([
  ['drops a setting', REQUESTS.setEvToOne, 0],
  ['answers a read', REQUESTS.readGimbalSettings, 1],
])(
  '%s whose window start belongs to another stream',
  (_title, request, expected) => {
    const {client} = connectOverUdp();

    client.send(request, 0x5000);

    expect(client.measureRate('reply')).toBe(expected);
  },
);

it('stops after 25 unacknowledged replies', () => {
  const {client} = connectOverUdp();
  client.isAcknowledging.reply = false;

  for (let index = 0; index < 30; index++) {
    client.sendRequest(REQUESTS.readGimbalSettings);
  }

  expect(client.getDatagrams('reply')).toHaveLength(25);
});

it('keeps sending to the port that made the handshake', () => {
  const {camera, client} = connectOverUdp();
  const newPeer = {port: 50001, send: jest.fn()};
  const receiveDatagram = camera.receiveDatagram.bind(camera);
  camera.receiveDatagram = datagram => receiveDatagram(datagram, newPeer);

  expect(client.sendRequest(REQUESTS.setEvToOne)).toBe('00');
  expect(newPeer.send).not.toHaveBeenCalled();
});

it('ignores a datagram with a wrong header checksum', () => {
  const {camera, client} = connectOverUdp();
  const receiveDatagram = camera.receiveDatagram.bind(camera);
  camera.receiveDatagram = (datagram, peer) =>
    receiveDatagram(datagram.fill(~datagram[7], 7, 8), peer);

  expect(client.sendRequest(REQUESTS.setEvToOne)).toBeNull();
});

it('pushes a setting only after a subscription', () => {
  const {client} = connectOverUdp();
  expect(client.collectPushes(0x0099, 2000)).toHaveLength(0);

  client.send(REQUESTS.subscribeToExposure);

  expect(client.collectPushes(0x0099, 2000)).toHaveLength(2);
});

it('sends nothing after a loss of power', () => {
  const {camera, client} = connectOverUdp();

  camera.powerOff();
  camera.powerOn();

  expect(client.measureRate('telemetry')).toBe(0);
});
