import {
  parseWindow,
  WINDOW_LENGTH,
  type CameraWindow,
  type StreamCursors,
} from './datagram';
import {selectNewerSequence} from './sequence';

export type HandshakeResult = 'connected' | 'connectionHeld' | 'noDatagrams';

/** What one socket has received: the progress of its handshake and the cursors to acknowledge. */
export class ReceiveState {
  private hasHandshakeReply = false;
  private firstWindow: CameraWindow | null = null;
  private videoCursor: number | null = null;
  private replyCursor: number | null = null;
  private commandCursor: number | null = null;

  constructor(private readonly baseSequence: number) {}

  recordHandshakeReply(): void {
    this.hasHandshakeReply = true;
  }

  recordVideo(sequence: number): void {
    this.videoCursor = selectNewerSequence(this.videoCursor, sequence);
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
}
