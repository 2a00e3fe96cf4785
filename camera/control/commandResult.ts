import type {CommandResult} from '../CameraLink';

export function isAnswered(result: CommandResult): boolean {
  return result !== 'unanswered' && result !== 'superseded';
}

/** An unanswered command is no refusal: the camera may have applied it and only the reply was lost. */
export function isRefusal(result: CommandResult): boolean {
  return isAnswered(result) && result !== 'accepted';
}

/** A refusal or a missing reply. A superseded command leaves the outcome to its successor. */
export function isFailure(result: CommandResult): boolean {
  return result !== 'accepted' && result !== 'superseded';
}
