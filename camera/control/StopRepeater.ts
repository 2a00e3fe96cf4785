import {startRateLoop} from '../../helpers/rateLoop';
import type {CameraLink} from '../CameraLink';
import {COMMAND_PERIOD_MS} from './CameraControl';

const REPEAT_COUNT = 5;

/** Sends a stop at once and repeats it, since a camera that misses the stop keeps moving. */
export class StopRepeater {
  private stopLoop: (() => void) | null = null;

  constructor(
    private readonly link: CameraLink,
    private readonly sendStop: () => void,
  ) {}

  sendStops(): void {
    this.cancelRepeats();
    let remainingCount = REPEAT_COUNT;
    const sendRepeat = (): void => {
      remainingCount -= 1;
      if (remainingCount === 0) {
        this.cancelRepeats();
      }
      this.sendStop();
    };
    this.stopLoop = startRateLoop(COMMAND_PERIOD_MS, sendRepeat, onWakeup =>
      this.link.events.on('attitude', onWakeup),
    );
    this.sendStop();
  }

  cancelRepeats(): void {
    this.stopLoop?.();
    this.stopLoop = null;
  }
}
