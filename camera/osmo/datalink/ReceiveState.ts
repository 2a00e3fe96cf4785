import {
  parseWindow,
  WINDOW_LENGTH,
  type CameraWindow,
  type StreamCursors,
} from './datagram';
import {
  selectNewerSequence,
  SEQUENCE_STEP,
  subtractSequences,
} from './sequence';

/** Five pictures, so that no video datagram can still be in flight. */
const VIDEO_SILENCE_MS = 200;
/** Twice the send window that the handshake proposes. */
const MAXIMUM_LOST_DISTANCE = 200 * SEQUENCE_STEP;

export type HandshakeResult = 'connected' | 'connectionHeld' | 'noDatagrams';

/** What one socket has received: the progress of its handshake and the cursors to acknowledge. */
export class ReceiveState {
  private hasHandshakeReply = false;
  private firstWindow: CameraWindow | null = null;
  private videoCursor: number | null = null;
  private lastVideoAtMs = Infinity;
  private replyCursor: number | null = null;
  private commandCursor: number | null = null;

  constructor(private readonly baseSequence: number) {}

  recordHandshakeReply(): void {
    this.hasHandshakeReply = true;
  }

  recordVideo(sequence: number): void {
    this.videoCursor = selectNewerSequence(this.videoCursor, sequence);
    this.lastVideoAtMs = performance.now();
  }

  recordReply(sequence: number): void {
    this.replyCursor = selectNewerSequence(this.replyCursor, sequence);
  }

  recordTelemetry(datagram: Uint8Array): void {
    const cameraWindow = parseWindow(datagram);
    // The layout is certain only for a window without frames, so the handshake relies on no other.
    if (datagram.length === WINDOW_LENGTH) {
      this.firstWindow ??= cameraWindow;
    }
    if (cameraWindow && this.firstWindow) {
      this.recordReply(cameraWindow.reply);
      this.commandCursor = cameraWindow.command;
      this.skipLostVideo(cameraWindow.video);
    }
  }

  /** Null until both the handshake reply and the first window have arrived. */
  getHandshakeResult(): HandshakeResult | null {
    if (!this.hasHandshakeReply || !this.firstWindow) {
      return null;
    }
    return this.firstWindow.videoStart === this.baseSequence
      ? 'connected'
      : 'connectionHeld';
  }

  /** The sequence of the last video datagram that the camera sent before the handshake ended. */
  getInitialVideoCursor(): number {
    return this.firstWindow?.video ?? this.baseSequence;
  }

  getCursors(): StreamCursors {
    return {
      video: this.videoCursor ?? this.getInitialVideoCursor(),
      reply: this.replyCursor ?? this.baseSequence,
      command: this.commandCursor ?? this.baseSequence,
    };
  }

  /**
   * When a whole send window is lost, the camera waits for an ACK of datagrams that it never
   * resends. Acknowledging its `lastSentSequence` restarts the video.
   */
  private skipLostVideo(lastSentSequence: number): void {
    if (performance.now() - this.lastVideoAtMs < VIDEO_SILENCE_MS) {
      return;
    }
    const distance = subtractSequences(
      lastSentSequence,
      this.getCursors().video,
    );
    if (distance > 0 && distance <= MAXIMUM_LOST_DISTANCE) {
      this.videoCursor = lastSentSequence;
    }
  }
}
