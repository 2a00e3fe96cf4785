import {startRateLoop} from '../../../helpers/rateLoop';
import type {CameraLink} from '../../CameraLink';
import type {StickDeflection} from '../../types';
import {COMMAND_PERIOD_MS, type ManualInputSettings} from '../CameraControl';
import type {GimbalDriver} from './GimbalDriver';
import {mapInputToDeflection} from './stickInput';

/** Turns manual input, at any event rate, into stick commands at the command rate. */
export class GimbalController {
  private settings: ManualInputSettings = {
    speedCurve: 'linear',
    invertPan: false,
    invertTilt: false,
  };
  private input: StickDeflection = {pan: 0, tilt: 0};
  private stopLoop: (() => void) | null = null;

  /** `onStart` is called before the first command of each movement. */
  constructor(
    private readonly link: CameraLink,
    private readonly driver: GimbalDriver,
    private readonly onStart: () => void,
  ) {}

  setSettings(settings: ManualInputSettings): void {
    this.settings = settings;
  }

  setInput(input: StickDeflection): void {
    this.input = input;
    if (!input.pan && !input.tilt) {
      this.releaseInput();
    } else if (this.stopLoop === null) {
      this.onStart();
      this.stopLoop = startRateLoop(COMMAND_PERIOD_MS, () => this.sendInput());
      this.sendInput();
    }
  }

  /** Sends nothing without manual input, so that it cannot disturb a recall. */
  releaseInput(): void {
    if (this.stopLoop !== null) {
      this.stopGimbal();
    }
  }

  stopGimbal(): void {
    this.stopLoop?.();
    this.stopLoop = null;
    this.driver.stopGimbal();
  }

  private sendInput(): void {
    const {isSelfiePose} = this.link.getTelemetry();
    this.driver.sendStick(
      mapInputToDeflection(this.input, this.settings, isSelfiePose),
    );
  }
}
