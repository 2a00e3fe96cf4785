import {
  countDatagramsBetween,
  createDatagram,
  DATA_OFFSET,
  DATAGRAM_TYPES,
  getNextSequence,
  WINDOW_LENGTH,
  WINDOW_SIZE,
} from '../codecs/datagrams';
import type {Fragment} from '../video/Fragmenter';

const REPLY_WINDOW_SIZE = 25;

/** The address that a handshake came from. */
export interface UdpPeer {
  port: number;
  send(datagram: Uint8Array): void;
}

/** The transport sequences of one outgoing stream. */
interface StreamCursor {
  acknowledged: number;
  sent: number;
}

/** Builds the datagrams of one connection and keeps their sequence windows. */
export class DatagramSender {
  readonly video: StreamCursor;
  readonly replies: StreamCursor;
  lastCommandSequence: number;
  private replyCount = 0;

  constructor(
    readonly peer: UdpPeer,
    readonly connectionId: number,
    baseSequence: number,
  ) {
    this.video = {acknowledged: baseSequence, sent: baseSequence};
    this.replies = {acknowledged: baseSequence, sent: baseSequence};
    this.lastCommandSequence = baseSequence;
  }

  isVideoWindowOpen(): boolean {
    return (
      countDatagramsBetween(this.video.acknowledged, this.video.sent) <
      WINDOW_SIZE
    );
  }

  sendHandshakeReply(unknownBytes: Uint8Array): void {
    const {datagram} = this.allocateDatagram(DATAGRAM_TYPES.handshake, 0, 15);
    datagram[8] = 1;
    datagram.set(unknownBytes, 10);
    this.peer.send(datagram);
  }

  /** Without `frames`, this is the 34-byte window datagram. */
  sendTelemetry(frames: ArrayLike<number> = []): void {
    const {datagram, view} = this.allocateDatagram(
      DATAGRAM_TYPES.telemetry,
      0,
      WINDOW_LENGTH + frames.length,
    );
    view.setUint16(8, this.video.acknowledged, true);
    view.setUint16(10, this.video.sent, true);
    view.setUint16(16, this.replies.acknowledged, true);
    view.setUint16(18, this.replies.sent, true);
    view.setUint16(24, this.lastCommandSequence, true);
    view.setUint16(26, this.lastCommandSequence, true);
    view.setUint16(32, frames.length, true);
    datagram.set(frames, WINDOW_LENGTH);
    this.peer.send(datagram);
  }

  /** Drops the reply while too many are unacknowledged. */
  sendReply(frame: Uint8Array): void {
    const {replies} = this;
    if (
      countDatagramsBetween(replies.acknowledged, replies.sent) <
      REPLY_WINDOW_SIZE
    ) {
      this.replyCount++;
      this.sendOnStream(
        DATAGRAM_TYPES.reply,
        replies,
        [this.replyCount, 1],
        frame,
      );
    }
  }

  sendFragment({groupFields, data}: Fragment): void {
    this.sendOnStream(DATAGRAM_TYPES.video, this.video, groupFields, data);
  }

  private sendOnStream(
    type: number,
    cursor: StreamCursor,
    fields: readonly number[],
    data: Uint8Array,
  ): void {
    cursor.sent = getNextSequence(cursor.sent);
    const {datagram, view} = this.allocateDatagram(
      type,
      cursor.sent,
      DATA_OFFSET + data.length,
    );
    view.setUint16(8, cursor.acknowledged, true);
    view.setUint16(10, cursor.sent, true);
    datagram.set(fields, 16);
    datagram.set(data, DATA_OFFSET);
    this.peer.send(datagram);
  }

  private allocateDatagram(
    type: number,
    sequence: number,
    length: number,
  ): ReturnType<typeof createDatagram> {
    return createDatagram(
      {connectionId: this.connectionId, sequence, type},
      length,
    );
  }
}
