import type {SkImage} from '@shopify/react-native-skia';

import {CAMERA_MODELS, type CameraModel} from '../camera/types';
import {CameraSimulator} from '../test/simulator/CameraSimulator';
import {
  createMemoryTransports,
  type MemoryTransports,
} from '../test/simulator/memoryTransports';
import {SceneDecoder} from './scene/SceneDecoder';

export interface Simulation {
  cameras: CameraSimulator[];
  transports: MemoryTransports;
  decoder: SceneDecoder;
}

/** Puts one camera of each of `models` in range, in the studio that `panorama` shows. */
export function createSimulation(
  panorama: Promise<SkImage>,
  models: readonly CameraModel[] = CAMERA_MODELS,
): Simulation {
  const cameras = models.map(
    (model, seed) => new CameraSimulator({model, seed}),
  );
  const transports = createMemoryTransports(cameras);
  const decoder = new SceneDecoder(panorama, () =>
    transports.wifi.getJoinedCamera(),
  );
  return {cameras, transports, decoder};
}
