import {loadData, Skia, type SkImage} from '@shopify/react-native-skia';

import {startApp} from '../navigation/startApp';
import {createDeviceServices} from '../platform/createDeviceServices';
import {createOsmoServices} from '../services/createCameraServices';
import {FakePermissions} from '../test/fakes/FakePermissions';
import {createSimulation} from './createSimulation';

async function loadPanorama(): Promise<SkImage> {
  const image = await loadData(require('./scene/studio-panorama.jpg'), data =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (image === null) {
    throw new Error('Skia could not decode studio-panorama.jpg');
  }
  return image;
}

const {cameras, transports, decoder} = createSimulation(loadPanorama());
for (const {subject} of cameras) {
  subject.isMoving = true;
}

startApp({
  ...createDeviceServices(),
  permissions: new FakePermissions(),
  ...createOsmoServices(transports, decoder),
});
