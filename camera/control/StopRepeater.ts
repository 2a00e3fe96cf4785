import {startRateLoop} from '../../helpers/rateLoop';
import {COMMAND_PERIOD_MS} from './CameraControl';

const REPEAT_COUNT = 5;

/** Sends a stop at once and repeats it, since a camera that misses the stop keeps moving. */
export class StopRepeater {
  private stopLoop: (() => void) | null = null;

  constructor(private readonly sendStop: () => void) {}

  sendStops(): void {
    this.cancelRepeats();
    let remainingCount = REPEAT_COUNT;
    this.stopLoop = startRateLoop(COMMAND_PERIOD_MS, () => {
      remainingCount -= 1;
      if (remainingCount === 0) {
        this.cancelRepeats();
      }
      this.sendStop();
    });
    this.sendStop();
  }

  cancelRepeats(): void {
    this.stopLoop?.();
    this.stopLoop = null;
  }
}
