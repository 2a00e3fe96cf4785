import type {CameraSimulator} from './CameraSimulator';
import {type Command, isControlCommand} from './commands';

/** Returns an array that grows with each matching command that `camera` receives from now on. */
export function recordCommands(
  camera: CameraSimulator,
  isIncluded: (command: Command) => boolean = isControlCommand,
): Command[] {
  const commands: Command[] = [];
  camera.events.on('command', command => {
    if (isIncluded(command)) {
      commands.push(command);
    }
  });
  return commands;
}
