import {advanceTime} from '../support/fakeClock';
import {filterCommands, setUpControl} from '../support/setUpControl';

async function holdZoom(control, speed, durationMs) {
  control.setZoomInput(speed);
  await advanceTime(durationMs);
  control.releaseZoom();
}

it('integrates full speed into 1.5 doublings per second, in 20 targets', async () => {
  const {control, camera, commands} = await setUpControl();

  await holdZoom(control, 1, 990);

  expect(filterCommands(commands, 'setZoom')).toHaveLength(20);
  expect(camera.getPose().zoom).toBeCloseTo(2.83);
});

it.each([
  [3.9, 1, 4],
  [1.1, -1, 1],
])(
  'goes from %p× at speed %p no further than %p×, without a notice',
  async (zoom, speed, expected) => {
    const {control, camera, notices} = await setUpControl({pose: {zoom}});

    await holdZoom(control, speed, 500);
    await advanceTime(2100);

    expect(camera.getPose().zoom).toBe(expected);
    expect(notices).toEqual([]);
  },
);

it('sends the zoom stop six times', async () => {
  const {control, commands} = await setUpControl();

  await holdZoom(control, 1, 100);
  await advanceTime(1000);

  expect(filterCommands(commands, 'stopZoom')).toHaveLength(6);
});

it('stays at the last target when every stop is lost', async () => {
  const {control, camera} = await setUpControl({
    faults: {commands: {stopZoom: 'ignored'}},
  });

  await holdZoom(control, 1, 490);
  await advanceTime(1000);

  expect(camera.getPose().zoom).toBeCloseTo(1.68);
});

it('sends no target while a pinch rests', async () => {
  const {control, commands} = await setUpControl();
  control.setZoomInput(1);

  control.setZoomInput(0);
  await advanceTime(500);

  expect(commands).toHaveLength(1);
});

it('never lowers the readout across two quick zooms in', async () => {
  const {control} = await setUpControl();
  const readouts = [];
  control.events.on('state', ({zoom}) =>
    readouts.push(Number(zoom.toFixed(1))),
  );

  await holdZoom(control, 1, 320);
  await holdZoom(control, 1, 320);
  await advanceTime(2500);

  expect(readouts).toEqual([...readouts].sort());
  expect(readouts.at(-1)).toBe(2.1);
});

it('limits a Pocket 3 at 4K to 2× and says so once', async () => {
  const {control, commands, notices} = await setUpControl({
    model: 'Pocket 3',
    settings: {format: '4K'},
  });

  await holdZoom(control, 1, 1500);

  expect(filterCommands(commands, 'setZoom').at(-1)).toEqual({
    name: 'setZoom',
    zoom: 2,
  });
  expect(control.getState().zoom).toBe(2);
  expect(notices).toEqual([{type: 'zoomLimited', maximumZoom: 2}]);
});

it('does not zoom out on a zoom-in gesture when the camera was set beyond 4×', async () => {
  const {control, camera} = await setUpControl({pose: {zoom: 8}});

  await holdZoom(control, 1, 500);

  expect(camera.getPose().zoom).toBe(8);
});

it('says once that D-Log2 blocks the zoom, and keeps the readout', async () => {
  const {control, notices} = await setUpControl({
    settings: {colorMode: 'D-Log2'},
  });

  await holdZoom(control, 1, 500);

  expect(control.getState().zoom).toBe(1);
  expect(notices).toEqual([{type: 'zoomBlockedByColorMode'}]);
});

it('reverts the readout with a notice when the camera accepts a zoom and ignores it', async () => {
  const {control, notices} = await setUpControl({
    faults: {commands: {setZoom: 'notApplied'}},
  });

  await holdZoom(control, 1, 500);
  await advanceTime(2000);

  expect(control.getState().zoom).toBe(1);
  expect(notices).toEqual([{type: 'changeUnconfirmed', feature: 'zoom'}]);
});

it.each([0, 60])(
  'reports a refusal once per gesture with a latency of %i ms',
  async latencyMs => {
    const {control, transports, notices} = await setUpControl({
      faults: {commands: {setZoom: 'wrongState'}},
    });
    transports.conditions.latencyMs = latencyMs;

    await holdZoom(control, 1, 500);

    expect(notices).toEqual([
      {type: 'commandFailed', feature: 'zoom', result: 'wrongState'},
    ]);
  },
);
