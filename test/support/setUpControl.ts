import type {RecallResult} from '../../camera/control/CameraControl';
import type {CameraController} from '../../camera/control/CameraController';
import type {Shot} from '../../camera/control/shot';
import {
  connectControl,
  createShot,
  type ControlOptions,
  type SimulatedControl,
} from '../control/connectControl';
import type {Command, CommandName} from '../simulator/commands';
import {advanceUntilSettled} from './connectLink';

export const SUBJECT_BOX = {
  centerX: 0.7,
  centerY: 0.4,
  width: 0.2,
  height: 0.3,
};

export function advanceTime(durationMs: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function waitForResult<Result>(
  promise: Promise<Result>,
): Promise<Result> {
  return advanceUntilSettled(promise, advanceTime);
}

export function setUpControl(
  options: ControlOptions = {},
): Promise<SimulatedControl> {
  return connectControl(options, advanceTime);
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

// An earlier test's camera would otherwise keep streaming on the shared fake clock.
afterEach(() => jest.clearAllTimers());
