import type {
  ControlNotice,
  RecallResult,
} from '../../camera/control/CameraControl';
import {CameraController} from '../../camera/control/CameraController';
import {NO_EXTRAS, type Shot} from '../../camera/control/shot';
import type {Pose} from '../../camera/types';
import type {CameraSimulatorOptions} from '../simulator/CameraSimulator';
import type {Command, CommandName} from '../simulator/commands';
import {recordCommands} from '../simulator/recordCommands';
import {
  connectLink,
  createSimulatedLink,
  type SimulatedLink,
} from './connectLink';

export const SUBJECT_BOX = {
  centerX: 0.7,
  centerY: 0.4,
  width: 0.2,
  height: 0.3,
};

interface ControlOptions extends CameraSimulatorOptions {
  pose?: Partial<Pose>;
}

export interface SimulatedControl extends SimulatedLink {
  control: CameraController;
  /** The control commands that the camera has received since it was connected. */
  commands: Command[];
  notices: ControlNotice[];
}

/** A CameraController on the real link, streaming from a simulated camera. */
export async function setUpControl({
  pose = {},
  ...cameraOptions
}: ControlOptions = {}): Promise<SimulatedControl> {
  const simulatedLink = createSimulatedLink(cameraOptions);
  simulatedLink.camera.setPose(pose);
  const control = new CameraController(simulatedLink.link);
  const notices: ControlNotice[] = [];
  control.events.on('notice', notice => notices.push(notice));
  await connectLink(simulatedLink);
  const commands = recordCommands(simulatedLink.camera);
  return {...simulatedLink, control, commands, notices};
}

/** A shot at the front, at 1× and without extras, except for `fields`. */
export function createShot(fields: Partial<Shot>): Shot {
  return {pan: 0, tilt: 0, zoom: 1, ...NO_EXTRAS, ...fields};
}

export function startRecall(
  control: CameraController,
  fields: Partial<Shot>,
  minimumDurationMs: number = 0,
  onProgress: (progress: number) => void = () => {},
): Promise<RecallResult> {
  return control.recallShot(createShot(fields), {
    minimumDurationMs,
    onProgress,
  });
}

export function getCommandNames(commands: readonly Command[]): CommandName[] {
  return commands.map(({name}) => name);
}

export function filterCommands(
  commands: readonly Command[],
  ...names: CommandName[]
): Command[] {
  return commands.filter(({name}) => names.includes(name));
}
