import {createNanoEvents} from 'nanoevents';

import {runWithTimeout} from '../helpers/async';
import type {Size} from '../helpers/geometry';
import {encodeLengthPrefixed} from './annexB';
import {type ParsedAccessUnit, StreamParser} from './StreamParser';
import type {DecoderConfiguration, VideoDecoder} from './VideoDecoder';
import {
  INITIAL_VIDEO_STATE,
  type VideoSource,
  type VideoSourceEvents,
  type VideoState,
} from './VideoSource';

const FROZEN_TIMEOUT_MS = 1000;
const DECODER_OUTPUT_TIMEOUT_MS = 2000;
/** A preset is stored only after its thumbnail, which needs a UI thread that may be paused. */
const THUMBNAIL_TIMEOUT_MS = 2000;

/** Feeds a decoder only pictures whose references it has, and reports when the picture is stale. */
export class DecodingVideoSource implements VideoSource {
  readonly events = createNanoEvents<VideoSourceEvents>();
  readonly frame: VideoSource['frame'];
  private parser = new StreamParser();
  private state = INITIAL_VIDEO_STATE;
  private runningConfiguration: DecoderConfiguration | null = null;
  private isAwaitingKeyframe = true;
  /** When the decoder got its first input since its last output. */
  private pendingInputTimeMs: number | null = null;
  private frozenTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly decoder: VideoDecoder,
    private readonly requestKeyframe: () => void,
  ) {
    this.frame = decoder.frame;
  }

  pushAccessUnit(data: Uint8Array): void {
    const unit = this.parser.parseAccessUnit(data);
    const {configuration} = this.parser;
    if (unit.slices.length === 0) {
      // Without a configuration, a unit that holds no parameter set is a picture of an unknown codec.
      if (configuration === null && !unit.hasParameterSet) {
        this.requestKeyframe();
      }
      return;
    }
    if (configuration !== this.runningConfiguration) {
      this.stopDecoder();
    }
    if (unit.isKeyframe && configuration !== null) {
      this.resumeDecoding(configuration);
    }
    if (!this.isAwaitingKeyframe) {
      this.decodePicture(data, unit);
    }
    if (this.isAwaitingKeyframe) {
      this.requestKeyframe();
    }
  }

  markDiscontinuity(): void {
    this.isAwaitingKeyframe = true;
    this.pendingInputTimeMs = null;
  }

  suspend(): void {
    this.stopDecoder();
    this.markFrozen();
  }

  reset(): void {
    this.stopDecoder();
    clearTimeout(this.frozenTimer);
    this.parser = new StreamParser();
    this.setState(INITIAL_VIDEO_STATE);
  }

  async captureThumbnail(isMirrored: boolean): Promise<string | null> {
    if (this.state.pictureSize === null || this.state.isFrozen) {
      return null;
    }
    try {
      return await runWithTimeout(
        () => this.decoder.captureThumbnail(isMirrored),
        {signal: new AbortController().signal, timeoutMs: THUMBNAIL_TIMEOUT_MS},
      );
    } catch (error) {
      this.events.emit('log', `Thumbnail capture failed: ${error}`);
      return null;
    }
  }

  private resumeDecoding(configuration: DecoderConfiguration): void {
    if (this.runningConfiguration === null) {
      const {codec, width, height} = configuration;
      const pictureSize = {width, height};
      try {
        this.decoder.start(configuration, () => this.handleFrame(pictureSize));
      } catch (error) {
        this.events.emit(
          'log',
          `Decoder start failed for ${codec} ${width}x${height}: ${error}`,
        );
        return;
      }
      this.runningConfiguration = configuration;
      this.events.emit('log', `Decoder started: ${codec} ${width}x${height}`);
    }
    this.isAwaitingKeyframe = false;
  }

  private decodePicture(
    data: Uint8Array,
    {slices, isKeyframe}: ParsedAccessUnit,
  ): void {
    this.pendingInputTimeMs ??= performance.now();
    if (
      performance.now() - this.pendingInputTimeMs >
      DECODER_OUTPUT_TIMEOUT_MS
    ) {
      this.events.emit(
        'log',
        `Decoder produced no frame for ${DECODER_OUTPUT_TIMEOUT_MS} ms`,
      );
      this.stopDecoder();
      return;
    }
    const input =
      this.decoder.inputFormat === 'annexB'
        ? data
        : encodeLengthPrefixed(slices);
    if (!this.decoder.decodeAccessUnit(input, isKeyframe)) {
      this.events.emit('log', 'Decoder rejected an access unit');
      this.stopDecoder();
    }
  }

  private stopDecoder(): void {
    if (this.runningConfiguration !== null) {
      this.runningConfiguration = null;
      this.decoder.stop();
    }
    this.markDiscontinuity();
  }

  private handleFrame(pictureSize: Size): void {
    // A frame notification crosses threads, so it can arrive after the decoder has stopped.
    if (this.runningConfiguration === null) {
      return;
    }
    this.pendingInputTimeMs = null;
    clearTimeout(this.frozenTimer);
    this.frozenTimer = setTimeout(() => this.markFrozen(), FROZEN_TIMEOUT_MS);
    this.setState({pictureSize, isFrozen: false});
    this.events.emit('frame');
  }

  private markFrozen(): void {
    clearTimeout(this.frozenTimer);
    const {pictureSize} = this.state;
    this.setState({pictureSize, isFrozen: pictureSize !== null});
  }

  private setState(state: VideoState): void {
    if (
      state.pictureSize !== this.state.pictureSize ||
      state.isFrozen !== this.state.isFrozen
    ) {
      this.state = state;
      this.events.emit('state', state);
    }
  }
}
