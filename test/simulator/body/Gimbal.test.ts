import {createDataView} from '../../../helpers/bytes';
import {formatHex} from '../../support/hex';
import {connectOverUdp} from '../../support/rawClients';

const STICK_FULL_RIGHT = '04 0401 0004 0000 2606 00802200';
const STICK_STOP = '04 0401 0004 0000 0004 00802200';

/** A move of 1 s. With the lens level, a Pocket 4 Pro's native pitch is -179.6°. */
function encodeTimedMove(pan: number, nativePitch = -179.6) {
  const angles = Int16Array.of(
    Math.round(pan * 10),
    0,
    Math.round(nativePitch * 10),
  );
  return `04 0414 ${formatHex(new Uint8Array(angles.buffer))} 05 0a`;
}

describe('stick', () => {
  it.each([
    ['20%', '6e04', 1.75],
    ['-40%', '2403', -8.6],
    ['100%', '2606', 42],
    ['beyond 100%', '2706', 0],
  ])(
    'at %s (%s) pans %d° in a second without a repeat',
    (_title, axis, expected) => {
      const {camera, client} = connectOverUdp();

      client.send(`04 0401 0004 0000 ${axis} 00802200`);
      jest.advanceTimersByTime(1000);

      expect(camera.getPose().pan).toBeCloseTo(expected);
    },
  );

  it('keeps pushing against the mechanical stop until it is centred', () => {
    const {camera, client} = connectOverUdp();

    client.send(STICK_FULL_RIGHT);
    jest.advanceTimersByTime(6000);

    expect(camera.getPose().pan).toBe(-135);
    expect(camera.isAtRest()).toBe(false);
  });

  it('coasts after the stop when the motor lags', () => {
    const {camera, client} = connectOverUdp({faults: {motorLagMs: 100}});
    client.send(STICK_FULL_RIGHT);
    jest.advanceTimersByTime(1000);
    expect(camera.getPose().pan).toBeCloseTo(38, 0);

    client.send(STICK_STOP);
    jest.advanceTimersByTime(1000);

    expect(camera.getPose().pan).toBeCloseTo(42, 1);
    expect(camera.isAtRest()).toBe(true);
  });
});

describe('timed move', () => {
  it('reaches a target given in native pitch', () => {
    const {camera, client} = connectOverUdp();

    client.send(encodeTimedMove(20, -169.6));
    jest.advanceTimersByTime(1000);

    expect(camera.getPose()).toEqual({
      pan: 20,
      tilt: expect.closeTo(-10),
      zoom: 1,
    });
  });

  it('runs into a stop when tilt is sent as native pitch', () => {
    const {camera, client} = connectOverUdp();

    client.send(encodeTimedMove(0, 10));
    jest.advanceTimersByTime(1000);

    expect(camera.getPose().tilt).toBe(115);
    expect(camera.gimbal.endStopHitCount).toBe(1);
  });

  it('refers native pitch to gravity when the handle is tilted', () => {
    const {camera, client} = connectOverUdp({faults: {handleTiltDegrees: 30}});

    client.send(encodeTimedMove(0));
    jest.advanceTimersByTime(1000);

    expect(camera.getPose().tilt).toBeCloseTo(30);
  });

  it('takes the shorter arc and stalls at the dead zone', () => {
    const {camera, client} = connectOverUdp();
    camera.setPose({pan: 220});

    client.send(encodeTimedMove(28.7));
    jest.advanceTimersByTime(1000);

    expect(camera.getPose().pan).toBe(-135);
  });

  it.each([
    ['a new target', encodeTimedMove(-10), -10],
    ['an interrupt', '04 0414 0000000000000401', 40],
  ])('is replaced by %s', (_title, request, expected) => {
    const {camera, client} = connectOverUdp();
    client.send(encodeTimedMove(80));
    jest.advanceTimersByTime(500);

    client.send(request);
    jest.advanceTimersByTime(1000);

    expect(camera.getPose().pan).toBeCloseTo(expected);
  });

  it('misses on both axes on a Pocket 3', () => {
    const {camera, client} = connectOverUdp({model: 'Pocket 3'});

    client.send(encodeTimedMove(50, -176.6));
    jest.advanceTimersByTime(1000);

    expect(camera.getPose()).toEqual({pan: -13, tilt: 115, zoom: 1});
  });
});

describe('reports', () => {
  it('arrive 250 ms late, with pan wrapped', () => {
    const {camera, client} = connectOverUdp();

    camera.setPose({pan: 200});
    const pushes = client.collectPushes(0x0405, 400);

    expect(
      pushes.map(payload => createDataView(payload).getInt16(4, true)),
    ).toEqual([0, 0, -1600, -1600]);
  });

  it('show a flip 1 s after the command', () => {
    const {client} = connectOverUdp();

    client.send('04 044c fe09');
    const pushes = client.collectPushes(0x0427, 1100);

    expect(pushes.slice(-2).map(formatHex)).toEqual([
      '0000080000',
      '0000480000',
    ]);
  });
});

it.each([
  [90, 180],
  [91, 0],
])('flips from pan %d° to %d°', (pan, expected) => {
  const {camera, client} = connectOverUdp();
  camera.setPose({pan});

  client.send('04 044c fe09');
  jest.advanceTimersByTime(1000);

  expect(camera.getPose().pan).toBe(expected);
});
