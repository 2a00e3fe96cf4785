import type {SkImage} from '@shopify/react-native-skia';
import {makeMutable} from 'react-native-reanimated';

import type {Size} from '../../helpers/geometry';
import type {CameraBody} from '../../test/simulator/body/CameraBody';
import {createThumbnail} from '../../video/thumbnail';
import type {
  DecoderConfiguration,
  VideoDecoder,
} from '../../video/VideoDecoder';
import {SceneRenderer} from './SceneRenderer';
import {getSceneView, type SceneView} from './sceneView';

/** The published picture and the two before it, which a canvas may still be drawing. */
const RETAINED_IMAGE_COUNT = 3;
/**
 * The pause after a render, in multiples of its duration. Without a GPU this drops frames, so that
 * touches and the protocol, which share the thread, keep their timing.
 */
const PAUSE_RATIOS = {camera: 0.5, subjectOnly: 4};
/** Drawing it uploads the panorama and compiles the shaders before a stream waits for them. */
const WARM_UP_VIEW: SceneView = {
  size: {width: 8, height: 8},
  pose: {pan: 0, tilt: 0, zoom: 1},
  gain: [1, 1, 1],
  blurRadius: 1,
  subjectPoint: {x: 0.5, y: 0.5},
};

/** Stands in for the hardware decoder: each access unit shows the studio as the camera sees it. */
export class SceneDecoder implements VideoDecoder {
  readonly frame = makeMutable<SkImage | null>(null);
  readonly inputFormat = 'annexB';
  private renderer: SceneRenderer | null = null;
  private output: {size: Size; onFrame: () => void} | null = null;
  private readonly images: SkImage[] = [];
  private lastRender = {cameraKey: '', subjectKey: '', endMs: 0, durationMs: 0};

  constructor(
    panorama: Promise<SkImage>,
    private readonly getCamera: () => CameraBody | undefined,
  ) {
    panorama.then(image => {
      this.renderer = new SceneRenderer(image);
      this.renderer.renderView(WARM_UP_VIEW)?.dispose();
    });
  }

  start({width, height}: DecoderConfiguration, onFrame: () => void): void {
    this.output = {size: {width, height}, onFrame};
  }

  decodeAccessUnit(): boolean {
    const {output, renderer} = this;
    const camera = this.getCamera();
    if (output && renderer && camera) {
      this.publishView(renderer, getSceneView(camera, output.size));
      output.onFrame();
    }
    return output !== null;
  }

  stop(): void {
    this.output = null;
  }

  captureThumbnail(isMirrored: boolean): Promise<string | null> {
    return createThumbnail(this.frame, isMirrored);
  }

  private publishView(renderer: SceneRenderer, view: SceneView): void {
    const {lastRender} = this;
    const cameraKey = JSON.stringify({...view, subjectPoint: null});
    const subjectKey = JSON.stringify(view.subjectPoint);
    const hasCameraChanged = cameraKey !== lastRender.cameraKey;
    const pauseMs =
      lastRender.durationMs *
      PAUSE_RATIOS[hasCameraChanged ? 'camera' : 'subjectOnly'];
    const startMs = performance.now();
    const isDue =
      (hasCameraChanged || subjectKey !== lastRender.subjectKey) &&
      startMs >= lastRender.endMs + pauseMs;
    const image = isDue && renderer.renderView(view);
    if (!image) {
      return;
    }
    const endMs = performance.now();
    this.lastRender = {
      cameraKey,
      subjectKey,
      endMs,
      durationMs: endMs - startMs,
    };
    this.frame.value = image;
    if (this.images.push(image) > RETAINED_IMAGE_COUNT) {
      this.images.shift()?.dispose();
    }
  }
}
