import type {
  ExposureMode,
  PicturePoint,
  Pose,
  WhiteBalanceMode,
} from '../types';

/** A pose with the settings that go with it. A recall leaves a null setting unchanged. */
export interface Shot extends Pose {
  exposureMode: ExposureMode | null;
  ev: number | null;
  iso: number | null;
  shutter: string | null;
  whiteBalanceMode: WhiteBalanceMode | null;
  whiteBalanceK: number | null;
  afPoint: PicturePoint | null;
}
