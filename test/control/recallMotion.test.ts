import {advanceTime, waitForResult} from '../support/fakeClock';
import {setUpControl, startRecall, SUBJECT_BOX} from '../support/setUpControl';

function expectPose(camera, {pan, tilt = 0, zoom = 1}) {
  expect(camera.getPose()).toEqual({
    pan: expect.closeTo(pan, 0),
    tilt: expect.closeTo(tilt, 0),
    zoom: expect.closeTo(zoom, 2),
  });
}

describe.each(['Pocket 4 Pro', 'Pocket 3'])('%s', model => {
  it('ends at B when B is recalled on the way to A', async () => {
    const {control, camera} = await setUpControl({model});
    const recallA = startRecall(control, {pan: 110, zoom: 3});
    await advanceTime(800);

    const recallB = startRecall(control, {pan: -20, tilt: 10, zoom: 1.5});

    expect(await waitForResult(Promise.all([recallA, recallB]))).toEqual([
      'cancelled',
      'arrived',
    ]);
    expectPose(camera, {pan: -20, tilt: 10, zoom: 1.5});
  });

  it('returns to the start before the reports show that it left', async () => {
    const {control, camera} = await setUpControl({
      model,
      settings: {gimbalSpeed: 'slow'},
    });
    startRecall(control, {pan: 110, zoom: 3});
    await advanceTime(480);

    await waitForResult(startRecall(control, {pan: 0}));

    expectPose(camera, {pan: 0});
  });

  it('hands the gimbal to the joystick', async () => {
    const {control, camera} = await setUpControl({model});
    const recall = startRecall(control, {pan: 90}, 4000);
    await advanceTime(2000);
    const {pan} = camera.getPose();

    control.setStickInput({pan: 0, tilt: 1});
    await advanceTime(500);

    expect(await recall).toBe('cancelled');
    expectPose(camera, {pan, tilt: 21});
  });

  it('stops the gimbal on zoom input', async () => {
    const {control, camera} = await setUpControl({model});
    const recall = startRecall(control, {pan: 90}, 4000);
    await advanceTime(1000);

    control.setZoomInput(1);
    await advanceTime(10);

    expect(await recall).toBe('cancelled');
    expect(camera.gimbal.isAtRest()).toBe(true);
  });

  it('continues through releaseManualInput', async () => {
    const {control} = await setUpControl({model});
    const recall = startRecall(control, {pan: 20}, 2000);
    await advanceTime(1000);

    control.releaseManualInput();

    expect(await waitForResult(recall)).toBe('arrived');
  });

  it('ends tracking first', async () => {
    const {control, camera} = await setUpControl({model});
    control.startTracking(SUBJECT_BOX);
    await advanceTime(700);

    await waitForResult(startRecall(control, {pan: -20}));

    expect(control.getState().trackingBox).toBeNull();
    expectPose(camera, {pan: -20});
  });

  it.each([
    [-40, -140],
    [-140, -40],
  ])('goes from %i° to %i° around the dead zone', async (startPan, pan) => {
    const {control, camera} = await setUpControl({
      model,
      pose: {pan: startPan},
    });

    await waitForResult(startRecall(control, {pan}));

    expectPose(camera, {pan});
    expect(camera.gimbal.endStopHitCount).toBe(0);
  });

  it('ignores inversion and the selfie pose', async () => {
    const {control, camera} = await setUpControl({model});
    camera.flipGimbal();
    await advanceTime(1500);
    control.setManualInputSettings({
      speedCurve: 'expo',
      invertPan: true,
      invertTilt: true,
    });

    await waitForResult(startRecall(control, {pan: 160, tilt: 15}));

    expect(control.getState().isSelfiePose).toBe(true);
    expectPose(camera, {pan: 160, tilt: 15});
  });

  it('is halfway in pan, tilt and zoom after half the recall time', async () => {
    const {control, camera} = await setUpControl({model});

    startRecall(control, {pan: 80, tilt: 40, zoom: 4}, 8000);
    await advanceTime(4150);

    const {pan, tilt, zoom} = camera.getPose();
    const halfway = expect.closeTo(0.5, 1);
    expect([pan / 80, tilt / 40, Math.log2(zoom) / 2]).toEqual([
      halfway,
      halfway,
      halfway,
    ]);
  });

  it('spreads a change of zoom alone over the recall time', async () => {
    const {control, camera} = await setUpControl({model});

    startRecall(control, {zoom: 4}, 8000);
    await advanceTime(4150);

    expect(Math.log2(camera.getPose().zoom) / 2).toBeCloseTo(0.5, 1);
  });

  it('skips the recall time when the camera is at the pose already', async () => {
    const {control} = await setUpControl({model, pose: {pan: 20}});
    const startMs = performance.now();

    await waitForResult(startRecall(control, {pan: 20}, 8000));

    expect(performance.now() - startMs).toBeLessThan(500);
  });

  it('reports progress that rises to 1', async () => {
    const {control} = await setUpControl({model});
    const values = [];

    await waitForResult(
      startRecall(control, {pan: 60}, 0, progress => values.push(progress)),
    );

    expect(values.length).toBeGreaterThan(10);
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.at(-1)).toBe(1);
  });
});
