import {Skia, type SkImage, type SkSurface} from '@shopify/react-native-skia';
import type {NativeVideoDecoder} from 'camera-io';
import type {SharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import type {Size} from '../../helpers/geometry';

export interface FrameLoop {
  decoder: NativeVideoDecoder;
  pictureSize: Size;
  isRunning: SharedValue<boolean>;
  frame: SharedValue<SkImage | null>;
  /** The frame before `frame`. A canvas that is being recorded on the JS thread can still use it. */
  previousFrame: SharedValue<SkImage | null>;
  onFrame: () => void;
  onError: (message: string) => void;
}

/** Copies the buffer on the GPU. The size of `surface` crops the decoder's padding. */
function copyNativeBuffer(pointer: bigint, surface: SkSurface): SkImage {
  'worklet';
  const borrowedImage = Skia.Image.MakeImageFromNativeBuffer(pointer);
  try {
    surface.getCanvas().drawImage(borrowedImage, 0, 0);
    const snapshot = surface.makeImageSnapshot();
    // Waits until the GPU has read the buffer, which the decoder reuses once it is released.
    surface.flush(true);
    return snapshot;
  } finally {
    borrowedImage.dispose();
  }
}

function publishNewestFrame(loop: FrameLoop, surface: SkSurface): void {
  'worklet';
  const {decoder, frame, previousFrame, onFrame} = loop;
  const pointer = decoder.acquireFrame();
  if (pointer === 0n) {
    return;
  }
  try {
    const image = copyNativeBuffer(pointer, surface);
    previousFrame.value?.dispose();
    previousFrame.value = frame.value;
    frame.value = image;
  } finally {
    decoder.releaseFrame();
  }
  scheduleOnRN(onFrame);
}

/**
 * Publishes the decoder's newest frame on each display frame until `isRunning` is false. It must
 * run on the UI runtime, because an image belongs to the GPU context of the thread that made it.
 */
export function runFrameLoop(loop: FrameLoop): void {
  'worklet';
  const {width, height} = loop.pictureSize;
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (surface === null) {
    scheduleOnRN(loop.onError, `No GPU surface of ${width}x${height}`);
    return;
  }
  const handleDisplayFrame = (): void => {
    try {
      if (loop.isRunning.value) {
        publishNewestFrame(loop, surface);
        requestAnimationFrame(handleDisplayFrame);
        return;
      }
    } catch (error) {
      scheduleOnRN(loop.onError, String(error));
    }
    surface.dispose();
  };
  handleDisplayFrame();
}
