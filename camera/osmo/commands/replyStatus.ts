import type {CommandResult} from '../../CameraLink';

export const STATUS_ACCEPTED = 0x00;
export const STATUS_UNSUPPORTED = 0xe0;

const RESULTS: Partial<Record<number, CommandResult>> = {
  [STATUS_ACCEPTED]: 'accepted',
  [STATUS_UNSUPPORTED]: 'unsupported',
  0xdf: 'invalidValue',
  0xe3: 'invalidValue',
  0xee: 'invalidValue',
  0xe8: 'cardMissing',
  0xe9: 'cardFull',
  0xea: 'cardFaulty',
};

/** Interprets the first byte of a reply. Any other refusal is `wrongState`, which disables nothing. */
export function parseReplyStatus(
  status: number,
  isPlayback: boolean,
): CommandResult {
  // In playback the camera also answers supported commands with STATUS_UNSUPPORTED.
  if (status === STATUS_UNSUPPORTED && isPlayback) {
    return 'wrongState';
  }
  return RESULTS[status] ?? 'wrongState';
}
