import {startRateLoop} from '../../../helpers/rateLoop';
import type {CommandSender} from '../commands/CommandSender';
import type {RequestDispatcher} from '../commands/RequestDispatcher';
import type {Datalink} from '../datalink/Datalink';
import {RENEW_REGISTRATION_REQUESTS} from '../datalink/registration';
import type {UdpChannel} from '../datalink/UdpChannel';
import type {DumlRequest} from '../duml/request';
import type {LinkEmitter} from '../LinkEmitter';
import type {TelemetryState} from '../telemetry/TelemetryState';
import {FormatToggle} from './FormatToggle';
import {
  ENABLE_LIVE_VIEW_REQUESTS,
  EXIT_PLAYBACK_FALLBACK_REQUESTS,
} from './liveViewRequests';
import {PlaybackExit} from './PlaybackExit';
import {receiveVideo} from './receiveVideo';
import {StallRecovery} from './StallRecovery';

const CHECK_INTERVAL_MS = 100;
const FORMAT_TOGGLE_DELAY_MS = 2000;
const PICTURE_TIMEOUT_AFTER_HANDSHAKE_MS = 16000;

interface LiveViewDependencies {
  datalink: Datalink;
  dispatcher: RequestDispatcher;
  commands: CommandSender;
  telemetry: TelemetryState;
  events: LinkEmitter;
}

/** Starts the video on each socket, emits its access units and performs the recovery steps. */
export class LiveView {
  private readonly playbackExit: PlaybackExit;
  /** By camera id, so that a format is restored only on the camera that it came from. */
  private readonly formatToggles = new Map<string, FormatToggle>();
  private formatToggle: FormatToggle | null = null;
  /** Null until video has been requested on the current socket, and during the format toggle. */
  private recovery: StallRecovery | null = null;
  private stopCheckLoop: (() => void) | null = null;
  private isFirstStream = true;
  private hasToggledFormat = false;
  private hasShownPicture = false;
  private pictureDeadlineMs = Infinity;

  constructor(private readonly link: LiveViewDependencies) {
    this.playbackExit = new PlaybackExit(link.dispatcher, () =>
      this.requestStream(EXIT_PLAYBACK_FALLBACK_REQUESTS),
    );
    link.datalink.events.on('channel', channel => this.attachChannel(channel));
    link.datalink.events.on('ready', () => this.startCheckLoop());
  }

  selectCamera(cameraId: string): void {
    this.formatToggle =
      this.formatToggles.get(cameraId) ??
      new FormatToggle(this.link.commands, this.link.telemetry);
    this.formatToggles.set(cameraId, this.formatToggle);
  }

  requestKeyframe(): void {
    this.recovery?.recordUndecodablePicture();
    this.checkStream();
  }

  exitPlayback(): void {
    if (this.link.telemetry.values.isPlayback) {
      this.playbackExit.start();
      this.checkStream();
    }
  }

  /** Ends a format toggle early, in the calling tick. */
  restoreFormat(): void {
    this.formatToggle?.restoreFormat();
  }

  /** Call it before the datalink is closed or replaced. */
  stop(): void {
    this.restoreFormat();
    this.playbackExit.stop();
    this.hasShownPicture = false;
    this.pictureDeadlineMs = Infinity;
  }

  /** Makes the next stream the first of a new connection. */
  reset(): void {
    this.isFirstStream = true;
    this.hasToggledFormat = false;
  }

  private attachChannel(channel: UdpChannel): void {
    receiveVideo(channel, {
      onAccessUnit: data => this.handleAccessUnit(data),
      onLoss: () => this.handleLoss(),
    });
    channel.events.on('close', () => {
      this.stopCheckLoop?.();
      this.stopCheckLoop = null;
      this.recovery = null;
    });
    this.link.events.emit('videoDiscontinuity');
  }

  private startCheckLoop(): void {
    if (this.isFirstStream) {
      this.isFirstStream = false;
      this.playbackExit.start();
    }
    this.stopCheckLoop = startRateLoop(CHECK_INTERVAL_MS, () =>
      this.checkStream(),
    );
    this.checkStream();
  }

  private handleAccessUnit(data: Uint8Array): void {
    if (this.recovery?.recordAccessUnit()) {
      this.hasShownPicture = true;
      this.pictureDeadlineMs = Infinity;
      this.playbackExit.stop();
    }
    this.link.events.emit('accessUnit', data);
  }

  private handleLoss(): void {
    this.link.events.emit('videoDiscontinuity');
    this.recovery?.recordLoss();
    this.checkStream();
  }

  private checkStream(): void {
    // During an outage no request would arrive, and after a JS stall the video is still queued.
    if (
      !this.stopCheckLoop ||
      !this.link.datalink.getRegisteredChannel()?.hasRecentDatagram()
    ) {
      return;
    }
    this.formatToggle?.restoreFormatIfDue();
    if (this.link.telemetry.values.isPlayback) {
      this.recovery?.recordLoss();
      this.pictureDeadlineMs = Infinity;
      this.playbackExit.sendRequestIfDue();
    } else if (
      this.formatToggle?.isRunning() ||
      this.startFormatToggleIfDue()
    ) {
      this.recovery = null;
    } else if (!this.recovery) {
      this.requestStream(ENABLE_LIVE_VIEW_REQUESTS);
    } else if (performance.now() >= this.pictureDeadlineMs) {
      this.link.datalink.reportLoss('no picture after a new handshake');
    } else {
      this.performDueAction(this.recovery);
    }
  }

  private requestStream(requests: readonly DumlRequest[]): void {
    this.recovery = new StallRecovery(this.link.commands);
    this.link.events.emit('log', 'Live view requested');
    this.sendRequests(requests);
  }

  private startFormatToggleIfDue(): boolean {
    const isDue =
      this.link.telemetry.model.needsFormatToggle &&
      !this.hasToggledFormat &&
      !this.hasShownPicture &&
      this.recovery?.fault === 'noVideo' &&
      this.recovery.getTimeSinceRequestMs() >= FORMAT_TOGGLE_DELAY_MS;
    if (!isDue || !this.formatToggle?.start()) {
      return false;
    }
    this.hasToggledFormat = true;
    this.link.events.emit('log', 'Video recovery for noVideo: format toggle');
    return true;
  }

  private performDueAction(recovery: StallRecovery): void {
    const dueAction = recovery.takeDueAction();
    if (!dueAction) {
      return;
    }
    const {datalink, events, telemetry} = this.link;
    const action = telemetry.model.needsHandshakeForKeyframe
      ? 'handshake'
      : dueAction;
    events.emit('log', `Video recovery for ${recovery.fault}: ${action}`);
    switch (action) {
      case 'enable':
        return this.sendRequests(ENABLE_LIVE_VIEW_REQUESTS);
      case 'register':
        return this.sendRequests([
          ...RENEW_REGISTRATION_REQUESTS,
          ...ENABLE_LIVE_VIEW_REQUESTS,
        ]);
      case 'handshake':
        // A datalink that never had a picture is kept, because it still carries control.
        if (this.hasShownPicture && this.pictureDeadlineMs === Infinity) {
          this.pictureDeadlineMs =
            performance.now() + PICTURE_TIMEOUT_AFTER_HANDSHAKE_MS;
        }
        return datalink.repeatHandshake();
    }
  }

  private sendRequests(requests: readonly DumlRequest[]): void {
    requests.forEach(request => this.link.dispatcher.sendRequest(request));
  }
}
