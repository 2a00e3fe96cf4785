import type {CommandResult, GimbalSettings} from '../../CameraLink';
import type {
  Attitude,
  PictureBox,
  PicturePoint,
  StickDeflection,
} from '../../types';
import type {DumlRequest} from '../duml/request';
import type {TelemetryState} from '../telemetry/TelemetryState';
import {createRecordRequest} from './cameraSettings';
import {
  createFocusPointRequests,
  createTrackingRequest,
  SPOT_METERING_REQUEST,
} from './focusAndTracking';
import {createStickRequest, createTimedMoveRequest} from './gimbalMotion';
import {
  createGimbalSettingRequests,
  parseGimbalParameters,
  parseSelfieFlip,
  READ_GIMBAL_PARAMETERS_REQUEST,
  READ_SELFIE_FLIP_REQUEST,
} from './gimbalSettings';
import {parseReplyStatus, STATUS_ACCEPTED} from './replyStatus';
import type {RequestDispatcher, RequestOutcome} from './RequestDispatcher';
import {SettingThrottle} from './SettingThrottle';
import {createZoomRequest} from './zoom';

const MAXIMUM_ATTITUDE_AGE_MS = 300;

/** Turns replies into results, and runs the commands that need camera state or several requests. */
export class CommandSender {
  /** Stick, zoom and setting commands can pause the video, so stall recovery reads these times. */
  lastMotionAtMs = -Infinity;
  lastSettingAtMs = -Infinity;
  private readonly throttle = new SettingThrottle(request =>
    this.dispatcher.fetchOutcome(request),
  );
  private focusSequenceId = 0;
  private trackingId = 0;

  constructor(
    private readonly dispatcher: RequestDispatcher,
    private readonly telemetry: TelemetryState,
  ) {}

  /** A null `request` stands for a value that could not be encoded. */
  async sendCommand(request: DumlRequest | null): Promise<CommandResult> {
    return request
      ? this.getResult(await this.dispatcher.fetchOutcome(request))
      : 'invalidValue';
  }

  /** Like `sendCommand`, but coalesces values that follow each other quickly. */
  async sendSetting(request: DumlRequest | null): Promise<CommandResult> {
    this.lastSettingAtMs = performance.now();
    return request
      ? this.getResult(await this.throttle.submitRequest(request))
      : 'invalidValue';
  }

  flushSettings(): void {
    this.throttle.flush();
  }

  /** Resolves with null when the read is refused or unanswered. */
  async readValue<Value>(
    request: DumlRequest,
    parseReply: (reply: Uint8Array) => Value | null,
  ): Promise<Value | null> {
    const outcome = await this.dispatcher.fetchOutcome(request);
    return typeof outcome !== 'string' && outcome[0] === STATUS_ACCEPTED
      ? parseReply(outcome)
      : null;
  }

  sendStick(deflection: StickDeflection): void {
    this.lastMotionAtMs = performance.now();
    this.dispatcher.sendRequest(createStickRequest(deflection));
  }

  sendZoomTarget(zoom: number): Promise<CommandResult> {
    this.lastMotionAtMs = performance.now();
    return this.sendCommand(createZoomRequest(zoom));
  }

  moveToAngle(target: Attitude, durationMs: number): boolean {
    const {attitude, model} = this.telemetry;
    if (
      !model.hasTimedMoves ||
      !attitude ||
      performance.now() - attitude.receivedAtMs >= MAXIMUM_ATTITUDE_AGE_MS
    ) {
      return false;
    }
    const request = createTimedMoveRequest(attitude, target, durationMs);
    return request !== null && this.dispatcher.sendRequest(request);
  }

  async readGimbalSettings(): Promise<GimbalSettings | null> {
    const parameters = await this.readValue(
      READ_GIMBAL_PARAMETERS_REQUEST,
      parseGimbalParameters,
    );
    const mode = this.telemetry.attitude?.gimbalMode;
    return parameters && mode ? {mode, ...parameters} : null;
  }

  async setGimbalSettings(
    settings: Partial<GimbalSettings>,
  ): Promise<CommandResult> {
    const results = await Promise.all(
      createGimbalSettingRequests(settings).map(request =>
        this.sendSetting(request),
      ),
    );
    return results.find(result => result !== 'accepted') ?? 'accepted';
  }

  /** Reads the setting that decides whether the picture is mirrored in the selfie pose. */
  async refreshSelfieFlip(): Promise<void> {
    if (!this.telemetry.values.isSelfiePose) {
      return;
    }
    const isEnabled = await this.readValue(
      READ_SELFIE_FLIP_REQUEST,
      parseSelfieFlip,
    );
    if (isEnabled !== null) {
      this.telemetry.setSelfieFlip(isEnabled);
    }
  }

  async setFocusPoint(point: PicturePoint): Promise<CommandResult> {
    const requests = createFocusPointRequests(point);
    if (!requests) {
      return 'invalidValue';
    }
    const sequenceId = ++this.focusSequenceId;
    this.dispatcher.sendRequest(SPOT_METERING_REQUEST);
    for (const request of requests) {
      const result = await this.sendCommand(request);
      if (sequenceId !== this.focusSequenceId) {
        return 'superseded';
      }
      if (result !== 'accepted') {
        return result;
      }
    }
    return 'accepted';
  }

  setTrackingBox(box: PictureBox): Promise<CommandResult> {
    return this.sendCommand(createTrackingRequest(box, ++this.trackingId));
  }

  async setRecording(isRecording: boolean): Promise<CommandResult> {
    const result = await this.sendSetting(
      createRecordRequest(isRecording, this.telemetry.values.shootingMode),
    );
    // When a reply is lost, the camera refuses the retransmission of a command that it has obeyed.
    const {recordState} = this.telemetry.values;
    const isApplied =
      isRecording ===
      (recordState === 'starting' || recordState === 'recording');
    const isRefused = result === 'wrongState' || result === 'invalidValue';
    return isRefused && isApplied ? 'accepted' : result;
  }

  private getResult(outcome: RequestOutcome): CommandResult {
    return typeof outcome === 'string'
      ? outcome
      : parseReplyStatus(outcome[0], this.telemetry.values.isPlayback);
  }
}
