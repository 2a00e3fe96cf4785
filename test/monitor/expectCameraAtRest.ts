import {advanceTime} from '../support/fakeClock';

/** The lens also rests between two zoom targets, so the pose must hold for two command periods. */
export async function expectCameraAtRest(camera) {
  const pose = camera.getPose();
  expect(camera.isAtRest()).toBe(true);
  await advanceTime(100);
  expect(camera.getPose()).toEqual(pose);
}
