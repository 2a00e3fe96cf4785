import {clampValue} from '../../../helpers/math';
import {startRateLoop} from '../../../helpers/rateLoop';
import {ZOOM_RANGE} from '../../types';
import {COMMAND_PERIOD_MS, ZOOM_DOUBLINGS_PER_SECOND} from '../CameraControl';
import type {ZoomDriver} from './ZoomDriver';

const DOUBLINGS_PER_TICK =
  (ZOOM_DOUBLINGS_PER_SECOND * COMMAND_PERIOD_MS) / 1000;

/** Integrates a manual zoom speed into absolute targets, so that a lost stop cannot run away. */
export class ZoomController {
  private speed = 0;
  private stopLoop: (() => void) | null = null;

  /** `onStart` is called before the first command of each gesture. */
  constructor(
    private readonly driver: ZoomDriver,
    private readonly onStart: () => void,
  ) {}

  setInput(speed: number): void {
    this.speed = Number.isNaN(speed) ? 0 : clampValue(speed, -1, 1);
    if (this.speed !== 0 && this.stopLoop === null) {
      this.startGesture();
    }
  }

  /** Sends nothing without manual input, so that it cannot disturb a recall. */
  releaseInput(): void {
    if (this.stopLoop !== null) {
      this.stopZoom();
    }
  }

  stopZoom(): void {
    this.stopLoop?.();
    this.stopLoop = null;
    this.driver.stopZoom();
  }

  private startGesture(): void {
    this.onStart();
    const startZoom = this.driver.beginMove();
    if (startZoom === null) {
      return;
    }
    let zoom = startZoom;
    const advanceZoom = (): void => {
      // The camera's own controls can exceed the range, from where a clamped target would zoom out.
      const isBeyondRange = this.speed > 0 && zoom > ZOOM_RANGE.maximum;
      if (this.speed !== 0 && !isBeyondRange) {
        const requestedZoom = zoom * 2 ** (this.speed * DOUBLINGS_PER_TICK);
        this.driver.requestZoom(requestedZoom);
        zoom = this.driver.clampZoom(requestedZoom);
      }
    };
    this.stopLoop = startRateLoop(COMMAND_PERIOD_MS, advanceZoom);
    advanceZoom();
  }
}
