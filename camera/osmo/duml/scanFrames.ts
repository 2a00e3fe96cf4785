import {
  decodeDumlFrame,
  PREFIX_LENGTH,
  readFrameLength,
  START_BYTE,
  type DumlFrame,
} from './frame';

interface ScanResult {
  frames: DumlFrame[];
  /** The start of an incomplete frame, always under 1023 bytes. A stream prepends it to its next chunk. */
  remainder: Uint8Array;
}

/** Finds every valid frame in `bytes`, also behind noise or a truncated frame. */
export function scanFrames(bytes: Uint8Array): ScanResult {
  const frames: DumlFrame[] = [];
  let remainderOffset = bytes.length;
  let offset = bytes.indexOf(START_BYTE);
  while (offset !== -1) {
    const candidate = bytes.subarray(offset);
    const length = readFrameLength(candidate) ?? PREFIX_LENGTH;
    const frame = decodeDumlFrame(candidate.subarray(0, length));
    if (frame) {
      frames.push(frame);
      remainderOffset = bytes.length;
    } else if (candidate.length < length) {
      remainderOffset = Math.min(remainderOffset, offset);
    }
    offset = bytes.indexOf(START_BYTE, offset + (frame ? length : 1));
  }
  return {frames, remainder: bytes.subarray(remainderOffset)};
}
