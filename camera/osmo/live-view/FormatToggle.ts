import {createVideoFormatRequest} from '../commands/cameraSettings';
import type {CommandSender} from '../commands/CommandSender';
import type {VideoFormat} from '../telemetry/imageValues';
import type {TelemetryState} from '../telemetry/TelemetryState';

const RESOLUTION_1080P = 0x0a;
const RESOLUTION_4K = 0x10;
const FORMAT_HOLD_MS = 900;
const RESTORE_RETRY_INTERVAL_MS = 2000;

function isToggleResolution({resolutionCode}: VideoFormat): boolean {
  return (
    resolutionCode === RESOLUTION_1080P || resolutionCode === RESOLUTION_4K
  );
}

/**
 * Switches one camera between 1080p and 4K and back, which starts the video on a Pocket 3.
 * The user's format is remembered, across connections, until the camera has accepted it again.
 */
export class FormatToggle {
  private userFormat: VideoFormat | null = null;
  private restoreAtMs = Infinity;
  private endAtMs = -Infinity;

  constructor(
    private readonly commands: CommandSender,
    private readonly telemetry: TelemetryState,
  ) {}

  /** Returns false, sending nothing, unless the camera is idle in a format that can be restored. */
  start(): boolean {
    const format = this.telemetry.videoFormat;
    if (
      this.userFormat ||
      !format ||
      !isToggleResolution(format) ||
      !this.canChangeFormat()
    ) {
      return false;
    }
    this.userFormat = format;
    this.restoreAtMs = performance.now() + FORMAT_HOLD_MS;
    this.endAtMs = this.restoreAtMs + FORMAT_HOLD_MS;
    const resolutionCode =
      format.resolutionCode === RESOLUTION_4K
        ? RESOLUTION_1080P
        : RESOLUTION_4K;
    this.commands.sendCommand(
      createVideoFormatRequest({...format, resolutionCode}),
    );
    return true;
  }

  isRunning(): boolean {
    return performance.now() < this.endAtMs;
  }

  /** Call it repeatedly while the datalink is open. */
  restoreFormatIfDue(): void {
    if (performance.now() >= this.restoreAtMs) {
      this.restoreFormat();
    }
  }

  /** Sends the user's format in the calling tick, if it is still to be restored. */
  async restoreFormat(): Promise<void> {
    const {userFormat} = this;
    const format = this.telemetry.videoFormat;
    if (!userFormat || !format || !this.canChangeFormat()) {
      return;
    }
    this.restoreAtMs = performance.now() + RESTORE_RETRY_INTERVAL_MS;
    const hasUserChosenAnother =
      !isToggleResolution(format) ||
      format.frameRateCode !== userFormat.frameRateCode;
    if (
      hasUserChosenAnother ||
      (await this.commands.sendCommand(
        createVideoFormatRequest(userFormat),
      )) === 'accepted'
    ) {
      this.userFormat = null;
      this.restoreAtMs = Infinity;
    }
  }

  private canChangeFormat(): boolean {
    const {shootingMode, recordState, isPlayback} = this.telemetry.values;
    return shootingMode === 'video' && recordState === 'idle' && !isPlayback;
  }
}
