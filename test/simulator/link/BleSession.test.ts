import {
  connectOverBle,
  encodeRequest,
  RawBleClient,
  REQUESTS,
} from '../../support/rawClients';
import {CameraSimulator} from '../CameraSimulator';
import {WRITE_UUID} from './BleSession';

function startAccessPoint(client) {
  client.sendRequest(REQUESTS.wake);
  client.sendRequest(REQUESTS.pair);
  return client.sendRequest(REQUESTS.startAccessPoint);
}

describe('writes', () => {
  it('answers nothing before 01 00 is written to FFF4', () => {
    const client = new RawBleClient(new CameraSimulator(), {isArmed: false});

    expect(client.sendRequest(REQUESTS.pair)).toBeNull();
  });

  it('loses a write that follows another after 50 ms', () => {
    const {client} = connectOverBle();
    client.send(REQUESTS.wake);
    jest.advanceTimersByTime(50);

    expect(client.sendRequest(REQUESTS.pair)).toBeNull();
  });

  it.each([
    [
      'written to FFF3',
      WRITE_UUID.replace('fff5', 'fff3'),
      encodeRequest(REQUESTS.wake),
    ],
    ['with a bad CRC', WRITE_UUID, encodeRequest(REQUESTS.wake).fill(0, -2)],
  ])('ignores a frame %s', (_title, uuid, frame) => {
    const {client} = connectOverBle();

    client.session.receiveWrite(uuid, frame, false);
    jest.advanceTimersByTime(50);

    expect(client.frames).toEqual([]);
  });

  it('neither answers nor executes a camera command', () => {
    const {camera, client} = connectOverBle();
    client.sendRequest(REQUESTS.pair);

    expect(client.sendRequest(REQUESTS.setEvToOne)).toBeNull();
    expect(camera.settings.ev).toBe(0);
  });
});

describe('pairing', () => {
  it('pushes the attitude at 10 Hz to an unpaired client', () => {
    expect(connectOverBle().client.collectPushes(0x0405, 1000)).toHaveLength(
      10,
    );
  });

  it.each([
    [{}, '0001'],
    [{approval: 'prompt'}, '0002'],
    [{approval: 'silent'}, null],
    [{busy: 'pairingRefused'}, '0006'],
  ])('with the faults %j replies %s', (faults, expected) => {
    expect(connectOverBle({faults}).client.sendRequest(REQUESTS.pair)).toBe(
      expected,
    );
  });

  it('disconnects a paired client that is idle for 6 s', () => {
    const {client} = connectOverBle();
    client.sendRequest(REQUESTS.pair);

    jest.advanceTimersByTime(6000);

    expect(client.session.isOpen).toBe(false);
  });

  it.each([
    ['stays connected', 'its own', 4, true],
    ['disconnects', 'another', 5, false],
  ])(
    '%s when the approval is acknowledged with %s sequence',
    (_result, _title, sequence, expected) => {
      const {camera, client} = connectOverBle({faults: {approval: 'prompt'}});
      client.sendRequest(REQUESTS.pair);
      camera.approvePairing();

      client.send('07 0746 00', sequence);
      jest.advanceTimersByTime(4000);

      expect(client.session.isOpen).toBe(expected);
    },
  );
});

describe('access point', () => {
  it('stays off when the wake request is addressed to 01', () => {
    const {camera, client} = connectOverBle();

    expect(client.sendRequest('01 002b 0400')).toBe('e0');
    client.sendRequest(REQUESTS.pair);
    client.sendRequest(REQUESTS.startAccessPoint);

    expect(camera.accessPoint.isVisible()).toBe(false);
  });

  it('starts on a Pocket 3 although the reply is E0', () => {
    const {camera, client} = connectOverBle({model: 'Pocket 3'});

    expect(startAccessPoint(client)).toBe('e0');
    expect(camera.accessPoint.isVisible()).toBe(true);
  });

  it.each([
    [{}, '000343616d'],
    [{isUnactivated: true}, '0000'],
    [{busy: 'credentialsWithheld'}, 'e4'],
  ])(
    'with the faults %j answers the SSID request with %s',
    (faults, expected) => {
      const {client} = connectOverBle({name: 'Cam', faults});
      startAccessPoint(client);

      expect(client.sendRequest(REQUESTS.readSsid)).toBe(expected);
    },
  );

  it('stops after 10 s without a client', () => {
    const {camera, client} = connectOverBle();
    startAccessPoint(client);

    jest.advanceTimersByTime(10000);

    expect(camera.accessPoint.isVisible()).toBe(false);
  });
});
