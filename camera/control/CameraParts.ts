import type {CameraLink} from '../CameraLink';
import {createControlContext, type ControlContext} from './ControlContext';
import {AeAfLock} from './exposure/AeAfLock';
import {ExposureController} from './exposure/ExposureController';
import {FocusController} from './FocusController';
import {GimbalDriver} from './gimbal/GimbalDriver';
import {RecordingController} from './RecordingController';
import {SubjectTracker} from './SubjectTracker';
import {ZoomDriver} from './zoom/ZoomDriver';

/** One object per function of the camera. Manual input and recall operate the same ones. */
export interface CameraParts extends ControlContext {
  gimbal: GimbalDriver;
  zoom: ZoomDriver;
  exposure: ExposureController;
  focus: FocusController;
  aeAfLock: AeAfLock;
  tracker: SubjectTracker;
  recording: RecordingController;
}

export function createCameraParts(link: CameraLink): CameraParts {
  const context = createControlContext(link);
  const exposure = new ExposureController(context);
  const focus = new FocusController(context);
  return {
    ...context,
    gimbal: new GimbalDriver(link),
    zoom: new ZoomDriver(context),
    exposure,
    focus,
    aeAfLock: new AeAfLock(context, exposure, focus),
    tracker: new SubjectTracker(context),
    recording: new RecordingController(context),
  };
}
