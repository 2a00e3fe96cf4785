import type {
  DecoderConfiguration,
  VideoDecoder,
} from '../../video/VideoDecoder';

export const RECORDED_THUMBNAIL = 'data:image/jpeg;base64,/9j/2Q==';

/** Stands in for a shared value without loading Reanimated, which plain Node and Hermes cannot. */
const EMPTY_FRAME: VideoDecoder['frame'] = {
  value: null,
  get: () => null,
  set: () => {},
  modify: () => {},
  addListener: () => {},
  removeListener: () => {},
};

/** Reports one frame for each access unit and draws nothing. */
export class RecordingVideoDecoder implements VideoDecoder {
  inputFormat: VideoDecoder['inputFormat'] = 'annexB';
  /** Null while stopped. */
  configuration: DecoderConfiguration | null = null;
  startCount = 0;
  inputCount = 0;
  fault: 'startFails' | 'rejectsInput' | 'noOutput' | null = null;
  onInput: (data: Uint8Array, isKeyframe: boolean) => void = () => {};
  private onFrame: () => void = () => {};

  constructor(readonly frame = EMPTY_FRAME) {}

  start(configuration: DecoderConfiguration, onFrame: () => void): void {
    if (this.fault === 'startFails') {
      throw new Error(`No decoder supports ${configuration.codec}`);
    }
    this.configuration = configuration;
    this.onFrame = onFrame;
    this.startCount += 1;
  }

  decodeAccessUnit(data: Uint8Array, isKeyframe: boolean): boolean {
    if (this.configuration === null || this.fault === 'rejectsInput') {
      return false;
    }
    this.inputCount += 1;
    this.onInput(data, isKeyframe);
    if (this.fault !== 'noOutput') {
      this.onFrame();
    }
    return true;
  }

  stop(): void {
    this.configuration = null;
  }

  async captureThumbnail(): Promise<string> {
    return RECORDED_THUMBNAIL;
  }
}
