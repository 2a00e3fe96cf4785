import type {CameraFaults} from '../faults';
import type {ModelProfile} from '../profiles';
import type {CameraSettings} from '../settings';

/** What every part of the camera reads. */
export interface BodyContext {
  readonly profile: ModelProfile;
  readonly settings: CameraSettings;
  readonly faults: CameraFaults;
}
