import type {CameraLink} from '../camera/CameraLink';
import type {CameraConnection} from '../camera/connection/CameraConnection';
import type {CameraControl} from '../camera/control/CameraControl';
import type {ScopeWorker} from '../scopes/ScopeWorker';
import type {VideoSource} from '../video/VideoSource';
import type {
  AppLifecycle,
  Display,
  Haptics,
  KeyValueStorage,
  Permissions,
  Sharing,
} from './device';
import type {Navigator} from './Navigator';

export interface CameraServices {
  cameraLink: CameraLink;
  videoSource: VideoSource;
  connection: CameraConnection;
  control: CameraControl;
}

export interface DeviceServices {
  storage: KeyValueStorage;
  permissions: Permissions;
  lifecycle: AppLifecycle;
  display: Display;
  haptics: Haptics;
  sharing: Sharing;
  scopeWorker: ScopeWorker;
}

/** Built once by an entry point, and passed to the store and the screens. */
export interface Services extends CameraServices, DeviceServices {
  navigator: Navigator;
}
