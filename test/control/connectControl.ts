import type {ControlNotice} from '../../camera/control/CameraControl';
import {CameraController} from '../../camera/control/CameraController';
import {NO_EXTRAS, type Shot} from '../../camera/control/shot';
import type {Pose} from '../../camera/types';
import type {CameraSimulatorOptions} from '../simulator/CameraSimulator';
import type {Command} from '../simulator/commands';
import {recordCommands} from '../simulator/recordCommands';
import {
  connectLink,
  createSimulatedLink,
  type AdvanceTime,
  type SimulatedLink,
} from '../support/connectLink';

export interface ControlOptions extends CameraSimulatorOptions {
  pose?: Partial<Pose>;
}

export interface SimulatedControl extends SimulatedLink {
  control: CameraController;
  /** The control commands that the camera has received since it was connected. */
  commands: Command[];
  notices: ControlNotice[];
}

/** A CameraController on the real link, streaming from a simulated camera. */
export async function connectControl(
  {pose = {}, ...cameraOptions}: ControlOptions,
  advanceTime: AdvanceTime,
): Promise<SimulatedControl> {
  const simulatedLink = createSimulatedLink(cameraOptions);
  simulatedLink.camera.setPose(pose);
  const control = new CameraController(simulatedLink.link);
  const notices: ControlNotice[] = [];
  control.events.on('notice', notice => notices.push(notice));
  await connectLink(simulatedLink, advanceTime);
  const commands = recordCommands(simulatedLink.camera);
  return {...simulatedLink, control, commands, notices};
}

/** A shot at the front, at 1× and without extras, except for `fields`. */
export function createShot(fields: Partial<Shot>): Shot {
  return {pan: 0, tilt: 0, zoom: 1, ...NO_EXTRAS, ...fields};
}
