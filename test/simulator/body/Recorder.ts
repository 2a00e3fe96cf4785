import type {RecordState} from '../../../camera/telemetry';
import type {BodyContext} from './BodyContext';

const START_DURATION_MS = 600;
const STOP_DURATION_MS = 700;
const CARD_TOTAL_MIB = 121785;
const CARD_SECONDS = 7830;
const MIB_PER_SECOND = 11;

interface Capacity {
  totalMiB: number;
  freeMiB: number;
  remainingSeconds: number;
}

export class Recorder {
  private isRecording = false;
  private changedAtMs = -Infinity;

  constructor(private readonly context: BodyContext) {}

  /** The same as the camera's record button. */
  setRecording(isRecording: boolean): void {
    if (isRecording !== this.isRecording) {
      this.isRecording = isRecording;
      this.changedAtMs = performance.now();
    }
  }

  getState(): RecordState {
    const elapsedMs = performance.now() - this.changedAtMs;
    if (this.isRecording) {
      return elapsedMs < START_DURATION_MS ? 'starting' : 'recording';
    }
    return elapsedMs < STOP_DURATION_MS ? 'stopping' : 'idle';
  }

  getElapsedSeconds(): number {
    const elapsedMs = performance.now() - this.changedAtMs - START_DURATION_MS;
    return this.getState() === 'recording' ? Math.floor(elapsedMs / 1000) : 0;
  }

  getCapacity(): Capacity {
    const {storage} = this.context.settings;
    const remainingSeconds =
      storage === 'available'
        ? Math.max(0, CARD_SECONDS - this.getElapsedSeconds())
        : 0;
    return {
      totalMiB: storage === 'missing' ? 0 : CARD_TOTAL_MIB,
      freeMiB: remainingSeconds * MIB_PER_SECOND,
      remainingSeconds,
    };
  }
}
