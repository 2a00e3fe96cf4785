import {recordCommands} from '../simulator/recordCommands';
import {advanceTime, waitForResult} from '../support/fakeClock';
import {createJoinedLink, createPairedLink} from '../support/linkFixture';

const OBEYS_BLE = {faults: {obeysBleCommands: true}};

it.each([true, false])(
  'within 2 s, probes a camera that obeys BLE commands: %s',
  async obeysBleCommands => {
    const {link} = await createPairedLink({faults: {obeysBleCommands}});
    const onResult = jest.fn();

    link.probeBluetoothControl().then(onResult);
    await advanceTime(2000);

    expect(onResult).toHaveBeenCalledWith(obeysBleCommands);
  },
);

it('reads status and settings from a camera that ignores BLE commands', async () => {
  const {link} = await createPairedLink({settings: {ev: 1}});

  await waitForResult(link.probeBluetoothControl());

  expect(link.getTelemetry()).toMatchObject({
    pan: 0,
    batteryPct: 82,
    ev: 1,
    zoom: 1,
  });
});

it('sends a setting over BLE and reads its reply', async () => {
  const {link} = await createPairedLink(OBEYS_BLE);

  expect(await waitForResult(link.setEv(1))).toBe('accepted');
});

it('stops the gimbal within one write interval after 20 Hz stick and zoom input', async () => {
  const {link, camera} = await createPairedLink(OBEYS_BLE);
  for (let tick = 0; tick < 40; tick++) {
    link.sendStick({pan: 0.5, tilt: 0});
    link.sendZoomTarget(1 + tick / 40);
    await advanceTime(50);
  }
  expect(camera.gimbal.isAtRest()).toBe(false);

  link.stopGimbal();
  await advanceTime(120);

  expect(camera.gimbal.isAtRest()).toBe(true);
});

it('drops motion that is queued for BLE when the datalink takes over', async () => {
  const {link, camera, signal} = await createJoinedLink(OBEYS_BLE);
  link.openDatalink(signal);
  await advanceTime(405);
  link.stopZoom();
  const commands = recordCommands(camera, ({name}) => name === 'moveStick');

  link.sendStick({pan: 1, tilt: 0});
  await advanceTime(1000);

  expect(commands).toEqual([]);
});
