import type {CameraLink} from '../CameraLink';
import {FeatureSupport} from './state/FeatureSupport';
import {PendingSettings} from './state/PendingSettings';
import {StatePublisher} from './state/StatePublisher';

/** What the parts of CameraController share. */
export interface ControlContext {
  link: CameraLink;
  publisher: StatePublisher;
  features: FeatureSupport;
  pendingSettings: PendingSettings;
}

export function createControlContext(link: CameraLink): ControlContext {
  const publisher = new StatePublisher(link);
  const features = new FeatureSupport(publisher);
  const pendingSettings = new PendingSettings(link, publisher, features);
  return {link, publisher, features, pendingSettings};
}
