import type {
  ExposureMode,
  IsoSetting,
  PicturePoint,
  Pose,
  WhiteBalanceMode,
} from '../types';

/** A pose with the settings that go with it. A recall leaves a null setting unchanged. */
export interface Shot extends Pose {
  exposureMode: ExposureMode | null;
  ev: number | null;
  /** `auto` is automatic ISO in manual exposure. */
  iso: IsoSetting | null;
  shutter: string | null;
  whiteBalanceMode: WhiteBalanceMode | null;
  whiteBalanceK: number | null;
  afPoint: PicturePoint | null;
}

export const NO_EXTRAS: Omit<Shot, keyof Pose> = {
  exposureMode: null,
  ev: null,
  iso: null,
  shutter: null,
  whiteBalanceMode: null,
  whiteBalanceK: null,
  afPoint: null,
};
