import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {Skia, type SkImage} from '@shopify/react-native-skia';
import {createNanoEvents} from 'nanoevents';
import {makeMutable} from 'react-native-reanimated';

import {encodeThumbnail} from '../../video/thumbnail';
import type {VideoSource, VideoSourceEvents} from '../../video/VideoSource';

const IMAGE_DIRECTORY = join(__dirname, '../fixtures/scopes');

/** Ignores the stream, and yields a fixture image as a frame when a test tells it to. */
export class FakeVideoSource implements VideoSource {
  readonly events = createNanoEvents<VideoSourceEvents>();
  readonly frame = makeMutable<SkImage | null>(null);
  private isFrozen = false;

  showImage(name: 'studio' | 'bars' | 'ramp' = 'studio'): void {
    const bytes = Uint8Array.from(
      readFileSync(join(IMAGE_DIRECTORY, `${name}.png`)),
    );
    this.frame.value = Skia.Image.MakeImageFromEncoded(
      Skia.Data.fromBytes(bytes),
    );
    this.reportState(false);
    this.events.emit('frame');
  }

  pushAccessUnit(): void {}

  markDiscontinuity(): void {}

  suspend(): void {
    this.reportState(this.frame.value !== null);
  }

  reset(): void {
    this.frame.value = null;
    this.reportState(false);
  }

  async captureThumbnail(isMirrored: boolean): Promise<string | null> {
    const image = this.frame.value;
    return image && !this.isFrozen ? encodeThumbnail(image, isMirrored) : null;
  }

  private reportState(isFrozen: boolean): void {
    const image = this.frame.value;
    this.isFrozen = isFrozen;
    this.events.emit('state', {
      pictureSize: image && {width: image.width(), height: image.height()},
      isFrozen,
    });
  }
}
