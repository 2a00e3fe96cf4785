import {advanceTime} from '../support/fakeClock';
import {
  getCommandNames,
  setUpControl,
  SUBJECT_BOX,
} from '../support/setUpControl';

async function setUpTracking() {
  const simulated = await setUpControl();
  simulated.control.startTracking(SUBJECT_BOX);
  await advanceTime(1000);
  return simulated;
}

it('shows the drawn box, and then the one that the camera reports', async () => {
  const {control} = await setUpControl();

  control.startTracking(SUBJECT_BOX);

  expect(control.getState().trackingBox).toEqual(SUBJECT_BOX);
  await advanceTime(2500);
  expect(control.getState().trackingBox.centerX).toBeCloseTo(0.5);
});

it.each([
  ['pan input', control => control.setStickInput({pan: 0.5, tilt: 0})],
  ['a tap', control => control.focusAtPoint({x: 0.1, y: 0.1})],
  ['the AE/AF lock', control => control.lockAeAf({x: 0.1, y: 0.1})],
  ['Recenter', control => control.recenterGimbal()],
  ['stopMotion', control => control.stopMotion()],
])(
  'ends on %s, and ignores the boxes that still arrive',
  async (_title, operateControl) => {
    const {control, camera, notices} = await setUpTracking();

    operateControl(control);
    await advanceTime(600);

    expect(camera.tracker.isLocked()).toBe(false);
    expect(control.getState().trackingBox).toBeNull();
    expect(notices).toEqual([]);
  },
);

it.each([
  ['zoom input', control => control.setZoomInput(0.2)],
  [
    'a finger on the centred joystick',
    control => control.setStickInput({pan: 0, tilt: 0}),
  ],
  ['releaseManualInput', control => control.releaseManualInput()],
])('continues through %s', async (_title, operateControl) => {
  const {control, camera} = await setUpTracking();

  operateControl(control);
  await advanceTime(600);

  expect(camera.tracker.isLocked()).toBe(true);
  expect(control.getState().trackingBox).not.toBeNull();
});

it('removes the box with a notice when the camera loses the subject', async () => {
  const {control, camera, notices} = await setUpTracking();

  camera.faults.isSubjectLost = true;
  await advanceTime(600);

  expect(control.getState().trackingBox).toBeNull();
  expect(notices).toEqual([{type: 'trackingLost'}]);
});

it('gives up after six polls that find no subject', async () => {
  const {control, notices} = await setUpControl({
    faults: {isSubjectLost: true},
  });

  control.startTracking(SUBJECT_BOX);

  await advanceTime(2900);
  expect(notices).toEqual([]);
  await advanceTime(300);
  expect(notices).toEqual([{type: 'subjectNotFound'}]);
});

it('clears tracking that was started on the camera before it pans', async () => {
  const {control, camera, commands} = await setUpControl();
  camera.tracker.startTracking(SUBJECT_BOX);
  await advanceTime(300);

  control.setStickInput({pan: 0.5, tilt: 0});

  expect(getCommandNames(commands)).toEqual(['clearTracking', 'moveStick']);
});

it('shows no box for the pushes that a Pocket 3 sends with tracking off', async () => {
  const {control} = await setUpControl({model: 'Pocket 3'});

  expect(control.getState().trackingBox).toBeNull();
});

it('widens a box that is too narrow for the camera', async () => {
  const {control, commands} = await setUpControl();

  control.startTracking({...SUBJECT_BOX, width: 0.02, height: 0.5});

  expect(commands).toMatchObject([
    {box: {width: expect.closeTo(0.09), height: 0.5}},
  ]);
});
