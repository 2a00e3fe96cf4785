import type {SkImage} from '@shopify/react-native-skia';
import {createVideoDecoderFactory, type NativeVideoDecoder} from 'camera-io';
import {Platform} from 'react-native';
import {makeMutable, type SharedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import {createThumbnail} from '../../video/thumbnail';
import type {
  DecoderConfiguration,
  VideoDecoder,
} from '../../video/VideoDecoder';
import {runFrameLoop} from './frameLoop';

interface Session {
  decoder: NativeVideoDecoder;
  isRunning: SharedValue<boolean>;
}

function createNativeDecoder(
  configuration: DecoderConfiguration,
): NativeVideoDecoder {
  const {codec, vps, sps, pps, width, height} = configuration;
  const isHevc = codec === 'hevc';
  // A parameter set can be a view of its access unit, so each is copied.
  const parameterSets = (isHevc ? [vps, sps, pps] : [sps, pps]).map(
    bytes => new Uint8Array(bytes).buffer,
  );
  const factory = createVideoDecoderFactory();
  return factory.createDecoder(isHevc, parameterSets, width, height);
}

/** Decodes with MediaCodec or VideoToolbox. No pixel passes through the CPU. */
export class HardwareVideoDecoder implements VideoDecoder {
  readonly frame = makeMutable<SkImage | null>(null);
  readonly inputFormat = Platform.OS === 'ios' ? 'lengthPrefixed' : 'annexB';
  private readonly previousFrame = makeMutable<SkImage | null>(null);
  private session: Session | null = null;

  start(configuration: DecoderConfiguration, onFrame: () => void): void {
    this.stop();
    const session = {
      decoder: createNativeDecoder(configuration),
      isRunning: makeMutable(true),
    };
    this.session = session;
    scheduleOnUI(runFrameLoop, {
      ...session,
      pictureSize: {width: configuration.width, height: configuration.height},
      frame: this.frame,
      previousFrame: this.previousFrame,
      onFrame: () => {
        if (this.session === session) {
          onFrame();
        }
      },
      // A stopped decoder rejects the next access unit, and the caller then restarts it.
      onError: message => {
        console.warn(`A decoded frame could not be imported: ${message}`);
        session.decoder.stopDecoding();
      },
    });
  }

  decodeAccessUnit(data: Uint8Array, isKeyframe: boolean): boolean {
    const buffer = data.buffer as ArrayBuffer;
    return this.session?.decoder.pushAccessUnit(buffer, isKeyframe) ?? false;
  }

  stop(): void {
    if (this.session !== null) {
      this.session.isRunning.value = false;
      this.session.decoder.stopDecoding();
      this.session = null;
    }
  }

  captureThumbnail(isMirrored: boolean): Promise<string | null> {
    return createThumbnail(this.frame, isMirrored);
  }
}
