import type {PicturePoint, Pose} from '../../camera/types';
import type {Size} from '../../helpers/geometry';
import type {CameraBody} from '../../test/simulator/body/CameraBody';
import {
  getAppliedExposure,
  getAppliedKelvin,
  SCENE_KELVIN,
} from '../../test/simulator/body/exposure';
import {projectDirection} from '../../test/simulator/body/optics';

const DISPLAY_GAMMA = 2.2;
const MAXIMUM_BLUR_RADIUS = 5;
/** How strongly red and blue follow the ratio of the white balance to the scene's light. */
const WHITE_BALANCE_EXPONENT = 0.4;

/** Everything that decides a picture's pixels. */
export interface SceneView {
  size: Size;
  pose: Pose;
  /** Red, green and blue factors on the encoded values. */
  gain: number[];
  /** In stream pixels. */
  blurRadius: number;
  subjectPoint: PicturePoint | null;
}

export function getSceneView(camera: CameraBody, size: Size): SceneView {
  const {lens, settings, subject} = camera;
  const pose = camera.getPose();
  const brightness = 2 ** (getAppliedExposure(settings).stops / DISPLAY_GAMMA);
  const warmth =
    (getAppliedKelvin(settings) / SCENE_KELVIN) ** WHITE_BALANCE_EXPONENT;
  const point = projectDirection(subject.getDirection(), pose, size);
  // A subject that moves far outside the picture must not count as a change.
  const isSubjectNear = point && Math.hypot(point.x - 0.5, point.y - 0.5) < 1.5;
  return {
    size,
    pose,
    gain: [brightness * warmth, brightness, brightness / warmth],
    blurRadius: lens.getDefocus() * MAXIMUM_BLUR_RADIUS,
    subjectPoint: isSubjectNear ? point : null,
  };
}
