import type {DumlFrame} from '../../../camera/osmo/duml/frame';
import {ADDRESS, encodeReplyFrame, FLAGS_REQUEST} from '../codecs/frames';
import {ACCEPTED, encodeRefusal, type Reply} from '../codecs/replies';
import type {Command} from '../commands';
import type {CommandFault} from '../faults';
import type {CameraBody} from './CameraBody';
import {executeCameraCommand} from './executeCameraCommand';
import {executeGimbalCommand} from './executeGimbalCommand';

/** Executes a command that means the same on every transport. */
export function executeBodyCommand(
  body: CameraBody,
  command: Command,
  receiver: number,
): Reply {
  if (command.name === 'malformed') {
    return encodeRefusal('invalidLength');
  }
  return receiver === ADDRESS.gimbal
    ? executeGimbalCommand(body, command)
    : executeCameraCommand(body, command);
}

function executeWithFault(
  fault: CommandFault | undefined,
  execute: () => Reply,
): Reply {
  switch (fault) {
    case undefined:
      return execute();
    case 'ignored':
      return null;
    case 'replyLost':
      execute();
      return null;
    case 'notApplied':
      return ACCEPTED;
    default:
      return encodeRefusal(fault);
  }
}

/** Calls `execute` unless `fault` prevents it. Returns the reply frame, when one is due. */
export function answerRequest(
  request: DumlFrame,
  fault: CommandFault | undefined,
  execute: () => Reply,
): Uint8Array | null {
  const reply = executeWithFault(fault, execute);
  return reply && request.flags === FLAGS_REQUEST
    ? encodeReplyFrame(request, reply)
    : null;
}
